const NativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** The presets replace fetch with a stub, and the screens need a real one to reach the server. */
module.exports = class extends NativeEnvironment {
  constructor(...args) {
    super(...args);
    this.global.nodeFetch = fetch;
  }
};
