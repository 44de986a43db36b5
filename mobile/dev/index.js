import { registerRootComponent } from 'expo';

import App from '../App';
import { previewPlatform } from './preview-platform';

registerRootComponent(() => <App platform={previewPlatform} />);
