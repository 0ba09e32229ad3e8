import type { ImageModel } from './image-model.ts';
import { checkLitter } from './litter/check.ts';
import { stylize } from './stylize.ts';

export * from './image-model.ts';
export { PHOTO_LIMITS } from './litter/check.ts';

export const imageModelSettings = {};

/** Filters and rules, with no neural network. */
export const builtInModel: ImageModel = { stylize, checkLitter };

export const chooseImageModel = (_settings: object, _tools: object): ImageModel => builtInModel;
