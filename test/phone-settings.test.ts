import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';
import { LOGO } from '@handfast/core/logo';
import { palette } from '@handfast/core/palette';
import { beforeAll, expect, test } from 'vitest';
import colors from '../app/assets/colors.json';

const SETTINGS = {
  PUBLIC_URL: 'https://sign.example.org/',
  IOS_APP_ID: 'ABCDE12345.org.example.handfast',
  ANDROID_PACKAGE: 'org.example.handfast',
};

async function generateNativeConfig(settings) {
  const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [expo, 'config', '--type', 'introspect', '--json'],
    {
      cwd: new URL('../app', import.meta.url),
      env: { ...process.env, ...settings, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  const config = JSON.parse(stdout);
  return {
    config,
    ios: config._internal.modResults.ios,
    android: config._internal.modResults.android.manifest.manifest,
  };
}

let config, ios, android;
beforeAll(async () => void ({ config, ios, android } = await generateNativeConfig(SETTINGS)));

test('identifiers and the server come from settings', () => {
  expect(config.ios).toMatchObject({ appleTeamId: 'ABCDE12345', bundleIdentifier: 'org.example.handfast' });
  expect(android.$.package).toBe('org.example.handfast');
  expect(config.extra.publicUrl).toBe('https://sign.example.org');
});

test('a phone build without an https server is refused', async () => {
  await expect(
    generateNativeConfig({ ...SETTINGS, PUBLIC_URL: 'http://sign.example.org' }),
  ).rejects.toMatchObject({
    code: 1,
  });
});

test('iOS ties links and passkeys to the server, and prompts in both languages', () => {
  expect(ios.entitlements).toEqual({
    'com.apple.developer.associated-domains': [
      'applinks:sign.example.org',
      'webcredentials:sign.example.org',
    ],
  });
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  // The development client's prompt is stripped from a release build.
  const prompts = Object.keys(ios.infoPlist).filter((key) => /(?<!LocalNetwork)UsageDescription$/.test(key));
  expect(prompts.sort()).toEqual(['NSCameraUsageDescription', 'NSFaceIDUsageDescription']);
  expect(ios.infoPlist).toMatchObject(config.locales.en.ios);
  expect(Object.keys(config.locales.fr.ios).sort()).toEqual(prompts);
});

test('Android asks only for what the app uses, and backs nothing up', () => {
  const granted = android['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].split('.').at(-1));
  expect(granted.sort()).toEqual(['CAMERA', 'INTERNET', 'USE_BIOMETRIC', 'USE_FINGERPRINT', 'VIBRATE']);
  expect(android.application[0].$['android:allowBackup']).toBe('false');
});

test('Android opens signing and verify links, and no other page of the server', () => {
  const verified = android.application[0].activity[0]['intent-filter'].filter(
    ({ $ }) => $?.['android:autoVerify'],
  );
  const site = { 'android:scheme': 'https', 'android:host': 'sign.example.org' };
  expect(verified.flatMap(({ data }) => data.map(({ $ }) => $))).toEqual([
    { ...site, 'android:path': '/s' },
    { ...site, 'android:pathPrefix': '/v/' },
  ]);
});

test('the icons were drawn from the current palette', () => {
  expect(colors).toEqual({
    brand: LOGO.background,
    light: palette.light.background,
    dark: palette.dark.background,
  });
});
