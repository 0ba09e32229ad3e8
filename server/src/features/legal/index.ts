import type { Feature } from '../feature.ts';

export const legalFeature: Feature = {};
