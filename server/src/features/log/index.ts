import type { Feature } from '../feature.ts';
import { routes } from './routes.ts';
import { keptWinds } from './tables.ts';
import { keepWinds } from './winds.ts';

export const logFeature: Feature = {
  routes: { log: routes },
  listeners: [keepWinds],
  data: [{ table: keptWinds, onDelete: { keep: 'Names nobody' } }],
};
