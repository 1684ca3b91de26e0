const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The browser's QR decoder ships with the app, so that scanning asks no other host for it.
config.resolver.assetExts.push('wasm');

module.exports = config;
