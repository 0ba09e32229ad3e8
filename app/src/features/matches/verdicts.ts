import { DAY_MS } from '@surf/core/common';
import type { Offer, Verdict } from '@surf/core/matches';
import { useMemo } from 'react';
import { currentLocale } from '@/platform/i18n';
import { queueWrite, useOutbox, useWaiting, type InputOf } from '@/platform/outbox';
import { accountStore } from '@/platform/store';
import { strings } from './strings';

const MARKS_KEPT_MS = 7 * DAY_MS;

type Marks = Record<string, { verdict: Verdict | null; at: number }>;

/** Verdicts given on this device. Each overrules the pages fetched before it, so sorting fetches nothing. */
const useMarks = accountStore<{ marks: Marks }>('verdicts', { marks: {} });

function mark(clipIds: string[], verdictOf: (id: string) => Verdict | null): void {
  const at = Date.now();
  const recent = Object.entries(useMarks.getState().marks).filter(([, kept]) => kept.at > at - MARKS_KEPT_MS);
  const given = clipIds.map((id) => [id, { verdict: verdictOf(id), at }] as const);
  useMarks.setState({ marks: Object.fromEntries([...recent, ...given]) });
}

// A verdict may wait long, so it dates from when it left the outbox: a page fetched before that lacks it.
useOutbox.subscribe(({ waiting }, before) => {
  const [first] = before.waiting;
  if (first?.route !== 'matches.judge' || waiting.includes(first)) return;
  const { marks } = useMarks.getState();
  const { clipIds } = first.input as InputOf<'matches.judge'>;
  mark(
    clipIds.filter((id) => marks[id]),
    (id) => marks[id]?.verdict ?? null,
  );
});

/** Works offline, and for a visitor with no account, whose verdicts wait in the outbox until they sign in. */
export function judge(clips: Pick<Offer, 'id'>[], verdict: Verdict | null): void {
  const input = { clipIds: clips.map((clip) => clip.id), verdict };
  mark(input.clipIds, () => verdict);
  queueWrite('matches.judge', input, { label: strings[currentLocale()].verdictLabel, refresh: [] });
}

/** Gives a clip from a page that was asked for at `askedAt` any verdict that the page cannot know of. */
export function useLatestVerdict(): <Clip extends Offer>(clip: Clip, askedAt: number) => Clip {
  const { marks } = useMarks();
  const waiting = useWaiting('matches.judge');
  return useMemo(() => {
    const unsent = new Map(waiting.flatMap(({ clipIds, verdict }) => clipIds.map((id) => [id, verdict])));
    return (clip, askedAt) => {
      const given = marks[clip.id];
      if (unsent.has(clip.id)) return { ...clip, verdict: unsent.get(clip.id) ?? null };
      return given && given.at >= askedAt ? { ...clip, verdict: given.verdict } : clip;
    };
  }, [marks, waiting]);
}
