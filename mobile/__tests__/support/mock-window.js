import { Dimensions } from 'react-native';

export const LARGE_PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 568 };

const DEFAULT_WINDOW = Dimensions.get('window');

export const mockWindow = (size, fontScale = 1) =>
  Dimensions.set({ window: { ...DEFAULT_WINDOW, ...size, fontScale } });

export const resetWindow = () => Dimensions.set({ window: DEFAULT_WINDOW });
