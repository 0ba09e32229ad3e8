import type { Feature } from '../feature.ts';

export const forecastsFeature: Feature = {};
