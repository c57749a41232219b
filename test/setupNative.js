import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@shopify/flash-list', () => ({
  FlashList: jest.requireActual('react-native').FlatList,
}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
// jest-expo lacks mocks of some of their native modules.
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({ ActivityAction: {}, startActivityAsync: jest.fn() }));

// Hermes has no Buffer. With Node's, this library takes Expo's UTF-8-only TextDecoder for a full one.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const nodeBuffer = globalThis.Buffer;
  globalThis.Buffer = undefined;
  try {
    return jest.requireActual('@exodus/bytes/encoding-lite.js');
  } finally {
    globalThis.Buffer = nodeBuffer;
  }
});
