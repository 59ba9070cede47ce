// Stand-ins for native modules. expo-file-system needs none: it ships its own in-memory mock.

jest.mock('expo-sqlite', () => ({
  // Runs the app's SQL on real SQLite, compiled to WebAssembly.
  async openDatabaseAsync() {
    const { Database } = await require('sql.js')();
    const database = new Database();
    return {
      execAsync: async (source) => database.exec(source),
      runAsync: async (source, params) => database.run(source, params),
      async getAllAsync(source, params) {
        const [{ columns, values } = { columns: [], values: [] }] = database.exec(source, params);
        return values.map((row) => Object.fromEntries(columns.map((name, index) => [name, row[index]])));
      },
    };
  },
}));

jest.mock('expo-secure-store', () => {
  const secrets = new Map();
  return {
    secrets,
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key) => secrets.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => secrets.set(key, value)),
    deleteItemAsync: async (key) => secrets.delete(key),
  };
});

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-keep-awake', () => ({
  useKeepAwake: jest.fn(),
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(),
  BackgroundTaskResult: { Success: 1 },
}));

jest.mock('expo-audio', () => {
  const player = { isLoaded: true, seekTo: jest.fn(), play: jest.fn() };
  return { setAudioModeAsync: jest.fn(), useAudioPlayer: () => player, player };
});

jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: true })),
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
}));

jest.mock('expo-media-library', () => ({
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  Asset: { create: jest.fn() },
}));

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Current: 'current' },
}));

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getExpoPushTokenAsync: jest.fn(async () => ({ type: 'expo', data: 'ExponentPushToken[test]' })),
  useLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
}));

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  requestPurchase: jest.fn(),
  finishTransaction: jest.fn(),
  restorePurchases: jest.fn(),
  getAvailablePurchases: jest.fn(async () => []),
  getPendingTransactionsIOS: jest.fn(async () => []),
}));

jest.mock('react-native-compressor', () => ({
  getVideoMetaData: jest.fn(async () => ({ width: 720, height: 1280, duration: 10, size: 1_000_000 })),
  Video: {
    compress: jest.fn(),
    cancelCompression: jest.fn(),
    activateBackgroundTask: jest.fn(async () => undefined),
    deactivateBackgroundTask: jest.fn(async () => undefined),
  },
}));

jest.mock('expo-video', () => ({
  VideoView: 'VideoView',
  useVideoPlayer(_source, setUpPlayer) {
    const [player] = require('react').useState(() => {
      const newPlayer = {
        status: 'readyToPlay',
        play: jest.fn(),
        pause: jest.fn(),
        replaceAsync: jest.fn(async () => undefined),
        addListener: jest.fn(() => ({ remove: jest.fn() })),
      };
      setUpPlayer?.(newPlayer);
      return newPlayer;
    });
    return player;
  },
}));

jest.mock('react-native-vision-camera', () => require('./fake-camera').visionCameraMock);

// axios and tus-js-client both send through XMLHttpRequest, which FakeApi answers.
globalThis.XMLHttpRequest = require('mock-xmlhttprequest').newMockXhr();
