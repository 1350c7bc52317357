const { getDefaultConfig } = require('expo/metro-config');
const compileMessages = require('./scripts/compile-messages');

/** What expo-sqlite's web worker imports, and the corrected module that it gets instead. */
const CORRECTED = new Map([
  ['./wa-sqlite/AccessHandlePoolVFS', require.resolve('./plugins/sqlite-disk-full')],
  ['./wa-sqlite/sqlite-api', require.resolve('./plugins/sqlite-own-blobs')],
]);

compileMessages();

const config = getDefaultConfig(__dirname);
// expo-sqlite is WebAssembly in a browser.
config.resolver.assetExts.push('wasm');
config.resolver.resolveRequest = (context, name, platform) =>
  CORRECTED.has(name)
    ? { type: 'sourceFile', filePath: CORRECTED.get(name) }
    : context.resolveRequest(context, name, platform);

module.exports = config;
