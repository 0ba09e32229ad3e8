import { MINUTE_MS } from '../common/index.ts';
import type { Offer, Verdict } from './contract.ts';

/** One clip, or a stack of clips that their filmer marked as one rider. */
export interface Tile<Clip extends Offer = Offer> {
  key: string;
  cover: Clip;
  clips: Clip[];
}

/** A stack takes the place of its first clip. */
export function toTiles<Clip extends Offer>(clips: Clip[]): Tile<Clip>[] {
  const tiles = new Map<string, Tile<Clip>>();
  for (const clip of clips) {
    const stack = clip.stackId ? `${clip.filmer.id} ${clip.stackId}` : clip.id;
    const tile = tiles.get(stack);
    if (tile) tile.clips.push(clip);
    else tiles.set(stack, { key: clip.id, cover: clip, clips: [clip] });
  }
  return [...tiles.values()];
}

/** A stack is ticked by what is left of it to buy, and folds away only when every clip in it is someone else. */
export function tileVerdict({ clips }: Tile): Verdict | null {
  const unbought = clips.filter((clip) => !clip.owned);
  if ((unbought.length > 0 ? unbought : clips).some((clip) => clip.verdict === 'me')) return 'me';
  return clips.every((clip) => clip.verdict === 'not_me') ? 'not_me' : null;
}

export const isForSale = (clip: Offer): boolean => !clip.owned && !clip.own;

/** The clips in the basket that are still to be bought, each once, in time order. */
export const basketOf = (clips: Offer[]): Offer[] =>
  [...new Map(clips.map((clip) => [clip.id, clip])).values()]
    .filter((clip) => clip.inBasket && isForSale(clip))
    .sort((a, b) => a.recordedStart.localeCompare(b.recordedStart));

export { totalJpy } from '../purchases/index.ts';

export interface TimeSlot {
  startAt: Date;
  first: Tile;
  clipCount: number;
}

const SLOT_MS = 15 * MINUTE_MS;

/** The quarters of an hour that hold tiles, earliest first. */
export function timeSlots(tiles: Tile[]): TimeSlot[] {
  const slots = new Map<number, TimeSlot>();
  for (const tile of tiles) {
    const start = Math.floor(Date.parse(tile.cover.recordedStart) / SLOT_MS) * SLOT_MS;
    const slot = slots.get(start) ?? { startAt: new Date(start), first: tile, clipCount: 0 };
    slot.clipCount += tile.clips.length;
    slots.set(start, slot);
  }
  return [...slots.values()].sort((a, b) => a.startAt.getTime() - b.startAt.getTime());
}
