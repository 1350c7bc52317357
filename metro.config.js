const { getDefaultConfig } = require('expo/metro-config');
const compileMessages = require('./scripts/compile-messages');

compileMessages();

const config = getDefaultConfig(__dirname);
// expo-sqlite is WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
