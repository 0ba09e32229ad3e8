import { CannotCut, isTooBigToCut } from '@surf/core/uploads';
import type { Recording } from '@surf/core/uploads/cutting';
import { useEffect, useState } from 'react';
import { loadEngine } from '../load-engine';
import type { Stills } from './device/stills';
import type { Part } from './store';

/** Twice the filmstrip's height, for sharp screens. */
const STILL_PX = 144;

export interface Opened {
  recording: Recording;
  stills: Stills;
}

async function open(parts: Part[]): Promise<Opened> {
  const sizes = parts.map(({ footage }) => ({ ...footage, durationS: footage.video?.durationS ?? 0 }));
  if (isTooBigToCut(sizes)) throw new CannotCut('too_big');
  const { openFiles, openStills } = await loadEngine();
  return { recording: await openFiles(parts.map(({ file }) => file)), stills: openStills(STILL_PX) };
}

function close({ recording, stills }: Opened): void {
  stills.close();
  recording.close();
}

/** Holds a recording's files open while the screen shows. Null until then. */
export function useOpened(parts: Part[]): Opened | { error: unknown } | null {
  const [result, setResult] = useState<Opened | { error: unknown } | null>(null);
  useEffect(() => {
    let shown = true;
    const opening = open(parts);
    opening.then(
      (opened) => shown && setResult(opened),
      (error: unknown) => shown && setResult({ error }),
    );
    return () => {
      shown = false;
      setResult(null);
      opening.then(close, () => {});
    };
  }, [parts]);
  return result;
}
