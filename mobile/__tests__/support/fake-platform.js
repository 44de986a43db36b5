import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { RefreshControl, View } from 'react-native';

import { fontScaling } from '../../platform/font-scaling';
import { keyboard } from '../../platform/keyboard';

const GRANTED_PERMISSION = { status: 'granted', canAskAgain: true };
const PHOTO = { uri: 'file:///photo.jpg', width: 1200, height: 1600 };

const mockAsync = (value) => jest.fn(async () => value);
const mockSubscribe = () => jest.fn(() => jest.fn());

const createSecureStore = () => {
  const items = new Map();
  return {
    getItem: jest.fn(async (key) => items.get(key) ?? null),
    setItem: jest.fn(async (key, value) => items.set(key, value)),
    removeItem: jest.fn(async (key) => items.delete(key)),
  };
};

const createCamera = () => {
  const takePhoto = mockAsync(PHOTO);
  const CameraView = ({ ref, ...props }) => {
    useImperativeHandle(ref, () => ({ takePhoto }));
    const notifyReady = useEffectEvent(() => props.onReady?.());
    useEffect(() => {
      notifyReady();
    }, []);
    return <View testID="camera-view" {...props} />;
  };
  return {
    getPermission: mockAsync(GRANTED_PERMISSION),
    requestPermission: mockAsync(GRANTED_PERMISSION),
    View: CameraView,
    takePhoto,
  };
};

/** Returns a platform whose functions are Jest mocks that succeed, with each permission granted. */
export const createFakePlatform = () => ({
  apiUrl: 'http://api.test',
  secureStore: createSecureStore(),
  network: { subscribe: mockSubscribe() },
  camera: createCamera(),
  images: {
    encodeJpeg: mockAsync({ ...PHOTO, uri: 'file:///encoded.jpg', byteSize: 40_000 }),
    deleteFile: mockAsync(),
    createUploadPart: jest.fn(async ({ uri }, name) => ({ uri, name, type: 'image/jpeg' })),
  },
  photoPicker: { pickPhoto: mockAsync({ status: 'picked', photo: PHOTO }) },
  map: { isAvailable: true, View: (props) => <View testID="map-view" {...props} /> },
  location: {
    getCurrentCoordinates: mockAsync({ status: 'located', coordinates: { lat: 8.99, lng: 38.79 } }),
  },
  TimePicker: (props) => <View testID="time-picker" {...props} />,
  RefreshControl,
  keyboard: { ...keyboard, isOpen: jest.fn(() => false), dismiss: mockAsync() },
  fontScaling,
  biometrics: { authenticate: mockAsync('success') },
  appSwitcher: { setCoverEnabled: mockAsync() },
  systemPrompt: { isOpen: jest.fn(() => false) },
  push: {
    getPermission: mockAsync(GRANTED_PERMISSION),
    requestPermission: mockAsync(GRANTED_PERMISSION),
    getDeviceToken: mockAsync({ token: 'device-token', platform: 'android' }),
    subscribeToTaps: mockSubscribe(),
  },
  system: { openSettings: mockAsync(), dialNumber: mockAsync(true), copyText: mockAsync() },
});
