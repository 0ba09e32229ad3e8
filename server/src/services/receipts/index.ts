import type { Router } from '@koa/router';
import type { ServiceTools } from '../tools.ts';

export const receiptsSettings = {};

export interface Receipts {
  mount?(router: Router): void;
}

export const chooseReceipts = (_settings: object, _tools: ServiceTools): Receipts => ({});
