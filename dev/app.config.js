const path = require('node:path');

const { getConfig } = require('expo/config');

const { exp: rootConfig } = getConfig(path.resolve(__dirname, '..'), {
  isPublicConfig: true,
  skipPlugins: true,
});

// Asset paths are relative to the project, and config plugins only affect native builds.
module.exports = {
  ...rootConfig,
  icon: `../${rootConfig.icon}`,
  android: { package: rootConfig.android.package },
  web: { ...rootConfig.web, favicon: `../${rootConfig.web.favicon}` },
  plugins: ['expo-router'],
};
