const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

/** React Native's Jest environment with CanvasKit, so Skia draws real pixels. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await initCanvasKit();
    // CanvasKit runs outside the sandbox, and checks colours with `instanceof`.
    this.global.Float32Array = Float32Array;
  }
};
