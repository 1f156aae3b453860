const { TestEnvironment } = require('jest-environment-node');

const initCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const onnxRuntime = require('onnxruntime-node');

let canvasKitPromise;

/**
 * Loads the native and WebAssembly runtimes outside Jest's sandbox, once per worker. They check
 * typed arrays with `instanceof`, so the sandbox has to use the same constructors.
 */
module.exports = class SharedRuntimeEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    Object.assign(this.global, { ArrayBuffer, Float32Array, Uint8Array, Uint8ClampedArray });
    this.global.sharedRuntimes = {
      onnxRuntime,
      loadCanvasKit: () => (canvasKitPromise ??= initCanvasKit()),
    };
  }
};
