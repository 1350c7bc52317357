const { getDefaultConfig } = require('expo/metro-config');
const compileMessages = require('./scripts/compile-messages');

compileMessages();

const config = getDefaultConfig(__dirname);
// expo-sqlite is WebAssembly in a browser.
config.resolver.assetExts.push('wasm');
config.resolver.resolveRequest = (context, name, platform) =>
  name === './wa-sqlite/AccessHandlePoolVFS'
    ? { type: 'sourceFile', filePath: require.resolve('./plugins/sqlite-disk-full') }
    : context.resolveRequest(context, name, platform);

module.exports = config;
