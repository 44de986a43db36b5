import { renderAsync } from '@testing-library/react-native';

import { createFakePlatform } from './fake-platform';
import { PlatformProvider } from '../../platform/platform-context';

/** For an element that needs no navigator, session or queries; otherwise use `renderScreen`. */
export const renderComponent = (element) =>
  renderAsync(<PlatformProvider platform={createFakePlatform()}>{element}</PlatformProvider>);
