import { groupIntoOutings, moveClips, type Groupable } from '@surf/core/uploads';
import type { ClipProblem, TimeSource } from '@surf/core/clips';
import type { FootageVideo } from '@surf/core/footage';
import { create } from 'zustand';
import { newId } from '@/platform/new-id';
import { accountStore, onSignOut } from '@/platform/store';
import { discardFile, type LocalFile } from '../device/files';

export interface DraftClip extends Groupable {
  id: string;
  file: LocalFile;
  fingerprint: string;
  video: FootageVideo | null;
  timeSource: TimeSource;
  stackId: string | null;
  /** Set where the clip differs from its outing. */
  own: { priceJpy?: number; spotId?: string };
}

export interface DraftOuting {
  id: string;
  spotId: string | null;
  /** As typed. */
  price: string;
  /** The filmer has accepted a guessed time, or chosen to give an unknown one later. */
  timeAccepted: boolean;
  clips: DraftClip[];
}

interface Draft {
  reading: { done: number; total: number } | null;
  outings: DraftOuting[];
  refused: { name: string; problem: ClipProblem }[];
  /** Files that were chosen twice, or that the server already has. */
  repeats: number;
  /** Clips that the filmer took out. */
  removed: number;
}

const EMPTY: Draft = { reading: null, outings: [], refused: [], repeats: 0, removed: 0 };

/** The batch under review. It lasts while the app is open, whichever screen is shown. */
export const useDraft = create<Draft>(() => EMPTY);
export const clearDraft = (): void => useDraft.setState(EMPTY);
onSignOut(clearDraft);

export const useLastPrice = accountStore('last-price', { priceJpy: 1000 });

export const draftClips = (): DraftClip[] => useDraft.getState().outings.flatMap(({ clips }) => clips);

export function discardDraft(): void {
  for (const { file } of draftClips()) discardFile(file);
  clearDraft();
}

/** Clips with proven times join the outing that they belong to; a guess is confirmed on its own. */
export function addToDraft(added: DraftClip[]): void {
  let { outings } = useDraft.getState();
  for (const clips of groupIntoOutings(added)) {
    const joined = (outing: DraftOuting): DraftClip[][] => groupIntoOutings([...outing.clips, ...clips]);
    const home = outings.find((outing) => clips[0]?.trusted && joined(outing).length === 1);
    const spotId = clips.find((clip) => clip.spotId)?.spotId ?? null;
    const price = String(useLastPrice.getState().priceJpy);
    // Nothing can be said about a file that only the server can read, so its time is asked for afterwards.
    const timeAccepted = clips.every(({ video }) => !video);
    outings = home
      ? outings.map((each) =>
          each === home ? { ...home, spotId: home.spotId ?? spotId, clips: joined(home).flat() } : each,
        )
      : [...outings, { id: newId(), spotId, price, timeAccepted, clips }];
  }
  useDraft.setState({ outings });
}

export const changeOuting = (id: string, changes: Partial<DraftOuting>): void =>
  useDraft.setState(({ outings }) => ({
    outings: outings.map((outing) => (outing.id === id ? { ...outing, ...changes } : outing)),
  }));

export const changeClips = (ids: string[], change: (clip: DraftClip) => Partial<DraftClip>): void =>
  useDraft.setState(({ outings }) => ({
    outings: outings.map((outing) => ({
      ...outing,
      clips: outing.clips.map((clip) => (ids.includes(clip.id) ? { ...clip, ...change(clip) } : clip)),
    })),
  }));

export function removeClips(ids: string[]): void {
  for (const { id, file } of draftClips()) if (ids.includes(id)) discardFile(file);
  useDraft.setState(({ outings, removed }) => ({
    removed: removed + ids.length,
    outings: outings
      .map((outing) => ({ ...outing, clips: outing.clips.filter(({ id }) => !ids.includes(id)) }))
      .filter(({ clips }) => clips.length > 0),
  }));
}

export function correctClock(
  ids: string[],
  really: { clipId: string; wallClock: string },
  timeZone: string,
): void {
  const clips = draftClips()
    .filter(({ id }) => ids.includes(id))
    .map(({ id, stamp, video }) => ({ id, stamp, durationS: video?.durationS ?? 0 }));
  const stamps = moveClips(clips, really, timeZone);
  changeClips(ids, ({ id }) => ({ stamp: stamps.get(id) ?? null, timeSource: 'filmer', trusted: false }));
}
