import { accountDeleted } from '../accounts/index.ts';
import { on, type Feature } from '../feature.ts';
import { retireFilmer } from './retire-filmer.ts';
import { routes } from './routes.ts';
import { sharingPart } from './sharing/index.ts';

export const outingsFeature: Feature = {
  routes: { outings: routes },
  parts: [sharingPart],
  listeners: [on(accountDeleted, retireFilmer)],
};
