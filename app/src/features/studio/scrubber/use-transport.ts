import { useCallback, useState } from 'react';
import type { Motion } from '../frames/use-still';

export interface Transport {
  /** The frame that is wanted. */
  index: number;
  count: number;
  motion: Motion;
  /** Whether the player led here, so that it can stand in until the exact frame has come. */
  byPlayer: boolean;
  step: (frames: number) => void;
  drag: (index: number) => void;
  /** Follows the player. */
  track: (index: number) => void;
  rest: () => void;
  togglePlay: () => void;
}

type State = Pick<Transport, 'index' | 'motion' | 'byPlayer'>;

export function useTransport(count: number, start: number): Transport {
  const [state, setState] = useState<State>({ index: start, motion: 'resting', byPlayer: false });
  const within = useCallback((index: number) => Math.max(0, Math.min(count - 1, index)), [count]);
  return {
    ...state,
    count,
    step: useCallback(
      (frames) =>
        setState(({ index }) => ({ index: within(index + frames), motion: 'resting', byPlayer: false })),
      [within],
    ),
    drag: (index) => setState({ index: within(index), motion: 'dragging', byPlayer: true }),
    track: (index) => setState((now) => (now.motion === 'playing' ? { ...now, index } : now)),
    rest: () => setState((now) => ({ ...now, motion: 'resting' })),
    togglePlay: () =>
      setState(({ index, motion }) =>
        motion === 'playing'
          ? { index, motion: 'resting', byPlayer: true }
          : { index: index === count - 1 ? 0 : index, motion: 'playing', byPlayer: true },
      ),
  };
}
