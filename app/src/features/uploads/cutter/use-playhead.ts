import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { changeRecording, findRecording } from './store';

const FASTEST = 8;
/** No player runs backwards, so that is a seek at each of these ticks. */
const REVERSE_MS = 200;
const SAVE_MS = 2000;

interface State {
  atS: number;
  /** Times real time: 0 at rest, and negative backwards. */
  rate: number;
  /** Counts the moves that the player has to follow. */
  seeks: number;
}

export interface Playhead extends State {
  seek(toS: number): void;
  step(byS: number): void;
  setRate(rate: number): void;
  /** J and L: each press the same way doubles the speed. */
  shuttle(direction: 1 | -1): void;
  /** The player's report of where it has got to. */
  track(atS: number): void;
}

export function usePlayhead(id: string, durationS: number): Playhead {
  const [state, set] = useState<State>(() => ({ atS: findRecording(id)?.atS ?? 0, rate: 0, seeks: 0 }));
  const move = useCallback(
    (to: (atS: number) => number) =>
      set(({ atS: fromS, rate, seeks }) => {
        const atS = Math.min(durationS, Math.max(0, to(fromS)));
        const atEnd = atS === (rate < 0 ? 0 : durationS);
        return { atS, rate: atEnd ? 0 : rate, seeks: seeks + 1 };
      }),
    [durationS],
  );

  const { rate, atS } = state;
  useEffect(() => {
    if (rate >= 0) return;
    const timer = setInterval(() => move((fromS) => fromS + (rate * REVERSE_MS) / 1000), REVERSE_MS);
    return () => clearInterval(timer);
  }, [rate, move]);

  const latestS = useRef(atS);
  useEffect(() => void (latestS.current = atS), [atS]);
  useEffect(() => {
    const save = (): void => {
      if (findRecording(id)?.atS !== latestS.current) changeRecording(id, () => ({ atS: latestS.current }));
    };
    const timer = setInterval(save, SAVE_MS);
    return () => {
      clearInterval(timer);
      save();
    };
  }, [id]);

  const actions = useMemo((): Omit<Playhead, keyof State> => {
    const run = (next: (rate: number) => number): void =>
      set((now) => {
        const again = next(now.rate) > 0 && now.atS >= durationS;
        return { ...now, rate: next(now.rate), ...(again && { atS: 0, seeks: now.seeks + 1 }) };
      });
    return {
      seek: (toS) => move(() => toS),
      step: (byS) => move((fromS) => fromS + byS),
      setRate: (wanted) => run(() => wanted),
      shuttle: (direction) => run((now) => direction * Math.min(FASTEST, Math.max(1, 2 * now * direction))),
      track: (nowS) => set((now) => (now.rate > 0 ? { ...now, atS: Math.min(durationS, nowS) } : now)),
    };
  }, [move, durationS]);
  return { ...state, ...actions };
}
