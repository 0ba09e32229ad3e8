import { keyframeBefore } from '@surf/core/uploads';
import type { Recording } from '@surf/core/uploads/cutting';
import { useEffect, useMemo, useState } from 'react';
import { openSpotters, type Spotter, type Stretch } from './device/spotter';
import { changeRecording, findRecording, type LongRecording, type Part } from './store';

/** Suggestions appear, and the search is saved, this many seconds of footage at a time. */
const STRETCH_S = 30;
/** A ride needs this long in view to be known for one, so each stretch runs on into the next. */
const OVERLAP_S = 2;

type Task = Stretch & { atS: number; shiftS: number };

/** Each starts on a keyframe, so that no frame is decoded only to be passed over. */
function tasksOf(parts: Part[], { chapters, keyframesS }: Recording): Task[] {
  return chapters.flatMap(({ startS, endS, shiftS }, place) => {
    const file = parts[place]?.file;
    const marksS = Array.from(
      { length: Math.ceil((endS - startS) / STRETCH_S) },
      (_, n) => startS + n * STRETCH_S,
    );
    const startsS = [...new Set(marksS.map((atS) => Math.max(startS, keyframeBefore(keyframesS, atS))))];
    return startsS.flatMap((atS, n) => {
      const untilS = Math.min(endS, (startsS[n + 1] ?? endS) + OVERLAP_S);
      return file ? { file, atS, shiftS, startS: atS - shiftS, endS: untilS - shiftS } : [];
    });
  });
}

async function work(id: string, spotter: Spotter, waiting: Task[]): Promise<void> {
  for (let task = waiting.shift(); task; task = waiting.shift()) {
    const { atS, shiftS } = task;
    const rides = (await spotter.look(task)).map(({ startS, endS }) => ({
      startS: startS + shiftS,
      endS: endS + shiftS,
    }));
    changeRecording(id, ({ found, searchedS }) => ({
      found: [...found, ...rides],
      searchedS: [...searchedS, atS],
    }));
  }
  spotter.close();
}

/** Looks for rides while it is `wanted`, from where it last stopped. Gives the share done, or null where it cannot run. */
export function useSearch(
  { id, parts, searchedS }: LongRecording,
  recording: Recording,
  wanted: boolean,
): number | null {
  const tasks = useMemo(() => tasksOf(parts, recording), [parts, recording]);
  const [running, setRunning] = useState(false);
  useEffect(() => {
    const done = new Set(findRecording(id)?.searchedS);
    const waiting = tasks.filter(({ atS }) => !done.has(atS));
    if (!wanted || waiting.length === 0) return;
    const opening = openSpotters().catch(() => []);
    const stop = (): void => {
      waiting.length = 0;
      void opening.then((spotters) => spotters.forEach((spotter) => spotter.close()));
      setRunning(false);
    };
    opening
      .then((spotters) => {
        setRunning(spotters.length > 0 && waiting.length > 0);
        return Promise.all(spotters.map((spotter) => work(id, spotter, waiting)));
      })
      .catch(stop);
    return stop;
  }, [id, tasks, wanted]);
  const share = Math.min(1, searchedS.length / tasks.length);
  return running || share === 1 ? share : null;
}
