import type { Feature } from '../feature.ts';
import { routes } from './routes.ts';

export { clipMatchesSession } from './rule.ts';

export const matchesFeature: Feature = { routes };
