import FakeCameraView from './adapters/fake-camera-view';
import { fakeFontScaling } from './adapters/fake-font-scaling';
import { deleteFile, createUploadPart, encodeJpeg, renderScene } from './adapters/fake-images';
import { fakeKeyboard } from './adapters/fake-keyboard';
import FakeMapView from './adapters/fake-map-view';
import FakeRefreshControl from './adapters/fake-refresh-control';
import FakeTimePicker from './adapters/fake-time-picker';
import { PORTRAIT_SCENE } from './adapters/scenes';
import { apiUrl, canAskAgain, isDenied, isUnavailable } from './preview-options';

const DEVICE_COORDINATES = { lat: 8.995, lng: 38.79 };

const getPermission = async (feature) =>
  isDenied(feature) ? { status: 'denied', canAskAgain } : { status: 'granted', canAskAgain: true };

const subscribeToNetwork = (listener) => {
  const notifyListener = () => listener(navigator.onLine);
  window.addEventListener('online', notifyListener);
  window.addEventListener('offline', notifyListener);
  notifyListener();
  return () => {
    window.removeEventListener('online', notifyListener);
    window.removeEventListener('offline', notifyListener);
  };
};

const pickPhoto = async (source) =>
  isDenied(source === 'camera' ? 'camera' : 'photos')
    ? { status: 'denied' }
    : { status: 'picked', photo: await renderScene(PORTRAIT_SCENE, { width: 900, height: 900 }) };

const getCurrentCoordinates = async () => {
  if (isDenied('location')) return { status: 'denied' };
  if (isUnavailable('location')) return { status: 'unavailable' };
  return { status: 'located', coordinates: DEVICE_COORDINATES };
};

const PUSH_REQUESTED_KEY = 'preview.push-requested';

const push = {
  getPermission: async () =>
    isDenied('notifications') || localStorage.getItem(PUSH_REQUESTED_KEY)
      ? getPermission('notifications')
      : { status: 'undetermined', canAskAgain: true },
  requestPermission: () => {
    localStorage.setItem(PUSH_REQUESTED_KEY, 'true');
    return getPermission('notifications');
  },
  getDeviceToken: async () => null,
  subscribeToTaps: () => () => {},
};

/** Browser fakes with the interface of `platform/native-platform.js`. */
export const previewPlatform = {
  apiUrl,
  secureStore: {
    getItem: async (key) => localStorage.getItem(`secure.${key}`),
    setItem: async (key, value) => localStorage.setItem(`secure.${key}`, value),
    removeItem: async (key) => localStorage.removeItem(`secure.${key}`),
  },
  network: { subscribe: subscribeToNetwork },
  camera: {
    getPermission: () => getPermission('camera'),
    requestPermission: () => getPermission('camera'),
    View: FakeCameraView,
  },
  images: { encodeJpeg, deleteFile, createUploadPart },
  photoPicker: { pickPhoto },
  map: { isAvailable: !isUnavailable('map'), View: FakeMapView },
  location: { getCurrentCoordinates },
  TimePicker: FakeTimePicker,
  RefreshControl: FakeRefreshControl,
  keyboard: fakeKeyboard,
  fontScaling: fakeFontScaling,
  biometrics: {
    authenticate: async () => {
      if (isUnavailable('biometrics')) return 'unavailable';
      return isDenied('biometrics') ? 'cancelled' : 'success';
    },
  },
  appSwitcher: { setCoverEnabled: async () => {} },
  systemPrompt: { isOpen: () => false },
  push,
  system: {
    openSettings: async () => console.info('A phone opens its system settings here.'),
    dialNumber: async () => {
      console.info('A phone opens its dialler here.');
      return true;
    },
    copyText: (text) => navigator.clipboard.writeText(text),
  },
};
