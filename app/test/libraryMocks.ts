// Native code that has no JavaScript fallback, replaced with each library's own mock if it has one.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Reanimated's own mock loads the whole library, for every test file.
jest.mock('react-native-worklets', () => ({}));
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  default: { View: require('react-native').View, createAnimatedComponent: (it: unknown) => it },
  useSharedValue: (value: unknown) =>
    require('react').useState(() => ({ get: () => value, set: (to: unknown) => (value = to) }))[0],
  useAnimatedStyle: (style: () => object) => style(),
  useEvent: () => {},
  withTiming: (value: number) => value,
  setGestureState: () => {},
}));

jest.mock('expo-secure-store', () => {
  const items = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void items.set(key, value),
    deleteItemAsync: async (key: string) => void items.delete(key),
  };
});

jest.mock('expo-crypto', () => ({
  randomUUID: () => require('node:crypto').randomUUID(),
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digest: async (name: string, bytes: Uint8Array) =>
    require('node:crypto').createHash(name).update(bytes).digest(),
  getRandomBytes: (count: number) => new Uint8Array(require('node:crypto').randomBytes(count)),
}));

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));

// Nothing has a size under jest, and FlashList would take that as room for every row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(72),
  };
});

// React Navigation's stack imports a deprecated module, which would warn in every test file.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => ({
  __esModule: true,
  default(key: string, message: string) {
    if (key === 'interaction-manager-deprecated') return;
    jest.requireActual('react-native/Libraries/Utilities/warnOnce').default(key, message);
  },
}));

// Android's date and time dialogs, which the library looks up as soon as it is imported.
for (const dialog of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${dialog}`, () => ({
    open: jest.fn(),
    dismiss: jest.fn(),
  }));
}
