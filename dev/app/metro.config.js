const { getDefaultConfig } = require('expo/metro-config');
const { resolver, transformer } = require('@handfast/app/metro.config.cjs');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts = resolver.assetExts;
config.transformer.getTransformOptions = transformer.getTransformOptions;
// Metro writes these into the code that it caches, and would otherwise reuse that code for other addresses.
config.cacheVersion = [process.env.EXPO_PUBLIC_API_URL, process.env.EXPO_PUBLIC_INBOX_URL].join();

module.exports = config;
