// The phone's native side. What it stores is on `globalThis.device`, which outlives a restart of the app.
const device = (globalThis.device = {
  keychain: new Map(),
  launchUrl: null,
  online: true,
  networkListeners: new Set(),
  quit: undefined,
  modules: {},
});

jest.mock(
  '@react-native-async-storage/async-storage',
  () =>
    (globalThis.device.modules.storage ??= require('@react-native-async-storage/async-storage/jest/async-storage-mock')),
);
jest.mock(
  'expo-file-system',
  () => (globalThis.device.modules.files ??= jest.requireActual('expo-file-system')),
);
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => globalThis.device.keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void globalThis.device.keychain.set(key, value),
  deleteItemAsync: async (key) => void globalThis.device.keychain.delete(key),
}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: () => {},
  refresh: async () => {},
  addEventListener(listener) {
    globalThis.device.networkListeners.add(listener);
    listener({ isConnected: globalThis.device.online });
    return () => globalThis.device.networkListeners.delete(listener);
  },
}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `yarnshop:/${path}`,
  openURL: jest.fn(async () => true),
}));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));
// The drawer library reads a deprecated export on every launch.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => ({ __esModule: true, default: () => {} }));
// Nothing is laid out under Jest, so lists are told the size of a phone's screen and of a row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 60 }),
}));

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  device.keychain.clear();
  device.online = true;
  await device.modules.storage?.clear();
  const documents = device.modules.files?.Paths.document;
  if (documents?.exists) documents.list().forEach((entry) => entry.delete());
});

afterEach(() => device.quit?.());
