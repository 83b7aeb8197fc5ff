const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
// Expo watches only the workspaces, and the app's source is in the repository root.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
