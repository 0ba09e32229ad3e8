import { hash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

export interface Model {
  file: string;
  /** The makers' own release. */
  url: string;
  sha256: string;
  bytes: number;
}

/** Both are under Apache-2.0. */
export const MODELS = {
  detector: {
    file: 'yolox_nano.onnx',
    url: 'https://github.com/Megvii-BaseDetection/YOLOX/releases/download/0.1.1rc0/yolox_nano.onnx',
    sha256: 'c789161ed43c8269fcd4e67c67eeeb4e80c622da2eb296a20bc6007bd18a0b7d',
    bytes: 3_659_407,
  },
  embedder: {
    file: 'mobilenet_v1_1.0_224_quant_embedding_extractor.tflite',
    url: 'https://github.com/google-coral/test_data/raw/104342d2d3480b3e66203073dac24f4e2dbb4c41/mobilenet_v1_1.0_224_quant_embedding_extractor.tflite',
    sha256: 'f409ef4f73fcbb9667841965623c5c8524aac33d41b9bf5f3667161fb4a76319',
    bytes: 3_251_736,
  },
} satisfies Record<string, Model>;

export const HOW_TO_GET_MODELS = 'Run `npx surf models fetch`, or name their folder in SURF_MODELS_DIR.';

export class ModelsMissing extends Error {
  constructor(dir: string, model: Model) {
    super(`The vision model ${model.file} is missing from ${dir}, or damaged. ${HOW_TO_GET_MODELS}`);
  }
}

/** For `catch`, where the work can go on without the model. */
export function unlessMissing(error: unknown): undefined {
  if (!(error instanceof ModelsMissing)) throw error;
}

export const hasModel = (dir: string, model: Model): boolean => existsSync(path.join(dir, model.file));

const isWhole = (bytes: Buffer, model: Model): boolean => hash('sha256', bytes) === model.sha256;

/** Throws `ModelsMissing` unless the file is the pinned one. */
export async function readModel(dir: string, model: Model): Promise<Buffer> {
  const bytes = hasModel(dir, model) ? await readFile(path.join(dir, model.file)) : null;
  if (!bytes || !isWhole(bytes, model)) throw new ModelsMissing(dir, model);
  return bytes;
}

async function download(model: Model, signal: AbortSignal): Promise<Buffer> {
  const reply = await fetch(model.url, { signal });
  if (!reply.ok || !reply.body) throw new Error(`the server answered ${reply.status}`);
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of reply.body as AsyncIterable<Uint8Array>) {
    size += chunk.length;
    if (size > model.bytes) break;
    chunks.push(chunk);
  }
  const bytes = Buffer.concat(chunks);
  if (!isWhole(bytes, model)) throw new Error('its hash is not the pinned one');
  return bytes;
}

/** Downloads the model unless it is there and whole. A file gets its name only once it is checked and complete. */
export async function fetchModel(
  dir: string,
  model: Model,
  timeLimitMs = 300_000,
): Promise<'present' | 'fetched'> {
  if (await readModel(dir, model).catch(() => null)) return 'present';
  const bytes = await download(model, AbortSignal.timeout(timeLimitMs)).catch((error: Error) => {
    const reason = error.cause instanceof Error ? error.cause.message : error.message;
    throw new Error(`Could not fetch ${model.url}: ${reason}`, { cause: error });
  });
  await mkdir(dir, { recursive: true });
  const partial = path.join(dir, `.${randomUUID()}.partial`);
  try {
    await writeFile(partial, bytes, { flush: true });
    await rename(partial, path.join(dir, model.file));
  } finally {
    await rm(partial, { force: true });
  }
  return 'fetched';
}
