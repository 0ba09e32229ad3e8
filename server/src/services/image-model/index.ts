import type { Router } from '@koa/router';
import type { ServiceTools } from '../tools.ts';

export const imageModelSettings = {};

export interface ImageModel {
  mount?(router: Router): void;
}

export const chooseImageModel = (_settings: object, _tools: ServiceTools): ImageModel => ({});
