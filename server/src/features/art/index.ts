import type { Feature } from '../feature.ts';

export const artFeature: Feature = {};
