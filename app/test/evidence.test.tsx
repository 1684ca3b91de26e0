import { formatVerificationCode } from '@handfast/core/evidence/verification-code';
import { createSentAgreement, sendNextVersion } from '@handfast/dev/scenarios/agreements';
import { signAsGuest } from '@handfast/dev/scenarios/signing';
import { createPerson, signUp } from '@handfast/dev/scenarios/users';
import { Camera } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { act, screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import { files } from '@/device/files';
import {
  advanceTimers,
  createPhoneWithOwner,
  expectText,
  fillField,
  pressButton,
  pressControl,
} from './phone';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-camera', () => {
  const [getMethod, requestMethod] = [jest.fn(), jest.fn()];
  return {
    CameraView: 'CameraView',
    Camera: { getCameraPermissionsAsync: getMethod, requestCameraPermissionsAsync: requestMethod },
    useCameraPermissions: jest.requireActual('expo').createPermissionHook({ getMethod, requestMethod }),
  };
});

beforeEach(() => {
  shareAsync.mockClear();
  Camera.getCameraPermissionsAsync.mockResolvedValue({ status: 'granted', canAskAgain: true });
});

/** Creates a phone with the real `files` module and a pending agreement with a signer, `otherSigners` and a viewer. */
async function setUpPhone(otherSigners = []) {
  const phone = await createPhoneWithOwner({ files, haptics: { tap: jest.fn() } });
  const [signer, viewer] = [createPerson('Jonas Lindqvist'), createPerson('Tom Weller')];
  const agreement = await createSentAgreement(phone.backend, phone.owner, {
    participants: [signer, ...otherSigners, { ...viewer, role: 'viewer' }],
  });
  const openCaseFile = (user = phone.owner) => phone.launchApp(`/agreements/${agreement.id}/case-file`, user);
  return { ...phone, signer, viewer, agreement, openCaseFile };
}

function getCameraProps() {
  return screen.UNSAFE_queryByType('CameraView')?.props;
}

/** A camera reports a QR code once per frame. */
async function scanQrCode(data, frameCount = 1) {
  const { onBarcodeScanned } = getCameraProps();
  act(() => {
    for (let frame = 0; frame < frameCount; frame++) onBarcodeScanned({ data });
  });
  await advanceTimers(50);
}

function mockPickedFile(bytes) {
  const file = new File(Paths.cache, 'picked.pdf');
  file.write(bytes);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri }] });
  return file;
}

describe('Case file', () => {
  test('a ceremony’s steps are hidden until its result is pressed', async () => {
    const { backend, signer, openCaseFile } = await setUpPhone();
    await signAsGuest(backend, signer);
    await openCaseFile();
    await expectText('Agreement completed');
    expect(screen.queryByText(/Passkey skipped/)).toBeNull();
    await pressButton(/Jonas Lindqvist signed version 1/);
    await expectText(/Passkey skipped/);
  });

  test('the timeline updates when someone signs while it is open', async () => {
    const { backend, signer, openCaseFile } = await setUpPhone();
    await openCaseFile();
    await expectText('Agreement created');
    await signAsGuest(backend, signer);
    await advanceTimers(6_000);
    await expectText('Agreement completed');
  });

  test('a signature on an earlier version is marked as no longer counting', async () => {
    const { backend, owner, signer, agreement, openCaseFile } = await setUpPhone([
      createPerson('Priya Raman'),
    ]);
    await signAsGuest(backend, signer);
    await sendNextVersion(backend, owner, agreement.id, 'The ladder comes back by Sunday.');
    await openCaseFile();
    await pressControl('tab', 'Signatures');
    await expectText('Signed version 1, no longer counts');
  });

  test('an earlier version opens with its own text', async () => {
    const { backend, owner, agreement, openCaseFile } = await setUpPhone();
    await sendNextVersion(backend, owner, agreement.id, 'The ladder comes back by Sunday.');
    await openCaseFile();
    await pressControl('tab', 'Versions');
    await pressButton('Read the text, Version 1');
    await expectText('The ladder comes back by Friday.');
  });

  test('Export PDF shares a cache file that contains the exported bytes', async () => {
    const { owner, agreement, openCaseFile } = await setUpPhone();
    await openCaseFile();
    await pressButton('Export PDF');
    const expected = await owner.api.exportFile({ agreementId: agreement.id, kind: 'pdf' });
    expect([...(await new File(shareAsync.mock.lastCall[0]).bytes())]).toEqual([...expected.bytes]);
  });

  test('a slow export shows progress', async () => {
    const { backend, openCaseFile } = await setUpPhone();
    await openCaseFile();
    backend.network.delay = 3_000;
    await pressButton('Export evidence package');
    await expectText('Preparing the package…');
  });

  test('Retry repeats a failed export', async () => {
    const { backend, openCaseFile } = await setUpPhone();
    await openCaseFile();
    backend.failNext('exportFile', 'server_error');
    await pressButton('Export evidence package');
    await pressButton('Retry');
    expect(shareAsync.mock.calls).toEqual([[expect.stringContaining('evidence'), expect.anything()]]);
  });

  test('a viewer is not offered the evidence package', async () => {
    const { backend, viewer, openCaseFile } = await setUpPhone();
    await openCaseFile(await signUp(backend, viewer));
    await expectText('Export PDF');
    expect(screen.queryByText('Export evidence package')).toBeNull();
  });
});

describe('Verify', () => {
  test('a QR code seen in several frames gives one haptic and one result', async () => {
    const { launchApp, owner, agreement, services } = await setUpPhone();
    await launchApp('/verify', owner);
    await scanQrCode(agreement.verifyUrl, 3);
    await expectText('Match');
    expect(services.haptics.tap).toHaveBeenCalledTimes(1);
  });

  test('the camera is released while a result is shown', async () => {
    const { launchApp, agreement } = await setUpPhone();
    await launchApp('/v');
    await scanQrCode(agreement.verifyUrl);
    expect(getCameraProps()).toBeUndefined();
  });

  test('a QR code still in view does not reopen a result that was just closed', async () => {
    const { launchApp, agreement } = await setUpPhone();
    const app = await launchApp('/v');
    await scanQrCode(agreement.verifyUrl);
    await pressButton('Close');
    await scanQrCode(agreement.verifyUrl);
    expect(app.getPathname()).toBe('/v');
  });

  test('a QR code without a verification code is reported', async () => {
    await (await setUpPhone()).launchApp('/v');
    await scanQrCode('https://example.org/menu');
    await expectText('This QR code holds no verification code.');
  });

  test('the torch button enables the torch', async () => {
    await (await setUpPhone()).launchApp('/v');
    await pressButton('Turn the torch on');
    expect(getCameraProps().enableTorch).toBe(true);
  });

  test('a refused permission prompt falls back to typing', async () => {
    Camera.getCameraPermissionsAsync.mockResolvedValue({ status: 'undetermined', canAskAgain: true });
    Camera.requestCameraPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });
    const { launchApp, agreement } = await setUpPhone();
    await launchApp('/v');
    await pressButton('Scan the QR code');
    await fillField('Verification code', formatVerificationCode(agreement.verificationCode));
    await pressButton('Verify');
    await expectText('Match');
  });

  test('a permanently denied permission links to Settings', async () => {
    Camera.getCameraPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });
    await (await setUpPhone()).launchApp('/v');
    await pressButton('Allow the camera in Settings');
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('an earlier Match is not shown again offline', async () => {
    const { launchApp, backend, agreement } = await setUpPhone();
    await launchApp(`/v/${agreement.verificationCode}`);
    await expectText('Match');
    await pressButton('Close');
    backend.network.offline = true;
    await scanQrCode(agreement.verifyUrl);
    await expectText('Connection needed');
  });

  test('Check my copy warns about a true copy of an earlier version', async () => {
    const { launchApp, backend, owner, agreement } = await setUpPhone();
    mockPickedFile((await owner.api.exportFile({ agreementId: agreement.id, kind: 'pdf' })).bytes);
    await sendNextVersion(backend, owner, agreement.id, 'The ladder comes back by Sunday.');
    await launchApp(`/v/${agreement.verificationCode}`);
    await pressButton('Check my copy');
    await expectText(/^Version 1, .* has moved on/);
  });

  test('Check my copy deletes the picker’s cached copy', async () => {
    const { launchApp, agreement } = await setUpPhone();
    const cachedCopy = mockPickedFile('altered');
    await launchApp(`/v/${agreement.verificationCode}`);
    await pressButton('Check my copy');
    await expectText('This file is not a true copy');
    expect(cachedCopy.exists).toBe(false);
  });
});
