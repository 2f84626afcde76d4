const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// This directory is the project root, so Metro must be told about the app's source and packages.
config.watchFolders = [path.join(__dirname, '..'), path.join(__dirname, '../../node_modules')];

module.exports = config;
