const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const { cacheVersion } = require('../metro.config');
const { plugins, version } = require('./app.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
// A web build inlines the app config, which Metro's cache key also omits.
config.cacheVersion = cacheVersion + JSON.stringify({ plugins, version });

module.exports = config;
