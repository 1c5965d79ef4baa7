const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const production = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = production.transformer.getTransformOptions;
// Without this, Metro serves stale code from outside dev/ and says nothing.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
