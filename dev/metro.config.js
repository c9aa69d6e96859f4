const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const rootConfig = require('../metro.config');
const { plugins, version } = require('./app.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
config.transformer.getTransformOptions = rootConfig.transformer.getTransformOptions;
// A web build inlines the app config, which Metro's cache key also omits.
config.cacheVersion = rootConfig.cacheVersion + JSON.stringify({ plugins, version });

module.exports = config;
