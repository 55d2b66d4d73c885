const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// On the web, expo-sqlite runs SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');
// The web build has the app's version compiled in, so a cached one would announce its own release as an update.
config.cacheVersion = require('../package.json').version;

module.exports = config;
