import { isDeepStrictEqual } from 'node:util';
import type { Db } from '../../platform/database/index.ts';
import { refuseRows, type CheckedRow } from '../../platform/spreadsheet.ts';
import { samePinFinder } from './same-pin.ts';
import type { Context } from '../context.ts';
import { misplaced, slugOf, toSpot, type SpotInput } from './spot-input.ts';
import { changeSpot } from './spots.ts';
import { spots, type SpotRow } from './tables.ts';

/** Keeps a statement's parameters under the protocol's limit. */
const ROWS_A_STATEMENT = 1000;

export interface Change {
  kind: 'added' | 'changed' | 'unchanged';
  spot: Omit<SpotRow, 'id'>;
  /** For a new spot, the slug of another on the same pin. */
  likelyDuplicateOf?: string;
}

/** A row means a known spot if it has its slug or, giving no slug, its country, region and name. */
export async function planImport(db: Db, rows: CheckedRow<SpotInput>[]): Promise<Change[]> {
  const stored = await db.select().from(spots);
  const bySlug = new Map(stored.map((spot) => [spot.slug, spot]));
  const byName = new Map(stored.map((spot) => [slugOf(spot), spot]));
  const seen = new Map<string, string>();
  const problems: string[] = [];
  const changes = rows.map(({ where, value }): Change => {
    const known = value.slug
      ? bySlug.get(value.slug)
      : (byName.get(slugOf(value)) ?? bySlug.get(slugOf(value)));
    const spot = toSpot(value, known);
    const earlier = seen.get(spot.slug);
    const problem = earlier ? `${spot.slug} is also on ${earlier.toLowerCase()}.` : misplaced(spot);
    if (problem) problems.push(`${where}: ${problem}`);
    seen.set(spot.slug, where);
    if (!known) return { kind: 'added', spot };
    return { kind: isDeepStrictEqual(known, { ...known, ...spot }) ? 'unchanged' : 'changed', spot };
  });
  refuseRows(problems);
  const samePin = samePinFinder([
    ...new Map([...stored, ...changes.map(({ spot }) => spot)].map((spot) => [spot.slug, spot])).values(),
  ]);
  return changes.map((change) =>
    change.kind === 'added' ? { ...change, likelyDuplicateOf: samePin(change.spot) } : change,
  );
}

export function applyImport(ctx: Context, changes: Change[]): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const added = changes.filter(({ kind }) => kind === 'added').map(({ spot }) => spot);
    for (let first = 0; first < added.length; first += ROWS_A_STATEMENT)
      await tx.insert(spots).values(added.slice(first, first + ROWS_A_STATEMENT));
    for (const { kind, spot } of changes) if (kind === 'changed') await changeSpot(ctx, tx, spot.slug, spot);
  });
}
