const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Metro would otherwise ignore edits in ../src.
config.watchFolders = [path.resolve(__dirname, '..')];
// The web bundle inlines the app config, which is not part of Metro's cache key.
config.cacheVersion += process.env.API_PORT ?? '';

module.exports = config;
