const VerificationScreen = () => null;

export default VerificationScreen;
