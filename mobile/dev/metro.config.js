const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Metro would otherwise ignore edits in ../src.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
