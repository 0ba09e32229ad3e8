import {
  assignCameras,
  instantOf,
  moveClips,
  outingsOnCard,
  type CardClip,
  type CardFile,
  type Place,
} from '@surf/core/uploads';
import type { TimeSource } from '@surf/core/clips';
import type { Camera, FootageVideo } from '@surf/core/footage';
import { correctedWith, type OnCamera } from '@surf/core/outings';
import { newId } from '@/platform/new-id';
import { accountStore } from '@/platform/store';
import { discardFile, type LocalFile } from '../device/files';
import { joinLeft, leftAs, type LeftGroup, type Why } from '../left-out/left-out';

export interface DraftClip extends CardClip {
  id: string;
  file: LocalFile;
  fingerprint: string;
  video: FootageVideo | null;
  camera: Camera | null;
  /** One camera's clock on one memory card. */
  cameraId: string;
  /** The file proves its time, or this device recorded it. */
  proven: boolean;
  timeSource: TimeSource;
  /** The filmer has accepted a guessed time, or chosen to give an unknown one later. */
  timeAccepted: boolean;
  stackId: string | null;
  /** Set where the filmer changed this clip alone. */
  own: { priceJpy?: number; spot?: Place };
}
export type NewDraftClip = Omit<DraftClip, 'cameraId' | 'timeAccepted'>;

export interface DraftOuting {
  id: string;
  spot: Place | null;
  /** As typed. */
  price: string;
  clips: DraftClip[];
}

interface Draft {
  outings: DraftOuting[];
  /** What was chosen along with the clips, and what the filmer took out. */
  left: LeftGroup[];
}

const EMPTY: Draft = { outings: [], left: [] };

/** The batch under review, with its spots, times and prices. It outlasts a reload. */
export const useDraft = accountStore<Draft>('draft', EMPTY);
export const clearDraft = (): void => useDraft.setState(EMPTY);

export const useLastPrice = accountStore('last-price', { priceJpy: 1000 });

export const draftClips = (): DraftClip[] => useDraft.getState().outings.flatMap(({ clips }) => clips);

export function discardDraft(): void {
  for (const { file } of draftClips()) discardFile(file);
  clearDraft();
}

export const deviceZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;

export const onCamera = (clip: DraftClip): DraftClip & OnCamera => ({ ...clip, placeholder: !clip.stamp });

/** Sorts the clips into outings afresh. Each carries on from the one that gives it the most clips. */
function regroup(clips: DraftClip[]): void {
  const before = useDraft.getState().outings;
  const taken = new Set<string>();
  const outings = outingsOnCard(clips, deviceZone).map((group): DraftOuting => {
    const ids = new Set(group.clips.map(({ id }) => id));
    const [from] = before
      .map((outing) => ({ ...outing, shared: outing.clips.filter(({ id }) => ids.has(id)).length }))
      .filter(({ shared }) => shared > 0)
      .sort((a, b) => b.shared - a.shared);
    const id = from && !taken.has(from.id) ? from.id : newId();
    taken.add(id);
    return { ...group, id, price: from?.price ?? String(useLastPrice.getState().priceJpy) };
  });
  useDraft.setState({ outings });
}

const asCardFile = ({ camera, file, fileName, stamp, video }: NewDraftClip): CardFile => ({
  model: camera?.key,
  path: file.path ?? fileName,
  startMs: stamp ? instantOf(stamp, deviceZone).getTime() : null,
  durationS: video?.durationS ?? 0,
});

/** Files chosen later share a clock with their camera's earlier ones only while that has not been corrected. */
export function addToDraft(added: NewDraftClip[]): void {
  const present = draftClips();
  const corrected = new Set(
    present.flatMap((clip) => (!clip.proven && clip.timeSource === 'filmer' ? clip.cameraId : [])),
  );
  const known = present.filter(({ cameraId }) => !corrected.has(cameraId));
  const files = added.map((clip) => ({ ...asCardFile(clip), clip }));
  const cameraIds = assignCameras(
    known.map((clip) => ({ ...asCardFile(clip), cameraId: clip.cameraId })),
    files,
    newId,
  );
  const clips = [...cameraIds].map(([{ clip }, cameraId]) => ({
    ...clip,
    cameraId,
    // The server may yet find a time in a file that only it can read, so that is asked for afterwards.
    timeAccepted: !clip.video && !clip.stamp,
  }));
  regroup([...present, ...clips]);
}

export function changeClips(ids: string[], change: (clip: DraftClip) => Partial<DraftClip>): void {
  const chosen = new Set(ids);
  regroup(draftClips().map((clip) => (chosen.has(clip.id) ? { ...clip, ...change(clip) } : clip)));
}

/** Gives clips their files back, by fingerprint. */
export const restoreFiles = (files: Map<string, LocalFile>): void =>
  useDraft.setState(({ outings }) => ({
    outings: outings.map((outing) => ({
      ...outing,
      clips: outing.clips.map((clip) => ({ ...clip, file: files.get(clip.fingerprint) ?? clip.file })),
    })),
  }));

export const setPrice = (id: string, price: string): void =>
  useDraft.setState(({ outings }) => ({
    outings: outings.map((outing) => (outing.id === id ? { ...outing, price } : outing)),
  }));

export const placeOf = ({ id, timeZone }: Place): Place => ({ id, timeZone });

export const setSpot = ({ clips }: DraftOuting, spot: Place): void =>
  changeClips(
    clips.map(({ id }) => id),
    ({ own }) => ({ spot: placeOf(spot), own: { ...own, spot: undefined } }),
  );

/** "This clip's time is right" holds for its whole camera. */
export function acceptTimes(clipId: string): void {
  const clips = draftClips().map(onCamera);
  const picked = clips.find(({ id }) => id === clipId);
  const ids = (picked ? correctedWith(picked, clips) : []).map(({ id }) => id);
  changeClips(ids, () => ({ timeAccepted: true }));
}

export function removeClips(ids: string[], why: Why = 'removed'): void {
  const files = draftClips().flatMap(({ id, file }) => (ids.includes(id) ? file : []));
  for (const file of files) discardFile(file);
  useDraft.setState(({ outings, left }) => ({
    left: joinLeft(
      left,
      leftAs(
        why,
        files.map((file) => file.path ?? file.name),
      ),
    ),
    outings: outings
      .map((outing) => ({ ...outing, clips: outing.clips.filter(({ id }) => !ids.includes(id)) }))
      .filter(({ clips }) => clips.length > 0),
  }));
}

/** Moves clips together. Those that only follow their camera still give way to any proof that the server finds. */
export function correctClock(
  ids: string[],
  really: { clipId: string; wallClock: string; wholeCamera: boolean },
): void {
  const clips = useDraft.getState().outings.flatMap(({ spot, clips }) =>
    clips
      .filter(({ id }) => ids.includes(id))
      .map((clip) => ({
        ...clip,
        timeZone: spot?.timeZone ?? deviceZone,
        durationS: clip.video?.durationS ?? 0,
      })),
  );
  const stamps = moveClips(clips, really);
  changeClips(ids, ({ id }) => ({
    stamp: stamps.get(id) ?? null,
    timeSource: really.wholeCamera && id !== really.clipId ? 'corrected' : 'filmer',
  }));
}
