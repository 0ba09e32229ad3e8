import type { Router } from '@koa/router';
import type { ServiceTools } from '../tools.ts';

export const forecastSettings = {};

export interface ForecastSource {
  mount?(router: Router): void;
}

export const chooseForecastSource = (_settings: object, _tools: ServiceTools): ForecastSource => ({});
