import type { Marking } from '@surf/core/uploads';
import { useState } from 'react';
import { changeRecording, type LongRecording } from './store';

export interface History {
  marking: Marking;
  change(next: Marking): void;
  /** Missing where there is no step to take. */
  undo?: () => void;
  redo?: () => void;
}

/** Every change is saved at once. The steps back last until the cutter is closed. */
export function useMarking({ id, marking }: LongRecording): History {
  const [{ past, future }, setSteps] = useState<{ past: Marking[]; future: Marking[] }>({
    past: [],
    future: [],
  });
  const go = (next: Marking, before: Marking[], after: Marking[]): void => {
    changeRecording(id, () => ({ marking: next }));
    setSteps({ past: before, future: after });
  };
  const [previous, next] = [past.at(-1), future.at(-1)];
  return {
    marking,
    change(changed) {
      if (JSON.stringify(changed) !== JSON.stringify(marking)) go(changed, [...past, marking], []);
    },
    undo: previous && (() => go(previous, past.slice(0, -1), [...future, marking])),
    redo: next && (() => go(next, [...past, marking], future.slice(0, -1))),
  };
}
