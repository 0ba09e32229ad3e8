import type { ClipProblem } from '@surf/core/clips';
import type { FileKind } from '@surf/core/uploads';

/** Why a file that was among those chosen is not on its way to the server. */
export type Why = Exclude<FileKind, 'clip'> | 'unopened' | 'repeat' | 'removed' | 'recording' | ClipProblem;

/** The files that were left out for one reason. `names` stops short of `count` for a card full of photos. */
export interface LeftGroup {
  why: Why;
  count: number;
  names: string[];
}

const MAX_NAMES = 300;

export const leftAs = (why: Why, names: string[]): LeftGroup[] =>
  names.length > 0 ? [{ why, count: names.length, names: names.slice(0, MAX_NAMES) }] : [];

export const countOf = (groups: LeftGroup[]): number => groups.reduce((sum, { count }) => sum + count, 0);

/** A card that is chosen twice counts once. */
export function joinLeft(earlier: LeftGroup[], added: LeftGroup[]): LeftGroup[] {
  const groups = new Map(earlier.map((group) => [group.why, group]));
  for (const group of added) {
    const { why, count, names } = groups.get(group.why) ?? { ...group, count: 0, names: [] };
    const fresh = group.names.filter((name) => !names.includes(name));
    const unnamed = fresh.length > 0 ? group.count - group.names.length : 0;
    groups.set(why, {
      why,
      count: count + fresh.length + unnamed,
      names: [...names, ...fresh].slice(0, MAX_NAMES),
    });
  }
  return [...groups.values()];
}

export function groupLeft(files: { name: string; why: Why }[]): LeftGroup[] {
  const names = new Map<Why, string[]>(files.map(({ why }) => [why, []]));
  for (const { name, why } of files) names.get(why)?.push(name);
  return [...names].flatMap(([why, each]) => leftAs(why, each));
}
