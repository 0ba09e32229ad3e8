import type { Feature } from '../feature.ts';
import { routes } from './routes.ts';
import { loadStarterSpots } from './starter-list.ts';
import { spots } from './tables.ts';

export * from './spots.ts';
export * from './tables.ts';

export const spotsFeature: Feature = {
  routes,
  prepare: loadStarterSpots,
  data: [{ table: spots, onDelete: { keep: 'Names nobody' } }],
};
