const BlockedUsersScreen = () => null;

export default BlockedUsersScreen;
