const ProfileDetailScreen = () => null;

export default ProfileDetailScreen;
