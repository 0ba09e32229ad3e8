import { instantOf, type Movable } from '@surf/core/uploads';
import { correctedWith, type OnCamera } from '@surf/core/outings';
import type { ReactNode } from 'react';
import type { Tone } from '@/ui/feedback';

/** A clip as the grid and its sheets need it, whether it is still on the device or already on the server. */
export interface EditableClip extends Movable, OnCamera {
  fileName: string;
  /** Empty when the files do not say. */
  cameraName: string;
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

/** Splits clips into those that one correction would move together, each in the order given. */
export function byCamera(clips: EditableClip[]): EditableClip[][] {
  const cameras: EditableClip[][] = [];
  const taken = new Set<EditableClip>();
  for (const clip of clips) {
    if (taken.has(clip)) continue;
    const camera = correctedWith(clip, clips);
    for (const each of camera) taken.add(each);
    cameras.push(camera);
  }
  return cameras;
}
