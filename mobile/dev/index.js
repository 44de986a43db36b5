import { registerRootComponent } from 'expo';

import PreviewApp from './preview-app';
import PreviewPage from './preview-page';

const MIN_PAGE_WIDTH = 700;

// PreviewPage loads this entry again in a phone-sized iframe, where it renders PreviewApp.
registerRootComponent(window.innerWidth >= MIN_PAGE_WIDTH ? PreviewPage : PreviewApp);
