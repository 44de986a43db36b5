const ConnectionsScreen = () => null;

export default ConnectionsScreen;
