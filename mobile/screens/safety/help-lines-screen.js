const HelpLinesScreen = () => null;

export default HelpLinesScreen;
