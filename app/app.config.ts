import type { ExpoConfig } from 'expo/config';
import colors from './assets/colors.json';
import prompts from './src/lang/permission-prompts.json';

// The first three are the server's settings too, from which it makes its .well-known files.
const { PUBLIC_URL, IOS_APP_ID, ANDROID_PACKAGE, WEB_BASE_URL } = process.env;

const server = PUBLIC_URL ? new URL(PUBLIC_URL) : undefined;
const [, appleTeamId, bundleIdentifier] = /^([A-Z\d]{10})\.(.+)$/.exec(IOS_APP_ID ?? '') ?? [];

if (IOS_APP_ID && !bundleIdentifier)
  throw new Error('IOS_APP_ID must look like ABCDE12345.org.example.handfast.');
if ((IOS_APP_ID || ANDROID_PACKAGE) && server?.protocol !== 'https:') {
  throw new Error('A phone build needs PUBLIC_URL, the https address of its server.');
}

const UNUSED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'RECORD_AUDIO',
  'ACCESS_WIFI_STATE',
];

const config: ExpoConfig = {
  name: 'Handfast',
  slug: 'handfast',
  version: '1.0.0',
  scheme: 'handfast',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: colors.brand,
  locales: { en: { ios: prompts.en }, fr: { ios: prompts.fr } },
  extra: { publicUrl: server?.origin },
  experiments: { baseUrl: WEB_BASE_URL },
  web: { output: 'single', favicon: './assets/mark.png' },
  ios: {
    appleTeamId,
    bundleIdentifier,
    supportsTablet: true,
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
    config: { usesNonExemptEncryption: false },
    associatedDomains: server && [`applinks:${server.hostname}`, `webcredentials:${server.hostname}`],
  },
  android: {
    package: ANDROID_PACKAGE,
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: colors.brand,
    },
    intentFilters: server && [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [
          { scheme: 'https', host: server.hostname, path: '/s' },
          { scheme: 'https', host: server.hostname, pathPrefix: '/v/' },
        ],
      },
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-localization', { supportedLocales: Object.keys(prompts) }],
    [
      'expo-camera',
      {
        cameraPermission: prompts.en.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: prompts.en.NSFaceIDUsageDescription }],
    [
      'expo-splash-screen',
      {
        image: './assets/mark.png',
        imageWidth: 96,
        backgroundColor: colors.light,
        dark: { backgroundColor: colors.dark },
      },
    ],
  ],
};

export default config;
