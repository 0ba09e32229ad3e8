import { randomUUID } from 'node:crypto';
import { plusMs } from '@surf/core/common';
import { eq } from 'drizzle-orm';
import { clips, type ClipRow } from '../src/features/clips/index.ts';
import { onlyRow } from '../src/platform/database/index.ts';
import { addOutingsOf } from './outings.ts';
import type { TestServer } from './server.ts';

export type ClipChanges = Partial<ClipRow> & Pick<ClipRow, 'recordedStart'>;

/** Adds published clips that share the files of one processed clip, which is far quicker than processing each. */
export async function copyClip(
  server: TestServer,
  clipId: string,
  changes: ClipChanges[],
): Promise<ClipRow[]> {
  const { db } = server.ctx;
  const source = onlyRow(await db.select().from(clips).where(eq(clips.id, clipId)));
  const copies = changes.map((change) => ({
    ...source,
    id: randomUUID(),
    recordedEnd: plusMs(change.recordedStart, source.durationS * 1000),
    ...change,
  }));
  for (let from = 0; from < copies.length; from += 500) {
    await addOutingsOf(db, copies.slice(from, from + 500));
    await db.insert(clips).values(copies.slice(from, from + 500));
  }
  return copies;
}
