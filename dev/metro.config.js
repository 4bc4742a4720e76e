const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const appConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;
// Without this Metro bundles src/ but misses edits to it.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
