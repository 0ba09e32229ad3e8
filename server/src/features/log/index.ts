import type { Feature } from '../feature.ts';

export const logFeature: Feature = {};
