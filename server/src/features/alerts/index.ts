import { on, type Feature } from '../feature.ts';
import { forecastsUpdated } from '../forecasts/index.ts';
import { routes } from './routes.ts';
import { spotAlerts } from './tables.ts';
import { sendWindAlerts } from './wind-alerts.ts';

const { spotId, minWindKt, maxWindKt, windFrom, enabled } = spotAlerts;

export const alertsFeature: Feature = {
  routes: { alerts: routes },
  jobs: [sendWindAlerts],
  listeners: [on(forecastsUpdated, (ctx, tx) => ctx.queue.send(tx, sendWindAlerts, {}))],
  data: [
    {
      table: spotAlerts,
      owner: spotAlerts.userId,
      onDelete: 'delete',
      exported: { spotId, minWindKt, maxWindKt, windFrom, enabled },
    },
  ],
};
