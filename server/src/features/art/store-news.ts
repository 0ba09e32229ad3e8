import type { Router } from '@koa/router';
import { id } from '@surf/core/common';
import { and, eq } from 'drizzle-orm';
import getRawBody from 'raw-body';
import { z } from 'zod';
import { orNotFound } from '../../platform/refusal.ts';
import { badReceipt } from '../../services/receipts/index.ts';
import { users } from '../accounts/index.ts';
import type { Context } from '../context.ts';
import type { Job } from '../feature.ts';
import { settlePack, triesIn } from './packs.ts';
import { artPacks } from './tables.ts';

const notificationSchema = z.object({ signedPayload: z.string() });

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw badReceipt();
  }
}

/** Apple tells of purchases as well as refunds, so a pack arrives even if its app never opens again. */
export function mountAppleNotifications(router: Router, ctx: Context): void {
  router.post('/webhooks/app-store', async (http) => {
    const apple = orNotFound(ctx.receipts.apple);
    const body = await getRawBody(http.req, { limit: '100kb', encoding: true });
    const purchase = await apple.readNotification(notificationSchema.parse(parseJson(body)).signedPayload);
    const buyerId = id.safeParse(purchase?.buyerId).data;
    if (
      purchase &&
      buyerId &&
      triesIn(purchase) > 0 &&
      (await ctx.db.$count(users, eq(users.id, buyerId))) > 0
    )
      await settlePack(ctx, buyerId, purchase);
    http.body = { ok: true };
  });
}

export const readGoogleRefunds: Job = {
  name: 'read-google-refunds',
  cron: '17 * * * *',
  retries: 2,
  async run(ctx) {
    for await (const transactionId of ctx.receipts.google?.voided() ?? []) {
      const [pack] = await ctx.db
        .select()
        .from(artPacks)
        .where(
          and(
            eq(artPacks.store, 'google'),
            eq(artPacks.transactionId, transactionId),
            eq(artPacks.refunded, false),
          ),
        );
      if (pack)
        await settlePack(ctx, pack.userId, { ...pack, quantity: 1, buyerId: pack.userId, state: 'refunded' });
    }
  },
};
