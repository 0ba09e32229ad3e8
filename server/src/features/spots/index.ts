import type { Feature } from '../feature.ts';
import { spotCommands } from './commands.ts';
import { routes } from './routes.ts';
import { loadStarterSpots } from './starter-list.ts';
import { suggestionsCommand } from './suggestions.ts';
import { spots, spotSuggestions } from './tables.ts';

export { nearestSpots } from './nearest.ts';
export * from './spots.ts';
export { spots, type SpotRow } from './tables.ts';

const { spotId, name, lat, lon, note, createdAt } = spotSuggestions;

export const spotsFeature: Feature = {
  routes: { spots: routes },
  prepare: loadStarterSpots,
  commands: [...spotCommands, suggestionsCommand],
  data: [
    { table: spots, onDelete: { keep: 'Names nobody' } },
    {
      table: spotSuggestions,
      owner: spotSuggestions.userId,
      onDelete: 'delete',
      exported: { spotId, name, lat, lon, note, createdAt },
    },
  ],
};
