import type { Feature } from '../feature.ts';

export const studioFeature: Feature = {};
