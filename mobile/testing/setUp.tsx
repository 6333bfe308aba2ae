// Stands in for the native side of each library. Everything written in JavaScript is the real thing.

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(async () => undefined),
  BackgroundTaskResult: { Success: 1, Failed: 2 },
}));
jest.mock('expo-secure-store', () => require('./sensors').secureStore);
jest.mock('expo-location', () => require('./sensors').location);
jest.mock('expo-image-picker', () => require('./sensors').picker);
jest.mock('expo-image-manipulator', () => require('./sensors').manipulator);
jest.mock('react-native-webview', () => require('./signatureWebView'));
jest.mock('react-native/Libraries/Network/NativeNetworkingAndroid', () => ({
  __esModule: true,
  default: require('./nativeNetworking').android,
}));
jest.mock('react-native/Libraries/Network/NativeNetworkingIOS', () => ({
  __esModule: true,
  default: require('./nativeNetworking').ios,
}));

// React Native's own, since Node's would hide how a phone encodes a request.
globalThis.XMLHttpRequest = jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default;
globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
