import type { Feature } from '../feature.ts';

export const earningsFeature: Feature = {};
