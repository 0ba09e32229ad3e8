import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { ERRORS, type Lock, type Locker } from '@tus/utils';
import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '../../platform/database/index.ts';
import { uploadLocks } from './tables.ts';

const RENEW_MS = 1000;
const WAIT_MS = 30_000;
const leaseEnd = sql`now() + interval '8 seconds'`;

/**
 * One writer an upload across all nodes. A device that lost its signal resumes on another node while
 * the first still holds the dead connection; the new request asks it to let go, or outwaits its lease.
 */
export const databaseLocker = (db: Db): Locker => ({
  newLock(uploadId): Lock {
    const holder = randomUUID();
    const mine = and(eq(uploadLocks.uploadId, uploadId), eq(uploadLocks.holder, holder));
    let renewal: NodeJS.Timeout | undefined;

    async function take(): Promise<boolean> {
      const lease = { holder, expiresAt: leaseEnd, wanted: false };
      const taken = await db
        .insert(uploadLocks)
        .values({ uploadId, ...lease })
        .onConflictDoUpdate({
          target: uploadLocks.uploadId,
          set: lease,
          setWhere: sql`${uploadLocks.expiresAt} < now()`,
        })
        .returning();
      return taken.length > 0;
    }

    return {
      async lock(signal, stopWriting) {
        for (const giveUpAt = performance.now() + WAIT_MS; !(await take()); await sleep(200)) {
          // eslint-disable-next-line @typescript-eslint/only-throw-error -- tus's errors are plain objects
          if (signal.aborted || performance.now() > giveUpAt) throw ERRORS.ERR_LOCK_TIMEOUT;
          await db.update(uploadLocks).set({ wanted: true }).where(eq(uploadLocks.uploadId, uploadId));
        }
        renewal = setInterval(() => {
          db.update(uploadLocks)
            .set({ expiresAt: leaseEnd })
            .where(mine)
            .returning()
            .then(([lease]) => (lease && !lease.wanted ? undefined : stopWriting()))
            .catch(stopWriting);
        }, RENEW_MS);
      },
      async unlock() {
        clearInterval(renewal);
        await db.delete(uploadLocks).where(mine);
      },
    };
  },
});
