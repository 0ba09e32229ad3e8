import type { Feature } from '../feature.ts';

export const operatorFeature: Feature = {};
