const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { require: requireTypeScript } = require('tsx/cjs/api');
const { resolve } = require('node:path');

const nodeModules = new Map();

/** Adds `requireInNode`, because the Admin SDK and Playwright cannot load as React Native modules. */
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.requireInNode = (path) => {
      if (!nodeModules.has(path))
        nodeModules.set(path, requireTypeScript(resolve(path), resolve('package.json')));
      return nodeModules.get(path);
    };
  }
};
