import path from 'node:path';
import { z } from 'zod';
import { defaultModelsDir } from '../../platform/paths.ts';

export const modelsSettings = {
  SURF_MODELS_DIR: z
    .string()
    .default(defaultModelsDir)
    .transform((dir) => path.resolve(dir)),
};

/** For commands that need no other setting. An empty variable counts as unset. */
export const modelsDirFrom = (env: NodeJS.ProcessEnv): string =>
  modelsSettings.SURF_MODELS_DIR.parse(env.SURF_MODELS_DIR || undefined);
