// For the native modules and the server. A test imports this before anything of the app's.
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 360, height: 640 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 360, height: 640 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 360, height: 200 }),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Asia/Kolkata' }] }));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: jest.fn(),
}));
jest.mock('expo-audio', () => ({
  createAudioPlayer: () => new Proxy({}, { get: () => jest.fn() }),
  setAudioModeAsync: async () => {},
}));
jest.mock('expo-video', () => {
  const player = { status: 'readyToPlay', play() {}, addListener: () => ({ remove() {} }) };
  return { VideoView: 'VideoView', useVideoPlayer: () => player };
});
jest.mock('firebase/auth', () => ({ onAuthStateChanged: jest.fn() }));
jest.mock('@/services/firebase/documents', () => ({
  readDocument: async ({ name }) => jest.requireActual('./rows').rowOf[name] ?? null,
  writeDocument: async () => {},
}));
jest.mock('@/services/firebase/listeners', () => ({ watchRows: () => () => {} }));
jest.mock('@/services/firebase/queries', () => ({
  ...jest.requireMock('@/services/firebase/listeners'),
  readPage: async ({ from }) => ({
    rows: [jest.requireActual('./rows').rowOf[from.name] ?? []].flat(),
    next: null,
  }),
}));
jest.mock('@/services/firebase/calls', () => ({
  callServer: async (_, action) => jest.requireActual('./rows').answerTo[action],
}));
