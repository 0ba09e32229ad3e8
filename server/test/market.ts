import { randomUUID } from 'node:crypto';
import { clips, type ClipRow } from '../src/features/clips/index.ts';
import type { Context } from '../src/features/context.ts';
import { spots } from '../src/features/spots/index.ts';
import { onlyRow } from '../src/platform/database/index.ts';
import { addOutingsOf } from './outings.ts';
import type { Person } from './server.ts';

const masterKey = 'clips/stock/master.mp4';

/** Gives a way to put clips on sale with no video behind them, for work on money alone. */
export async function openStock(
  ctx: Context,
): Promise<(filmerId: string, priceJpy: number, changes?: Partial<ClipRow>) => Promise<ClipRow>> {
  await ctx.storage.put(masterKey, Buffer.from('original'));
  const spotId = onlyRow(await ctx.db.select().from(spots).orderBy(spots.slug).limit(1)).id;
  return async (filmerId, priceJpy, changes) => {
    const now = ctx.clock.now();
    const times = { recordedStart: now, recordedEnd: now, createdAt: now };
    const file = {
      masterKey,
      previewKey: masterKey,
      fileName: 'ride.mp4',
      sizeBytes: 8,
      originalReceived: true,
    };
    const ids = { id: randomUUID(), outingId: randomUUID(), cameraId: randomUUID(), filmerId, spotId };
    const clip = { ...ids, ...times, ...file, priceJpy, state: 'published' as const, ...changes };
    await addOutingsOf(ctx.db, [clip]);
    return onlyRow(await ctx.db.insert(clips).values(clip).returning());
  };
}

/** Presses a button on one of the stand-in's pages. */
export const submit = (url: string, fields: Record<string, string>): Promise<Response> =>
  fetch(url, { method: 'POST', body: new URLSearchParams(fields), redirect: 'manual' });

export async function setUpPayouts(
  filmer: Pick<Person, 'api'>,
  bank: 'open' | 'closed' = 'open',
): Promise<void> {
  await submit((await filmer.api.earnings.setUpAccount({})).url, { bank });
}
