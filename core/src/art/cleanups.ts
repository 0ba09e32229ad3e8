import { oc } from '@orpc/contract';
import { z } from 'zod';
import { id, isoTime, latitude, longitude } from '../common/index.ts';

export const CLEANUP_TRIES = 2;
/** How far from a spot a clean-up counts. */
export const CLEANUP_RADIUS_M = 2000;

/** `reason` is a stable code, and `message` says what to do, in the language of the request. */
export const verdictSchema = z.object({ accepted: z.boolean(), reason: z.string(), message: z.string() });
export type Verdict = z.infer<typeof verdictSchema>;

export const cleanupContract = {
  today: oc
    .route({ method: 'GET', path: '/cleanups/today', summary: 'When the next photo can count; null for now' })
    .output(z.object({ nextAt: isoTime.nullable() })),
  start: oc
    .route({
      method: 'POST',
      path: '/cleanups',
      summary:
        'A link to PUT a photo to, which replies with the verdict. The position is checked, not stored',
    })
    .input(z.object({ id, lat: latitude, lon: longitude }))
    .output(z.object({ uploadUrl: z.string() })),
};
