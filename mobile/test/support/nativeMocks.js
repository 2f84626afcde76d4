// Replacements for modules whose native side does not exist under Jest.

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => require('./bottomSheetMock'));

jest.mock('@expo/vector-icons/Ionicons', () => ({ __esModule: true, default: () => null }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: require('../../dev/app.config'), executionEnvironment: 'standalone' },
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: require('node:crypto').randomUUID,
  digestStringAsync: async (algorithm, text) =>
    require('node:crypto').createHash(algorithm).update(text).digest('hex'),
}));
jest.mock('expo-font', () => ({ loadAsync: async () => {} }));
jest.mock('expo-image', () => {
  const { View } = require('react-native');
  const Image = (props) => <View {...props} />;
  return {
    Image: Object.assign(Image, { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() }),
  };
});
jest.mock('expo-secure-store', () => {
  const storage = require('@react-native-async-storage/async-storage');
  return {
    getItemAsync: (key) => storage.getItem(`secure:${key}`),
    setItemAsync: (key, value) => storage.setItem(`secure:${key}`, value),
    deleteItemAsync: (key) => storage.removeItem(`secure:${key}`),
  };
});
jest.mock('expo-file-system', () => require('./fileSystemMock'));
jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: jest.fn((uri) => ({
      resize: jest.fn(),
      release: () => {},
      renderAsync: async () => ({ saveAsync: async () => ({ uri }), release: () => {} }),
    })),
  },
}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'Circle',
  Marker: 'Marker',
}));

// FlashList renders nothing without native layout measurements.
jest.mock('@shopify/flash-list', () => require('./flashListMock'));
