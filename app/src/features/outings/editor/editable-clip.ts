import { instantOf, type Movable } from '@surf/core/uploads';
import type { ReactNode } from 'react';
import type { Tone } from '@/ui/feedback';

/** A clip as the grid and its sheets need it, whether it is still on the device or already on the server. */
export interface EditableClip extends Movable {
  fileName: string;
  timeZone: string;
  spotId: string | null;
  priceJpy: number | null;
  stackId: string | null;
  /** Fills its parent; nothing where there is no picture yet. */
  picture: ReactNode;
  badge?: { label: string; tone: Tone };
  caption?: string;
  /** Not on offer to surfers. */
  faded?: boolean;
}

/** The starts of the clips that have a time. */
export const startsOf = (clips: EditableClip[]): Date[] =>
  clips.flatMap(({ stamp, timeZone }) => (stamp ? instantOf(stamp, timeZone) : []));
