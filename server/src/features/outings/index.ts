import { accountDeleted } from '../accounts/index.ts';
import { on, type Feature } from '../feature.ts';
import { retireFilmer } from './retire-filmer.ts';
import { routes } from './routes.ts';

export const outingsFeature: Feature = { routes, listeners: [on(accountDeleted, retireFilmer)] };
