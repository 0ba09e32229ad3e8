import { z } from 'zod';

export const spotsSettings = {
  MAPBOX_TOKEN: z
    .string()
    .startsWith('pk.', { error: 'Every device receives it, so it must be a public token (pk.…)' })
    .optional(),
};
