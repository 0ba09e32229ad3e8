import type { Feature } from '../feature.ts';

export const outingsFeature: Feature = {};
