import { toRomaji } from 'wanakana';
import type { Spot } from './contract.ts';

type Names = 'name' | 'nameJa' | 'reading' | 'otherNames';
type Searchable = Partial<Pick<Spot, Names | 'town' | 'townJa' | 'area' | 'areaJa' | 'region' | 'regionJa'>>;

const KANA_SHIFT = 0x60;
/** What people add to a name, or leave off. */
const SUFFIX =
  /(海岸|海水浴場|かいがん|びーち|ぽいんと|えりあ|浜|市|町|村|県|beach|point|kaigan|hama|bay|city|area)$/;

/** Drops case, macrons, character width and punctuation, and evens out kana, long vowels (ō, ou, oo) and 一ノ宮 or 茅ヶ崎. */
const fold = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f \t\-'’ʻ.,・()]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/[ァ-ヶ]/g, (katakana) => String.fromCharCode(katakana.charCodeAt(0) - KANA_SHIFT))
    .replace(/(?<=[一-龯])[ゖけがの之]/g, '')
    .replace(/o[ou]+/g, 'o')
    .replace(/u+/g, 'u');

interface Folded {
  /** Each name starts with a slash. */
  names: string;
  /** The names, then the places around the spot. */
  all: string;
}

/** Folding 20,000 spots takes several frames, so it is done once for each. */
const folded = new WeakMap<Searchable, Folded>();

function foldSpot(spot: Searchable): Folded {
  const known = folded.get(spot);
  if (known) return known;
  const { name, nameJa, reading, otherNames, town, townJa, area, areaJa, region, regionJa } = spot;
  const all = fold(
    ['', name, nameJa, reading, otherNames, '\n', town, townJa, area, areaJa, region, regionJa].join('/'),
  );
  const made = { names: all.slice(0, all.indexOf('\n')), all };
  folded.set(spot, made);
  return made;
}

const literal = (text: string): string => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

/** The word at the start of a name, with one character wrong, missing, added, or swapped with the next. */
function withOneSlip(word: string): string[] {
  const letters = [...word].map(literal);
  if (letters.length < (/^[\0-\x7f]/.test(word) ? 5 : 3)) return [literal(word)];
  const changed = (at: number, count: number, ...put: string[]): string =>
    [...letters.slice(0, at), ...put, ...letters.slice(at + count)].join('');
  const slips = letters.flatMap((letter, at) => [
    changed(at, 1, '[^/]?'),
    changed(at, 0, '[^/]'),
    changed(at, 2, letters[at + 1] ?? '', letter),
  ]);
  return [literal(word), `/(?:${slips.join('|')})`];
}

/** Ever more forgiving patterns for a word. Kana also finds a name that is known only in Latin letters. */
const spellings = (word: string): string[] =>
  [...new Set([fold(word), fold(toRomaji(word))])].filter(Boolean);
const bare = (word: string): string => fold(word).replace(SUFFIX, '');
const READINGS: ((word: string) => string[])[] = [
  (word) => spellings(word).map(literal),
  (word) => spellings(bare(word)).map(literal),
  (word) => (bare(word) ? withOneSlip(bare(word)) : []),
];
const MAX_QUERY = 80;

/**
 * The spots whose names, town, area or region hold every word, those whose name starts with the first word first.
 * Only when none does are a suffix such as 海岸, and then one slip, forgiven.
 */
export function searchSpots<S extends Searchable>(spots: readonly S[], query: string): S[] {
  const texts = spots.map(foldSpot);
  const words = query.slice(0, MAX_QUERY).split(/\s+/).filter(fold);
  if (words.length === 0) return [...spots];
  for (const read of READINGS) {
    const sources = words.map((word) => read(word).join('|')).filter(Boolean);
    if (sources.length === 0) continue;
    const patterns = sources.map((source) => new RegExp(source));
    const start = new RegExp(`/(?:${sources[0]})`);
    const [first, rest]: [S[], S[]] = [[], []];
    texts.forEach(({ names, all }, index) => {
      if (patterns.every((pattern) => pattern.test(all)))
        (start.test(names) ? first : rest).push(spots[index] as S);
    });
    if (first.length + rest.length > 0) return first.concat(rest);
  }
  return [];
}
