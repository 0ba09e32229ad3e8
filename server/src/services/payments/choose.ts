import type { ServiceTools } from '../tools.ts';
import type { Payments } from './payments.ts';
import { standInPayments } from './stand-in.ts';

export const paymentsSettings = {};

export const choosePayments = (_settings: object, tools: ServiceTools): Payments => standInPayments(tools);
