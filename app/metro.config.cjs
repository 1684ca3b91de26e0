const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The browser's QR decoder ships with the app, so that scanning asks no other host for it.
config.resolver.assetExts.push('wasm');
// `inlineRequires` evaluates each module at its first use, which shortens start-up. It also reorders side effects, so
// iOS and Android keep Expo's default until it has been tried on a device.
config.transformer.getTransformOptions = async (_entryFiles, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' },
});

module.exports = config;
