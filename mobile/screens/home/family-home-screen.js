const FamilyHomeScreen = () => null;

export default FamilyHomeScreen;
