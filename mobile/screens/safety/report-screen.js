const ReportScreen = () => null;

export default ReportScreen;
