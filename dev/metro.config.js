const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders.push(...['app', 'src'].map((name) => path.resolve(__dirname, '..', name)));
config.resolver.assetExts.push('wasm');

module.exports = config;
