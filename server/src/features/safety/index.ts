import type { Feature } from '../feature.ts';

export const safetyFeature: Feature = {};
