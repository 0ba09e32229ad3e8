import { DAY_MS, plusMs } from '@surf/core/common';
import { sql } from 'drizzle-orm';
import { clips } from '../clips/index.ts';
import type { Job } from '../feature.ts';
import { notifyAll } from '../notifications/index.ts';
import { purchases } from '../purchases/index.ts';
import { shownTo } from './offers.ts';
import { verdicts } from './tables.ts';

const REMIND_AFTER_MS = DAY_MS;
const TOO_OLD_MS = 7 * DAY_MS;

/** A day after a clip was marked Me and left in the basket, one reminder covers everything that is there. */
export const remindOfMarks: Job = {
  name: 'matches.remind-of-marks',
  cron: '17 * * * *',
  async run(ctx) {
    const ago = (ms: number): string => plusMs(ctx.clock.now(), -ms).toISOString();
    await ctx.db.transaction(async (tx) => {
      const { rows } = await tx.execute<{ userId: string; spotId: string; count: number }>(sql`
        with unbought as (
          select ${verdicts.userId}, ${verdicts.clipId}, ${clips.spotId},
            min(${verdicts.givenAt}) over (partition by ${verdicts.userId}) as first_at
          from ${verdicts} join ${clips} on ${clips.id} = ${verdicts.clipId}
          where ${verdicts.inBasket} and not ${verdicts.reminded} and ${verdicts.givenAt} > ${ago(TOO_OLD_MS)}
            and ${shownTo(sql`${verdicts.userId}`)} and ${clips.masterKey} is not null
            and not exists (select from ${purchases} where ${purchases.clipId} = ${clips.id}
              and ${purchases.buyerId} = ${verdicts.userId} and ${purchases.state} = 'paid')
        ), told as (
          update ${verdicts} set reminded = true from unbought
          where (${verdicts.userId}, ${verdicts.clipId}) = (unbought.user_id, unbought.clip_id)
            and not ${verdicts.reminded} and first_at <= ${ago(REMIND_AFTER_MS)}
          returning unbought.user_id, unbought.spot_id
        )
        select user_id as "userId", min(spot_id::text) as "spotId", count(*)::int as count from told group by 1`);
      await notifyAll(
        ctx,
        tx,
        rows.map(({ userId, spotId, count }) => ({
          userId,
          spotId,
          kind: 'marks_reminder',
          path: '/clips',
          title: {
            en: count === 1 ? 'A clip of you is in your basket' : `${count} clips of you are in your basket`,
            ja: `あなたのクリップが${count}本、カートに残っています`,
          },
          body: {
            en: 'The originals are ready when you are. This is the only reminder.',
            ja: '透かしなしのオリジナルを購入できます。このお知らせは今回限りです。',
          },
        })),
      );
    });
  },
};
