import { moveClips } from '@surf/core/batch';
import { fromWallClock } from '@surf/core/common';
import type { OutingClip } from '@surf/core/outings';
import { StyleSheet } from 'react-native';
import { useSpots } from '@/features/spots';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { SignedImage } from '@/ui/signed-image';
import type { EditableClip } from './editor/editable-clip';
import type { Edit } from './queries';
import { strings } from './strings';

const tones = {
  uploading: 'muted',
  processing: 'muted',
  held: 'warning',
  watchable: 'sea',
  published: 'good',
  withdrawn: 'muted',
  removed: 'danger',
} as const;

function stateOf({ state, hold, original }: OutingClip): keyof typeof tones {
  if (hold) return 'held';
  return state === 'published' && original !== 'verified' ? 'watchable' : state;
}

/** An unknown clip's `recordedStart` is a placeholder, so the file's own word is shown, if it has one. */
const stampOf = ({ timeSource, recordedStart, fileTime }: OutingClip): string | null =>
  timeSource === 'unknown' ? (fileTime?.recordedStart ?? fileTime?.wallClock ?? null) : recordedStart;

export function useEditableClips(clips: OutingClip[]): EditableClip[] {
  const t = useStrings(strings);
  const format = useFormat();
  const zones = new Map(useSpots().data?.map(({ id, timeZone }) => [id, timeZone]));
  return clips.map((clip) => {
    const state = stateOf(clip);
    const reach =
      clip.sales > 0 ? t.sold(clip.sales) : clip.surfers !== null && t.surfersMatched(clip.surfers);
    return {
      ...clip,
      stamp: stampOf(clip),
      timeZone: zones.get(clip.spotId) ?? 'UTC',
      picture: clip.thumbUrl && <SignedImage url={clip.thumbUrl} style={StyleSheet.absoluteFill} />,
      badge: { label: t.states[state], tone: tones[state] },
      caption: clip.thumbUrl ? [format.yen(clip.priceJpy), reach].filter(Boolean).join(' · ') : clip.fileName,
    };
  });
}

/** The requests for a clock correction. Placeholders have no spacing to keep, so their clips are moved one by one. */
export function moveEdits(
  moved: EditableClip[],
  really: { clipId: string; wallClock: string },
  clips: OutingClip[],
): Edit[] {
  const timeZone = moved.find(({ id }) => id === really.clipId)?.timeZone ?? 'UTC';
  const ids = moved.map(({ id }) => id);
  const move = (some: string[], clipId: string, wallClock: string): Edit => ({
    ids: some,
    time: { kind: 'move', clipId, recordedStart: fromWallClock(wallClock, timeZone).toISOString() },
  });
  return clips.some(({ id, timeSource }) => timeSource === 'unknown' && ids.includes(id))
    ? [...moveClips(moved, really, timeZone)].map(([id, wallClock]) => move([id], id, wallClock))
    : [move(ids, really.clipId, really.wallClock)];
}
