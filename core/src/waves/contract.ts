import { oc } from '@orpc/contract';
import { z } from 'zod';
import { byId, done, id, isoTime } from '../common/index.ts';

/** Seconds after the track's start, latitude and longitude. */
const pathPoint = z.tuple([z.number(), z.number(), z.number()]);
export type PathPoint = z.infer<typeof pathPoint>;

export const waveSchema = z.object({
  id,
  /** The take-off. */
  startAt: isoTime,
  endAt: isoTime,
  distanceM: z.number(),
  topSpeedKmh: z.number(),
  /** The surfer says that it was no wave, so it counts for nothing. */
  struckOut: z.boolean(),
});
export type Wave = z.infer<typeof waveSchema>;

export const trackSchema = z.object({
  id,
  startAt: isoTime,
  endAt: isoTime,
  /** Clockwise from north. Null where the track does not show it. */
  shoreDeg: z.number().nullable(),
  path: z.array(pathPoint),
});
export type Track = z.infer<typeof trackSchema>;

/** The reply to a PUT of the file. */
export interface ImportedTrack {
  sessionId: string;
  waves: Wave[];
}

/** Of the waves that are not struck out. */
export const waveTotalsSchema = z.object({ count: z.int(), longestM: z.number(), topSpeedKmh: z.number() });
export type WaveTotals = z.infer<typeof waveTotalsSchema>;

export const wavesContract = {
  startImport: oc
    .route({
      method: 'POST',
      path: '/tracks',
      summary: 'Import a watch track',
      description:
        'PUT a FIT, GPX or TCX file, plain, zipped or gzipped, to the link. That replies {sessionId, waves}.',
    })
    .input(byId)
    .output(z.object({ uploadUrl: z.string() })),
  removeTrack: oc
    .route({
      method: 'DELETE',
      path: '/tracks/{id}',
      summary: 'Delete a track and its waves. The session stays',
    })
    .input(byId)
    .output(done),
  strike: oc
    .route({ method: 'PATCH', path: '/waves/{id}', summary: 'Strike out a false wave, or bring it back' })
    .input(z.object({ id, struckOut: z.boolean() }))
    .output(waveSchema),
};
