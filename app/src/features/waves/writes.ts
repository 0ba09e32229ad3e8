import type { Track, Wave } from '@surf/core/waves';
import { currentLocale } from '@/platform/i18n';
import { queueWrite, useWaiting } from '@/platform/outbox';
import { CHANGED_BY_WAVES } from './send-track';
import { strings } from './strings';

const refresh = [...CHANGED_BY_WAVES];

export function strikeWave(id: string, struckOut: boolean): void {
  const t = strings[currentLocale()];
  queueWrite('waves.strike', { id, struckOut }, { label: struckOut ? t.strike : t.restore, refresh });
}

export const removeTrack = (id: string): void =>
  queueWrite('waves.removeTrack', { id }, { label: strings[currentLocale()].deleteTrack, refresh });

/** A session's tracks and waves as they will be once the outbox has been sent. */
export function useUnsentApplied<W extends Wave>(saved: { tracks: Track[]; waves: W[] }): typeof saved {
  const struck = new Map(useWaiting('waves.strike').map(({ id, struckOut }) => [id, struckOut]));
  const removed = useWaiting('waves.removeTrack').map(({ id }) => id);
  const tracks = saved.tracks.filter(({ id }) => !removed.includes(id));
  const waves = saved.waves
    .filter((wave) => tracks.some(({ startAt, endAt }) => wave.startAt >= startAt && wave.startAt <= endAt))
    .map((wave) => ({ ...wave, struckOut: struck.get(wave.id) ?? wave.struckOut }));
  return { tracks, waves };
}
