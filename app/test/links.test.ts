import { redirectSystemPath } from '@/app/+native-intent';

const LAUNCHER_URL = 'handfast:///';

let mockLinkingUrl;
jest.mock('expo-linking', () => ({
  getLinkingURL: () => mockLinkingUrl,
  clearInitialURL: () => (mockLinkingUrl = null),
}));

beforeEach(() => {
  mockLinkingUrl = 'https://sign.example.org/s#token';
});

test('a link that restarts a killed process takes precedence over the task’s first intent', () => {
  expect(redirectSystemPath({ path: LAUNCHER_URL, initial: true })).toBe('/s#token');
});

test('a link that was handled is not opened again when the activity is recreated', () => {
  redirectSystemPath({ path: mockLinkingUrl, initial: false });
  expect(redirectSystemPath({ path: LAUNCHER_URL, initial: true })).toBe(LAUNCHER_URL);
});
