const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The browser build bundles its QR decoder as an asset.
config.resolver.assetExts.push('wasm');

module.exports = config;
