/** A file, as far as it bears on which camera filmed it. */
export interface CardFile {
  /** Equal for cameras that their files' tags cannot tell apart. */
  model: string | undefined;
  /** With its folder, where that is known. */
  path: string;
  /** On the camera's own clock. */
  startMs: number | null;
  durationS: number;
}

type Numbered = CardFile & { folder: string; prefix: string; number: number; startMs: number };

/** `C0012`, `IMG_0012`, `00012` and `DJI_20261206074200_0012_D`, but no name that an editor or a person has added to. */
const CAMERA_NAME = /^(.*\/)?([A-Z]{0,4}_?)(?:\d{14}_)?(\d{4,5})(?:_[A-Z])?\.\w+$/i;
/** A camera also numbers its photos and what was deleted, so its clips' numbers have gaps. */
const LONGEST_GAP = 100;
/** Stamps are in whole seconds, and on some cameras they mark a clip's end. */
const SAME_MOMENT_MS = 2000;

function numbered(shot: CardFile): Numbered | [] {
  const [, folder = '', prefix = '', digits] = CAMERA_NAME.exec(shot.path) ?? [];
  const { startMs } = shot;
  return digits && startMs !== null ? { ...shot, folder, prefix, number: Number(digits), startMs } : [];
}

/** One camera films one clip at a time, and numbers them in that order. */
function couldFollow(earlier: Numbered, later: Numbered): boolean {
  const shorterMs = 1000 * Math.min(earlier.durationS, later.durationS);
  return (
    earlier.prefix === later.prefix &&
    earlier.number < later.number &&
    later.startMs - earlier.startMs >= shorterMs - SAME_MOMENT_MS
  );
}

const inTimeOrder = (shots: Numbered[]): Numbered[] => [...shots].sort((a, b) => a.startMs - b.startMs);

/** One set may simply come after the other, on a fresh card whose numbers start again. */
function areTwoCameras(one: CardFile[], other: CardFile[]): boolean {
  const [ours, theirs] = [new Set(one.flatMap(numbered)), other.flatMap(numbered)];
  const all = inTimeOrder([...ours, ...theirs]);
  const handovers = all.flatMap((later, place) => {
    const earlier = all[place - 1];
    return earlier && ours.has(earlier) !== ours.has(later) ? { earlier, later } : [];
  });
  return handovers.some(({ earlier, later }) =>
    handovers.length > 1
      ? !couldFollow(earlier, later)
      : !couldFollow({ ...earlier, prefix: later.prefix, number: -1 }, later),
  );
}

/** Files of one model that lie together and are numbered one after another. Those with other names make one more. */
function seriesOf<Clip extends CardFile>(clips: Clip[]): Clip[][] {
  const series: Clip[][] = [];
  const open = new Map<string, { clips: Clip[]; number: number }>();
  for (const clip of [...clips].sort((a, b) => a.path.localeCompare(b.path))) {
    const [name] = [numbered(clip)].flat();
    const key = JSON.stringify([clip.model, name?.folder, name?.prefix]);
    const last = open.get(key);
    const goesOn = last && (!name || Math.abs(name.number - last.number) <= LONGEST_GAP);
    const own = goesOn ? last.clips : [];
    if (!goesOn) series.push(own);
    own.push(clip);
    open.set(key, { clips: own, number: name?.number ?? 0 });
  }
  return series;
}

/**
 * Gives each added file its camera's id: that of files already `known`, or a new one. Cameras of one model count as
 * one unless their files show that both were filming.
 */
export function assignCameras<Clip extends CardFile>(
  known: (CardFile & { cameraId: string })[],
  added: Clip[],
  newId: () => string,
): Map<Clip, string> {
  const cameras = new Map<string, CardFile[]>();
  const file = (id: string, shots: CardFile[]): void =>
    void cameras.set(id, [...(cameras.get(id) ?? []), ...shots]);
  for (const shot of known) file(shot.cameraId, [shot]);
  const assigned = new Map<Clip, string>();
  for (const series of seriesOf(added)) {
    const [id = newId()] =
      [...cameras].find(
        ([, shots]) => shots[0]?.model === series[0]?.model && !areTwoCameras(shots, series),
      ) ?? [];
    file(id, series);
    for (const clip of series) assigned.set(clip, id);
  }
  return assigned;
}
