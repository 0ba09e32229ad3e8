import type { Feature } from '../feature.ts';
import { routes } from './routes.ts';

export const logFeature: Feature = { routes: { log: routes } };
