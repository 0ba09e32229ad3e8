import type { ClipRow } from '../src/features/clips/index.ts';
import { cameras, outings } from '../src/features/outings/tables.ts';
import type { Db } from '../src/platform/database/index.ts';

/** Makes the outings and cameras that hand-made clip rows refer to. */
export async function addOutingsOf(
  db: Db,
  rows: Pick<ClipRow, 'filmerId' | 'outingId' | 'cameraId' | 'spotId' | 'createdAt'>[],
): Promise<void> {
  await db
    .insert(outings)
    .values(
      rows.map(({ filmerId, outingId: id, spotId, createdAt }) => ({ filmerId, id, spotId, createdAt })),
    )
    .onConflictDoNothing();
  await db
    .insert(cameras)
    .values(rows.map(({ filmerId, outingId, cameraId: id }) => ({ filmerId, outingId, id })))
    .onConflictDoNothing();
}

/** Two `with` queries that make an outing and its one camera for each row (`filmer_id, id, spot_id`) of `source`. */
export const outingsFrom = (source: string): string => `
  new_outings as (insert into outings (filmer_id, id, spot_id, created_at) select filmer_id, id, spot_id, now() from ${source}),
  new_cameras as (insert into cameras (filmer_id, outing_id, id) select filmer_id, id, id from ${source})`;
