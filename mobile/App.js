import { PlatformProvider } from './platform/platform-context';

const App = ({ platform }) => <PlatformProvider platform={platform} />;

export default App;
