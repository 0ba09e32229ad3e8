import type { Feature } from '../feature.ts';

export const cleanupFeature: Feature = {};
