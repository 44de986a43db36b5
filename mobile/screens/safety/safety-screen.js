const SafetyScreen = () => null;

export default SafetyScreen;
