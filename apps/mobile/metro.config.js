const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The web build loads Skia's WebAssembly binary as an asset.
config.resolver.assetExts.push('wasm');

module.exports = config;
