import { HOUR_MS, MINUTE_MS, plusMs } from '@surf/core/common';
import { gte, lt } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { movementEntry, post } from './ledger/index.ts';
import { handleEvent } from './provider-events.ts';
import { providerCursor, providerEvents } from './tables.ts';

/** Each is read again from this far back, since a provider may list one late and clocks differ. */
const OVERLAP_MS = { events: 10 * MINUTE_MS, movements: HOUR_MS };
const ENTRIES_AT_ONCE = 1000;

const readFrom = (readUntil: Date | null | undefined, now: Date, overlapMs: number): Date =>
  readUntil ? plusMs(readUntil < now ? readUntil : now, -overlapMs) : new Date(0);

/** Runs `work`, and notes its failure instead of throwing. Says whether it worked. */
export const attempt = (
  ctx: Context,
  failures: string[],
  what: string,
  work: () => Promise<void>,
): Promise<boolean> =>
  work().then(
    () => true,
    (err: unknown) => {
      ctx.log.warn({ err, what }, 'not reconciled');
      failures.push(`${what}: ${(err as Error).message}`);
      return false;
    },
  );

interface CatchUp {
  missedEvents: number;
  failures: string[];
  /** Every payout that the provider has made is in the books, or among the strays. */
  payoutsKnown: boolean;
}

/** Handles the events that we have not seen. The cursor is in the database, so a restore takes it back too. */
export async function catchUp(ctx: Context): Promise<CatchUp> {
  const { db } = ctx;
  const result: CatchUp = { missedEvents: 0, failures: [], payoutsKnown: true };
  const now = ctx.clock.now();
  const listed = await attempt(ctx, result.failures, 'events', async () => {
    const [cursor] = await db.select().from(providerCursor);
    const since = readFrom(cursor?.readUntil, now, OVERLAP_MS.events);
    const events = await ctx.payments.eventsSince(since);
    const seen = await db.select().from(providerEvents).where(gte(providerEvents.handledAt, since));
    const handled = new Set(seen.map(({ id }) => id));
    for (const event of events.filter(({ eventId }) => !handled.has(eventId))) {
      result.missedEvents++;
      const worked = await attempt(ctx, result.failures, `${event.subject} ${event.id}`, () =>
        handleEvent(ctx, event),
      );
      if (!worked && event.subject === 'payout') result.payoutsKnown = false;
    }
    // The cursor waits for an event that failed, so that it is read again.
    if (result.failures.length > 0) return;
    await db
      .insert(providerCursor)
      .values({ readUntil: now })
      .onConflictDoUpdate({ target: providerCursor.id, set: { readUntil: now } });
    await db.delete(providerEvents).where(lt(providerEvents.handledAt, since));
  });
  return { ...result, payoutsKnown: listed && result.payoutsKnown };
}

/** Books the provider's fees, and what the platform has taken out or put in. */
export async function bookMovements({ db, clock, payments }: Context): Promise<void> {
  const now = clock.now();
  const [cursor] = await db.select().from(providerCursor);
  const movements = await payments.movementsSince(
    readFrom(cursor?.movementsReadUntil, now, OVERLAP_MS.movements),
  );
  for (let from = 0; from < movements.length; from += ENTRIES_AT_ONCE)
    await post(db, movements.slice(from, from + ENTRIES_AT_ONCE).map(movementEntry));
  await db.update(providerCursor).set({ movementsReadUntil: now });
}
