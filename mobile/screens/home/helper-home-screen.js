const HelperHomeScreen = () => null;

export default HelperHomeScreen;
