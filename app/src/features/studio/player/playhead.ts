import { useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

interface Position {
  /** Changes with every frame, so it is subscribed to and never rendered. */
  atS: number;
  /** The last jump that was asked for. */
  sought: { toS: number } | null;
}

/** The time that a seek bar and its videos share. */
export interface Playhead extends StoreApi<Position> {
  seek: (toS: number) => void;
}

function createPlayhead(): Playhead {
  const store = createStore<Position>(() => ({ atS: 0, sought: null }));
  return { ...store, seek: (toS) => store.setState({ atS: toS, sought: { toS } }) };
}

export const usePlayhead = (): Playhead => useState(createPlayhead)[0];
