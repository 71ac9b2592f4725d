const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { APP_SETTING_NAMES } = require('./scripts/appSettingNames');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Transformed modules contain the inlined settings, so a changed value must invalidate the cache.
  cacheVersion: APP_SETTING_NAMES.map((name) => process.env[name]).join(),
});
