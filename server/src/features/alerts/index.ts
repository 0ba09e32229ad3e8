import { on, type Feature } from '../feature.ts';
import { forecastsUpdated } from '../forecasts/index.ts';
import { announceClip, announceToSession, clipListeners } from './new-clips.ts';
import { routes } from './routes.ts';
import { announcedBatches, spotAlerts } from './tables.ts';
import { sendWindAlerts } from './wind-alerts.ts';

const { spotId, minWindKt, maxWindKt, windFrom, enabled } = spotAlerts;

export const alertsFeature: Feature = {
  routes,
  jobs: [announceClip, announceToSession, sendWindAlerts],
  listeners: [...clipListeners, on(forecastsUpdated, (ctx, tx) => ctx.queue.send(tx, sendWindAlerts, {}))],
  data: [
    {
      table: spotAlerts,
      owner: spotAlerts.userId,
      onDelete: 'delete',
      exported: { spotId, minWindKt, maxWindKt, windFrom, enabled },
    },
    { table: announcedBatches, owner: announcedBatches.userId, onDelete: 'delete' },
  ],
};
