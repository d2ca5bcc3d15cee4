// Stand-ins for modules whose native half cannot run under Jest. Everything else, the server included, is real.
process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';

require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('@gorhom/bottom-sheet', () => {
  const mock = require('@gorhom/bottom-sheet/mock');
  // The real one animates away when it is unmounted, and then reports a dismissal.
  class BottomSheetModal extends mock.BottomSheetModal {
    componentWillUnmount = () => this.props.onDismiss?.();
  }
  return { __esModule: true, ...mock, BottomSheetModal };
});
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('react-native-webrtc', () => require('./fakeWebrtc').fakeWebrtc);
jest.mock('react-native-incall-manager', () => ({
  __esModule: true,
  default: require('./fakeCallAudio').fakeCallAudio,
}));
jest.mock('expo-image', () => ({
  Image: Object.assign((props) => require('react/jsx-runtime').jsx('ExpoImage', { ...props }), {
    clearDiskCache: jest.fn(),
    clearMemoryCache: jest.fn(),
  }),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
  unregisterTaskAsync: jest.fn(async () => {}),
}));

jest.mock('expo-crypto', () => {
  const { randomUUID, randomBytes } = require('node:crypto');
  return { randomUUID: () => randomUUID(), getRandomBytes: (count) => new Uint8Array(randomBytes(count)) };
});

jest.mock('expo-secure-store', () => {
  const values = new Map();
  const getItem = (key) => values.get(key) ?? null;
  const setItem = (key, value) => void values.set(key, value);
  return {
    getItem,
    setItem,
    getItemAsync: async (key) => getItem(key),
    setItemAsync: async (key, value) => setItem(key, value),
    deleteItemAsync: async (key) => void values.delete(key),
  };
});

// Jest lays nothing out, and FlashList draws no rows until it has a size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(2000),
    measureFirstChildLayout: box(2000),
    measureItemLayout: box(60),
  };
});
