const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const appConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;
// Compressing takes a quarter of the build's time, and saves little over mangling.
config.transformer.minifierConfig = { ...config.transformer.minifierConfig, compress: false };
// Without this Metro bundles src/ but misses edits to it.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
