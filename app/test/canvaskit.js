const { readFileSync } = require('node:fs');
const { JsiSkApi } = require('@shopify/react-native-skia/lib/commonjs/skia/web');

/** Skia's WebAssembly build behind the phone's API, so that tests draw real pixels. */
exports.loadSkia = async () => {
  const wasm = readFileSync(require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'));
  const instantiateWasm = (imports, done) =>
    void WebAssembly.instantiate(wasm, imports).then(({ instance }) => done(instance));
  // Expo's TextDecoder has no UTF-16, which CanvasKit asks for as it loads.
  const { TextDecoder } = globalThis;
  globalThis.TextDecoder = require('node:util').TextDecoder;
  const CanvasKit = await require('canvaskit-wasm/bin/full/canvaskit')({ instantiateWasm });
  globalThis.TextDecoder = TextDecoder;
  return JsiSkApi(CanvasKit);
};
