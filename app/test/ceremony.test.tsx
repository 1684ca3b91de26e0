import { review } from '@handfast/core/lang/review';
import { createSentAgreement, sendNextVersion } from '@handfast/dev/scenarios/agreements';
import { getLinkToken } from '@handfast/dev/scenarios/signing';
import { createPerson, signUp } from '@handfast/dev/scenarios/users';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { printAsync } from 'expo-print';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform, ScrollView } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { get as getPasskey } from 'react-native-passkeys';
import { redirectSystemPath } from '@/app/+native-intent';
import { advanceTimers, createPhoneWithOwner, expectText, fillField, pressButton } from './phone';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: jest.requireActual('expo-local-authentication').SecurityLevel,
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

/** The in-memory API checks only the id. The native modules return null for absent optional fields. */
const CREDENTIAL = {
  id: 'AAAA',
  rawId: 'AAAA',
  type: 'public-key',
  clientExtensionResults: null,
  response: {
    clientDataJSON: 'AAAA',
    attestationObject: 'AAAA',
    authenticatorData: 'AAAA',
    signature: 'AAAA',
    userHandle: null,
  },
} as const;

beforeEach(() => {
  jest.mocked(authenticateAsync).mockReset().mockResolvedValue({ success: true });
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.BIOMETRIC_STRONG);
  jest.mocked(getPasskey).mockResolvedValue(CREDENTIAL);
  jest.mocked(printAsync).mockReset();
});

async function openReview({ hasPasskey = false, body = 'Agreed.' } = {}) {
  const phone = await createPhoneWithOwner();
  const { backend, owner } = phone;
  if (hasPasskey) await owner.api.addPasskey({ label: 'Phone', credential: CREDENTIAL });
  const { id: agreementId } = await createSentAgreement(backend, owner, { participants: [owner], body });
  await phone.launchApp(`/agreements/${agreementId}/review`, owner);
  await expectText('End of version 1');
  return { ...phone, agreementId };
}

async function openCodeStep(options = {}) {
  const phone = await openReview(options);
  fireEvent.scroll(screen.UNSAFE_getAllByType(ScrollView)[0], {
    nativeEvent: {
      contentOffset: { y: 400 },
      layoutMeasurement: { height: 600 },
      contentSize: { height: 1000 },
    },
  });
  await pressButton('Sign');
  return phone;
}

async function passCodeStep(options = {}) {
  const phone = await openCodeStep(options);
  await fillField('Six-digit code', phone.backend.mailbox.getLastCode(phone.owner.contact));
  return phone;
}

async function drawStroke() {
  await expectText('Draw your signature');
  const points = Array.from({ length: 24 }, (_, index) => ({ x: 20 + index * 10, y: 60 + (index % 2) * 40 }));
  act(() => fireGestureHandler(getByGestureTestId('pad'), points));
}

test('the ceremony passes all five steps and records four factors', async () => {
  const { owner, agreementId } = await passCodeStep({ hasPasskey: true });
  await pressButton('Use my passkey');
  await pressButton('Unlock');
  await drawStroke();
  await pressButton('Continue');
  await expectText('Step 5 of 5');
  await advanceTimers(500);
  await pressButton('Confirm and sign');
  await expectText('You signed version 1');
  expect((await owner.api.listSignatures({ agreementId })).items).toMatchObject([
    { factors: ['otp', 'passkey', 'device_auth', 'drawn'] },
  ]);
});

test('a double tap on Continue does not sign', async () => {
  const { owner, agreementId } = await passCodeStep();
  await pressButton('Unlock');
  await drawStroke();
  await pressButton('Continue');
  await pressButton('Confirm and sign');
  await advanceTimers(1_000);
  expect((await owner.api.listSignatures({ agreementId })).items).toEqual([]);
});

test('a receipt that the clipboard refuses is not reported as copied', async () => {
  const { services } = await passCodeStep();
  jest.spyOn(services.clipboard, 'copy').mockResolvedValueOnce(false);
  await pressButton('Unlock');
  await drawStroke();
  await pressButton('Continue');
  await advanceTimers(500);
  await pressButton('Confirm and sign');
  await pressButton('Copy the receipt');
  await expectText('The receipt could not be copied.');
});

test('a viewer of version 2 is not offered a diff that the server would refuse', async () => {
  const { backend, owner, launchApp } = await createPhoneWithOwner();
  const viewer = await signUp(backend, createPerson('Tom Weller'));
  const { id } = await createSentAgreement(backend, owner, {
    participants: [owner, { ...viewer, role: 'viewer' }],
  });
  await sendNextVersion(backend, owner, id, 'Agreed.');
  await launchApp(`/agreements/${id}/review`, viewer);
  await expectText('End of version 2');
  await advanceTimers(100);
  expect(screen.queryByText(review.en.loadChanges)).toBeNull();
});

test('a phone with a passcode and no biometrics is asked for the passcode', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.SECRET);
  await passCodeStep();
  await pressButton('Unlock');
  expect(authenticateAsync).toHaveBeenCalledWith(expect.objectContaining({ disableDeviceFallback: false }));
  await expectText('Draw your signature');
});

test('a phone with no lock stays on the unlock step and is told what to do', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);
  await passCodeStep();
  await pressButton('Unlock');
  await expectText(/no screen lock. Set one in its settings, or .* open it in a browser/);
  await expectText('Step 3 of 5');
});

test('a restart during the code step returns to it, and the same code works', async () => {
  const { backend, owner, launchApp } = await openCodeStep();
  const code = backend.mailbox.getLastCode(owner.contact);
  await launchApp();
  await fillField('Six-digit code', code);
  await expectText('Unlock your device');
});

test('a lost passkey leads to Account and cannot be skipped', async () => {
  jest.mocked(getPasskey).mockRejectedValue(new Error('NoCredentials'));
  await passCodeStep({ hasPasskey: true });
  await pressButton('Use my passkey');
  expect(screen.queryByText('Continue without it')).toBeNull();
  await pressButton('Lost it? Remove it in Account');
  await expectText('Passkeys');
});

if (Platform.OS === 'ios') {
  test('a failed passkey points to the Face ID setting', async () => {
    jest.mocked(getPasskey).mockRejectedValue(new Error('BiometricException'));
    await passCodeStep({ hasPasskey: true });
    await pressButton('Use my passkey');
    await expectText(/needs Face ID or Touch ID/);
  });
}

if (Platform.OS === 'android') {
  test('the back button asks before it cancels the ceremony', async () => {
    await passCodeStep();
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    await advanceTimers(500);
    await expectText('Stop signing?');
  });
}

test('the reading copy embeds its QR code and loads no file', async () => {
  await openReview();
  await pressButton('Print a reading copy');
  const [{ html }] = jest.mocked(printAsync).mock.lastCall;
  expect(html).toMatch(/<svg .*<path /);
  expect(html).not.toMatch(/src=|href=|url\(/);
});

test('the reading copy escapes the agreement text', async () => {
  await openReview({ body: '<script>alert(1)</script>' });
  await pressButton('Print a reading copy');
  expect(jest.mocked(printAsync).mock.lastCall[0].html).toContain('&#60;script&#62;alert(1)');
});

test('a link in the app scheme keeps its fragment and opens the invitation', async () => {
  const { backend, owner, launchApp } = await createPhoneWithOwner();
  await createSentAgreement(backend, owner, { participants: [owner] });
  await launchApp(
    redirectSystemPath({ path: `handfast://s#${getLinkToken(backend, owner)}`, initial: false }),
  );
  await expectText('Marta Okafor invites you to sign');
});
