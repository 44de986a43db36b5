const MeScreen = () => null;

export default MeScreen;
