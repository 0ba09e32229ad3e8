import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { and, count, isNotNull } from 'drizzle-orm';
import { clips, unverified } from '../features/clips/index.ts';
import type { Context } from '../features/context.ts';
import { withScratchDir } from '../platform/scratch.ts';
import { checkWritable } from '../services/storage/index.ts';
import { checkVideoTools } from '../services/video/index.ts';

type Readiness = Record<'ready' | 'database' | 'storage' | 'room' | 'video', boolean> & {
  delayedClips: number;
};

/** Anyone may ask, and the answer starts ffmpeg. */
const REUSE_MS = 3000;

const passes = (check: Promise<unknown>): Promise<boolean> =>
  check.then(
    () => true,
    () => false,
  );

async function checkReadiness({ db, storage: store, settings }: Context): Promise<Readiness> {
  const delays = await db
    .select({ fault: clips.fault, clips: count() })
    .from(clips)
    .where(and(unverified, isNotNull(clips.fault)))
    .groupBy(clips.fault)
    .catch(() => null);
  const delayedClips = (delays ?? []).reduce((sum, delay) => sum + delay.clips, 0);
  const [storage, writable, scratch, video] = await Promise.all([
    passes(store.size('health/none')),
    passes(checkWritable(store)),
    passes(withScratchDir((dir) => writeFile(path.join(dir, 'probe'), Buffer.alloc(64 * 1024)))),
    // One odd file can delay itself, so a delay only makes the check harder.
    passes(checkVideoTools(delayedClips > 0 ? 'thorough' : 'quick')),
  ]);
  const database = delays !== null;
  const room = writable && scratch && !delays?.some(({ fault }) => fault === 'no_room');
  // A full store would take every API node away at once, while surfers can still watch and buy.
  const canWork = settings.SURF_ROLE === 'api' || (room && video);
  return { ready: database && storage && canWork, database, storage, room, video, delayedClips };
}

/** Whether this node can do its role's work, and what stops it. */
export function watchReadiness(ctx: Context): () => Promise<Readiness> {
  let latest: Promise<Readiness> | null = null;
  return () =>
    (latest ??= checkReadiness(ctx).finally(() => setTimeout(() => (latest = null), REUSE_MS).unref()));
}
