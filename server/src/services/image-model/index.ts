import type { ImageModel } from './image-model.ts';
import { checkLitter } from './litter/check.ts';
import { stylize } from './stylize.ts';

export type { RiderHint } from '../poses/index.ts';
export * from './image-model.ts';
export { PHOTO_LIMITS } from './litter/check.ts';

/** Works without the files in `modelsDir`, though it then needs to be told where the rider is. */
export const builtInModel = (modelsDir: string): ImageModel => ({
  stylize: (frame, style, lettering, options) => stylize(frame, { style, lettering, modelsDir }, options),
  checkLitter: (photo) => checkLitter(photo, modelsDir),
});
