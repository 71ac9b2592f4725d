const { APP_SETTING_NAMES } = require('./scripts/appSettingNames');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', { alias: { '@': './src' } }],
    ['transform-inline-environment-variables', { include: APP_SETTING_NAMES }],
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  // Leaves the Paper modules that the app does not import out of the release bundles.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
