import { latitude, longitude, type Position } from '../common/index.ts';
import type { Spot } from './contract.ts';

const KANA_SHIFT = 0x60;

/** Drops case, macrons, character width and punctuation, and evens out kana and long vowels (ō, ou, oo). */
const fold = (text: string): string =>
  text
    .normalize('NFKC')
    .replace(/[ァ-ヶ]/g, (katakana) => String.fromCharCode(katakana.charCodeAt(0) - KANA_SHIFT))
    .replace(/[ゖけ]/g, 'が')
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\s\-'’ʻ.,・]/g, '')
    .replace(/o[ou]+/g, 'o')
    .replace(/u+/g, 'u');

/** The spots whose names or region hold every word. Names that start with the first word come first. */
export function searchSpots<S extends Spot>(spots: readonly S[], query: string): S[] {
  const words = query.split(/\s+/).map(fold).filter(Boolean);
  const [first] = words;
  if (!first) return [...spots];
  return spots
    .map((spot) => ({
      spot,
      names: [spot.name, spot.nameJa ?? ''].map(fold),
      regions: [spot.region, spot.regionJa ?? ''].map(fold),
    }))
    .filter(({ names, regions }) =>
      words.every((word) => [...names, ...regions].some((text) => text.includes(word))),
    )
    .map(({ spot, names }) => ({ spot, rank: names.some((name) => name.startsWith(first)) ? 0 : 1 }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ spot }) => spot);
}

/** Reads `35.315, 139.468`, as map apps copy a place. */
export function readPosition(text: string): Position | null {
  const [, lat, lon] =
    /^\(?(-?\d+(?:\.\d+)?)[\s,、]+(-?\d+(?:\.\d+)?)\)?$/.exec(text.normalize('NFKC').trim()) ?? [];
  const position = { lat: Number(lat), lon: Number(lon) };
  return latitude.safeParse(position.lat).success && longitude.safeParse(position.lon).success
    ? position
    : null;
}
