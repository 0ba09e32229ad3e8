import type { Position } from '@surf/core/common';
import { MAX_TRACK_BYTES, toGpx, trackProblems, type ImportedTrack } from '@surf/core/waves';
import { api, queries } from '@/platform/api';
import { errorMessage, UserError } from '@/platform/errors';
import { currentLocale } from '@/platform/i18n';
import { newId } from '@/platform/new-id';
import { queryClient } from '@/platform/query-client';
import { health } from './health';
import { strings } from './strings';
import type { TrackFile } from './track-files';

/** `missingSpot` is where the surf was, when no spot is known there. */
export type Outcome = { imported: ImportedTrack } | { problem: string; missingSpot?: Position };

/** Tracks and waves show in the log, and they reorder the matches. */
export const CHANGED_BY_WAVES = ['sessions', 'matches'] as const;

async function send(read: () => Promise<string | Uint8Array<ArrayBuffer>>): Promise<Outcome> {
  try {
    const body = await read();
    const { uploadUrl } = await api.waves.startImport({ id: newId() });
    const response = await fetch(uploadUrl, {
      method: 'PUT',
      body,
      headers: { 'content-type': 'application/octet-stream', 'accept-language': currentLocale() },
    });
    if (!response.ok) {
      const { code, message, lat, lon } = (await response.json()) as Position & {
        code: string;
        message: string;
      };
      return { problem: message, missingSpot: code === 'no_spot_nearby' ? { lat, lon } : undefined };
    }
    for (const feature of CHANGED_BY_WAVES)
      void queryClient.invalidateQueries({ queryKey: queries[feature].key() });
    return { imported: (await response.json()) as ImportedTrack };
  } catch (error) {
    return { problem: errorMessage(error) };
  }
}

export const sendFile = (file: TrackFile): Promise<Outcome> =>
  send(async () => {
    if (file.size > MAX_TRACK_BYTES) throw new UserError(trackProblems.track_too_large[currentLocale()]);
    return file.bytes().catch(() => Promise.reject(new UserError(strings[currentLocale()].unreadable)));
  });

/** Only times and positions leave the phone. */
export const sendWorkout = (workoutId: string): Promise<Outcome> =>
  send(async () => {
    const t = strings[currentLocale()];
    const route = await health?.routeOf(workoutId).catch(() => Promise.reject(new UserError(t.unreadable)));
    if (!route) throw new UserError(t.routeNotShared);
    if (route.length === 0) throw new UserError(t.noRoute);
    return toGpx(route);
  });
