import { registerRootComponent } from 'expo';

import App from './App';
import { nativePlatform } from './platform/native-platform';

const PhoneApp = () => <App platform={nativePlatform} />;

registerRootComponent(PhoneApp);
