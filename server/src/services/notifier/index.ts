import type { Router } from '@koa/router';
import type { ServiceTools } from '../tools.ts';

export const notifierSettings = {};

export interface Notifier {
  mount?(router: Router): void;
}

export const chooseNotifier = (_settings: object, _tools: ServiceTools): Notifier => ({});
