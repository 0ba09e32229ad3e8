import type { Feature } from '../feature.ts';

export const goodsFeature: Feature = {};
