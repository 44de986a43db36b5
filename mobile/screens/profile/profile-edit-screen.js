const ProfileEditScreen = () => null;

export default ProfileEditScreen;
