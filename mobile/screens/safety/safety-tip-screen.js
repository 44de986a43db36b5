const SafetyTipScreen = () => null;

export default SafetyTipScreen;
