const path = require('node:path');

const { getConfig } = require('expo/config');

const { exp: appConfig } = getConfig(path.resolve(__dirname, '..'), { skipPlugins: true });

// Native builds use the root project, so this one needs only the fields read at run time.
module.exports = {
  name: appConfig.name,
  slug: appConfig.slug,
  version: appConfig.version,
  scheme: appConfig.scheme,
  orientation: appConfig.orientation,
  userInterfaceStyle: appConfig.userInterfaceStyle,
  experiments: appConfig.experiments,
  plugins: [['expo-router', { sitemap: false }]],
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: path.resolve(__dirname, '../assets/brand/favicon.png') },
};
