import { sendNextVersion } from '@handfast/dev/scenarios/agreements';
import { startAppCeremony } from '@handfast/dev/scenarios/signing';
import { createPerson, signUp } from '@handfast/dev/scenarios/users';
import { expect, test } from 'vitest';
import { createAuthenticator, registerPasskey } from '../support/authenticator';
import { setUpAgreement, startServerForFile } from '../support/fixtures';
import { getOutcome } from '../support/outcomes';

const server = await startServerForFile({
  env: {
    IOS_APP_ID: 'ABCDE12345.org.example.handfast',
    ANDROID_PACKAGE: 'org.example.handfast',
    ANDROID_CERT_SHA256: Array(32).fill('ab').join(':'),
  },
});

function buildAndroidOrigin(certificateByte: number) {
  return `android:apk-key-hash:${Buffer.alloc(32, certificateByte).toString('base64url')}`;
}

async function startPasskeyStep() {
  const user = await signUp(server, createPerson('Jonas'));
  const authenticator = await registerPasskey(user);
  const fixture = await setUpAgreement(server, [user]);
  const { api } = await startAppCeremony(server, user, fixture.agreementId);
  return { ...fixture, user, authenticator, api, options: await api.challengePasskey() };
}

test.each([
  ['the configured Android origin', { origin: buildAndroidOrigin(0xab) }, 'ok'],
  ['another Android origin', { origin: buildAndroidOrigin(0xcd) }, 'passkey_refused'],
  ['another web origin', { origin: 'https://example.org' }, 'passkey_refused'],
  ['no user verification', { verified: false }, 'passkey_refused'],
])('an assertion with %s', async (_name, overrides, expected) => {
  const { api, authenticator, options } = await startPasskeyStep();
  expect(await getOutcome(api.assertPasskey({ credential: authenticator.get(options, overrides) }))).toBe(
    expected,
  );
});

test('an assertion signed with another private key is refused', async () => {
  const { api, authenticator, options } = await startPasskeyStep();
  const credential = {
    ...authenticator.get(options),
    response: createAuthenticator(server.url).get(options).response,
  };
  expect(await getOutcome(api.assertPasskey({ credential }))).toBe('passkey_refused');
});

test('an assertion for an earlier version is refused', async () => {
  const { owner, user, agreementId, authenticator, options } = await startPasskeyStep();
  await sendNextVersion(server, owner, agreementId, 'Other text.');
  const { api } = await startAppCeremony(server, user, agreementId);
  expect(await getOutcome(api.assertPasskey({ credential: authenticator.get(options) }))).toBe(
    'passkey_refused',
  );
});

test('two assertions with counter 0 are both accepted', async () => {
  const { user, agreementId, api, authenticator, options } = await startPasskeyStep();
  await api.assertPasskey({ credential: authenticator.get(options) });
  const { api: secondApi } = await startAppCeremony(server, user, agreementId);
  const credential = authenticator.get(await secondApi.challengePasskey());
  expect((await secondApi.assertPasskey({ credential })).factors).toEqual(['otp', 'passkey']);
});

test('removing a lost passkey lets the ceremony continue', async () => {
  const { user, api } = await startPasskeyStep();
  const [{ id: passkeyId }] = (await user.api.listPasskeys()).items;
  await user.api.removePasskey({ passkeyId });
  expect((await api.getCeremony()).step).toBe('device_auth');
});

test('apple-app-site-association names IOS_APP_ID', async () => {
  const response = await fetch(`${server.url}/.well-known/apple-app-site-association`);
  const appIds = ['ABCDE12345.org.example.handfast'];
  expect(await response.json()).toMatchObject({
    applinks: { details: [{ appIDs: appIds }] },
    webcredentials: { apps: appIds },
  });
});

test('assetlinks.json names ANDROID_PACKAGE and its certificate', async () => {
  const response = await fetch(`${server.url}/.well-known/assetlinks.json`);
  expect(await response.json()).toMatchObject([
    {
      target: {
        package_name: 'org.example.handfast',
        sha256_cert_fingerprints: [Array(32).fill('AB').join(':')],
      },
    },
  ]);
});
