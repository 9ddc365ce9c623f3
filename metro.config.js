const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The browser's chart engine ships inside the build instead of coming from a CDN.
config.resolver.assetExts.push('wasm');

module.exports = config;
