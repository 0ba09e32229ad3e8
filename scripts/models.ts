import { existsSync } from 'node:fs';
import path from 'node:path';
import { fetchModel, MODELS, modelsDirFrom } from '../server/src/services/models/index.ts';
import { root } from './run.ts';

const sharedModels = path.join(root, '../shared/models');

/** Points this process and its children at the models beside the checkout, unless another folder is named. */
export function useSharedModels(): void {
  if (!process.env.SURF_MODELS_DIR && existsSync(sharedModels)) process.env.SURF_MODELS_DIR = sharedModels;
}

/** Fetches what is missing. A failure is not told here: the server starts anyway, and says how to get the models. */
export async function ensureModels(): Promise<void> {
  useSharedModels();
  const dir = modelsDirFrom(process.env);
  if (dir === sharedModels) return;
  await Promise.allSettled(Object.values(MODELS).map((model) => fetchModel(dir, model, 60_000)));
}
