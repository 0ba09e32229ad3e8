import type { CloseUp } from '@surf/core/clips';
import type { Offer } from '@surf/core/matches';

export interface Size {
  width: number;
  height: number;
}

/** A close-up fills the stage if that cuts off no more than this share of it, which leaves the rider whole. */
const MOST_CUT_OFF = 0.3;

export function fitOf(closeUp: CloseUp | null, room: Size): 'cover' | 'contain' {
  const mismatch = closeUp ? room.width / room.height / closeUp.aspect : 0;
  return Math.min(mismatch, 1 / mismatch) >= 1 - MOST_CUT_OFF ? 'cover' : 'contain';
}

/** The size on screen, before zooming, of a clip's close-up or else its whole frame. */
export function pictureSize(clip: Offer | undefined, closeUp: CloseUp | null, room: Size): Size {
  if (!clip) return room;
  const aspect = closeUp?.aspect ?? clip.width / clip.height;
  const choose = fitOf(closeUp, room) === 'cover' ? Math.max : Math.min;
  const height = choose(room.height, room.width / aspect);
  return { width: height * aspect, height };
}
