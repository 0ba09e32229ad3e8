import { isProven } from '@surf/core/clips';
import type { OutingClip } from '@surf/core/outings';
import { StyleSheet } from 'react-native';
import { useSpots } from '@/features/spots';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { useIsOnline } from '@/platform/query-client';
import { SignedImage } from '@/ui/signed-image';
import type { EditableClip } from './editor/editable-clip';
import { strings } from './strings';

const tones = {
  uploading: 'muted',
  processing: 'muted',
  held: 'warning',
  watchable: 'sea',
  published: 'good',
  withdrawn: 'muted',
  removed: 'danger',
  takenDown: 'danger',
  saving: 'muted',
  queued: 'warning',
} as const;

function stateOf({ state, hold, original, problem }: OutingClip): keyof typeof tones {
  if (hold) return 'held';
  if (problem === 'taken_down') return 'takenDown';
  return state === 'published' && original !== 'verified' ? 'watchable' : state;
}

/** An unknown clip's `recordedStart` is a placeholder, so the file's own word is shown, if it has one. */
const stampOf = ({ timeSource, recordedStart, fileTime }: OutingClip): string | null =>
  timeSource === 'unknown' ? (fileTime?.recordedStart ?? fileTime?.wallClock ?? null) : recordedStart;

export function useEditableClips(clips: OutingClip[], unsavedIds: Set<string>): EditableClip[] {
  const t = useStrings(strings);
  const format = useFormat();
  const unsaved = useIsOnline() ? 'saving' : 'queued';
  const zones = new Map(useSpots().data?.map(({ id, timeZone }) => [id, timeZone]));
  return clips.map((clip) => {
    const state = unsavedIds.has(clip.id) ? unsaved : stateOf(clip);
    const reach =
      clip.sales > 0 ? t.sold(clip.sales) : clip.surfers !== null && t.surfersMatched(clip.surfers);
    return {
      ...clip,
      stamp: stampOf(clip),
      proven: isProven(clip),
      placeholder: clip.timeSource === 'unknown',
      timeZone: zones.get(clip.spotId) ?? 'UTC',
      picture: clip.thumbUrl && <SignedImage url={clip.thumbUrl} style={StyleSheet.absoluteFill} />,
      badge: { label: t.states[state], tone: tones[state] },
      faded: clip.state === 'withdrawn',
      caption: clip.thumbUrl ? [format.yen(clip.priceJpy), reach].filter(Boolean).join(' · ') : clip.fileName,
    };
  });
}
