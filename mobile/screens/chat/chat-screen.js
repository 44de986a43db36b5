const ChatScreen = () => null;

export default ChatScreen;
