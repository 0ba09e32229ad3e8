import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { compileFunction } from 'node:vm';
import { loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core';

const require = createRequire(import.meta.url);

/** Runs a model that takes one picture, and gives each of its outputs. */
export type RunModel = (
  input: Float32Array<ArrayBuffer> | Uint8Array<ArrayBuffer>,
) => Promise<Float32Array[]>;

let runtime: Promise<unknown> | undefined;

/** LiteRT is made for browsers, so the thread is given the globals of a web worker that has no GPU. */
function startRuntime(): Promise<unknown> {
  const quiet = (): void => undefined;
  const importScripts = (script: string): void => {
    const source = `${readFileSync(script, 'utf8')}\nreturn ModuleFactory;`;
    const load = compileFunction(source, ['require', '__dirname']) as (...scope: unknown[]) => unknown;
    const factory = load(require, path.dirname(script)) as (options: object) => unknown;
    Object.assign(globalThis, { ModuleFactory: () => factory({ print: quiet, printErr: quiet }) });
  };
  Object.assign(globalThis, { self: globalThis, importScripts });
  const noDevice = { limits: {}, features: new Set(), requestDevice: () => null };
  Object.assign(navigator, { gpu: { requestAdapter: () => noDevice } });
  return loadLiteRt(path.join(path.dirname(require.resolve('@litertjs/core/package.json')), 'wasm'));
}

/** Loads a TensorFlow Lite model. It blocks its thread and changes its globals, so call it in a thread of its own. */
export async function loadTflite(file: Uint8Array, side: number): Promise<RunModel> {
  await (runtime ??= startRuntime());
  const model = await loadAndCompile(file, { accelerator: 'wasm' });
  return async (input) => {
    const picture = new Tensor(input, [1, side, side, 3]);
    const outputs = await model.run([picture]);
    const values = outputs.map((output) => new Float32Array(output.toTypedArray()));
    for (const tensor of [picture, ...outputs]) tensor.delete();
    return values;
  };
}
