const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

const { extendEnvironment } = require('./extendEnvironment');

let canvasKitPromise;

module.exports = class extends extendEnvironment(ReactNativeEnvironment) {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await (canvasKitPromise ??= initializeCanvasKit());
  }
};
