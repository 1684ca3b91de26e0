// Mocks of native modules. The modules in src/device run unmocked on top of them.

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// Only an optional import of the gesture handler, which `runOnJS` gestures do not use. It has 1,100 files to transform.
jest.mock('react-native-reanimated', () => ({}));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('react-native-passkeys', () => ({ isSupported: () => true, create: jest.fn(), get: jest.fn() }));

jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    randomUUID,
    digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
    digest: async (algorithm, bytes) => Uint8Array.from(createHash(algorithm).update(bytes).digest()).buffer,
  };
});
