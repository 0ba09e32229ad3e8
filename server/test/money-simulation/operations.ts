import { HOUR_MS, MINUTE_MS } from '@surf/core/common';
import { totalJpy } from '@surf/core/purchases';
import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import { users } from '../../src/features/accounts/index.ts';
import { clips, type ClipRow } from '../../src/features/clips/index.ts';
import { openAccountPage, setMonthly } from '../../src/features/earnings/account.ts';
import { payouts as payoutRows } from '../../src/features/earnings/tables.ts';
import { settleCommand } from '../../src/features/payments/strays.ts';
import { reconcile, runPayouts } from '../../src/features/payments/index.ts';
import { requestPayout } from '../../src/features/earnings/payout-request.ts';
import { handleEvent } from '../../src/features/payments/provider-events.ts';
import { balanceOf } from '../../src/features/payments/ledger/index.ts';
import { deleteAccount } from '../../src/features/accounts/delete-account.ts';
import { setSessionPrice } from '../../src/features/outings/session-price.ts';
import { startCheckout } from '../../src/features/purchases/checkout.ts';
import { purchases, refundPurchases, takeDownClip } from '../../src/features/purchases/index.ts';
import type { Webhook } from '../../src/services/payments/stand-in/index.ts';
import type { World } from './world.ts';

type Operation = (world: World) => Promise<unknown> | void;

/** Skips the step while there is nothing to do it to. */
const to =
  <Item>(
    choose: (world: World) => Item | undefined,
    work: (world: World, item: Item) => Promise<unknown>,
  ): Operation =>
  async (world) => {
    const item = choose(world);
    if (item !== undefined) await work(world, item);
  };

const aClip = ({ dice, clips }: World): World['clips'][number] | undefined => dice.pick(clips, 30);
const aFilmer = ({ dice, filmers }: World): string | undefined => dice.pick(filmers);
const aPayment = ({ dice, paid }: World): string | undefined => dice.pick(paid, 400);
const aPrice = ({ dice }: World): number => 300 + dice.below(9701);

export async function join({ ctx, dice }: World, group: string[]): Promise<void> {
  const id = dice.uuid();
  await ctx.db.insert(users).values({ id, createdAt: ctx.clock.now() });
  group.push(id);
}

/** Each filmer has one outing, so that baskets often hold several of its clips. */
const outingOf = (filmerId: string): string => filmerId;

export const publish = to(aFilmer, async (world, filmerId) =>
  world.clips.push(
    await world.stock(filmerId, aPrice(world), { id: world.dice.uuid(), outingId: outingOf(filmerId) }),
  ),
);

async function deliver({ ctx }: World, { body, headers }: Webhook): Promise<void> {
  const event = await ctx.payments.readWebhook(Buffer.from(body), headers);
  if (event) await handleEvent(ctx, event);
}

const editClip = ({ ctx }: World, id: string, changes: Partial<ClipRow>): Promise<unknown> =>
  ctx.db
    .update(clips)
    .set(changes)
    .where(and(eq(clips.id, id), inArray(clips.state, ['published', 'withdrawn'])));

async function buy(world: World, buyerId: string): Promise<void> {
  const { ctx, dice } = world;
  const basket = [...new Set(Array.from({ length: 1 + dice.below(4) }, () => aClip(world) ?? []).flat())];
  const clipIds = basket.map(({ id }) => id);
  const priced = basket.map(({ filmerId, ...clip }) => {
    const offer = world.sessionPrices[filmerId];
    return {
      ...clip,
      filmer: { id: filmerId },
      sessionPrice: offer ? { ...offer, outingId: outingOf(filmerId) } : null,
    };
  });
  const order = {
    clipIds,
    amountJpy: totalJpy(priced),
    channel: 'web',
    locale: 'ja',
  } as const;
  // A second tab on the same basket leads to a double payment.
  for (const id of dice.chance(0.1) ? [dice.uuid(), dice.uuid()] : [dice.uuid()]) {
    const start = (): Promise<unknown> => startCheckout(ctx, buyerId, { ...order, id });
    await start().catch(start);
    world.unpaid.push(id);
  }
}

const leave = (group: 'buyers' | 'filmers'): Operation =>
  to(
    (world) => world.dice.take(world[group]),
    async (world, userId) => {
      await deleteAccount(world.ctx, userId);
      if (group === 'filmers') world.deletedFilmers.push(userId);
      await join(world, world[group]);
    },
  );

export const settle = ({ ctx }: World): Promise<unknown> => settleCommand.run(ctx, {});

/** A payout that this run lets go must leave its filmer owing nothing. */
async function payOut({ ctx, overpayments }: World): Promise<void> {
  const inFlight = await ctx.db
    .select()
    .from(payoutRows)
    .where(and(eq(payoutRows.state, 'requested'), isNotNull(payoutRows.releasedAt)));
  for (const { payout, filmer, outcome } of await runPayouts(ctx, { dryRun: false })) {
    if (outcome !== 'sent' || inFlight.some(({ id }) => id === payout)) continue;
    const { availableJpy } = await balanceOf(ctx.db, filmer, ctx.clock.now());
    if (availableJpy < 0) overpayments.push(`${payout} was ${-availableJpy} yen more than its filmer had`);
  }
}

/** Each with its weight. The provider refuses some, and so does the server. */
const operations: Record<string, [number, Operation]> = {
  publish: [50, publish],
  editPrice: [
    30,
    to(aClip, (world, clip) => editClip(world, clip.id, { priceJpy: (clip.priceJpy = aPrice(world)) })),
  ],
  setSessionPrice: [
    10,
    to(aFilmer, async ({ ctx, dice, sessionPrices }, filmerId) => {
      const offer = dice.chance(0.8)
        ? { priceJpy: 300 + dice.below(9000), maxClips: 2 + dice.below(3) }
        : null;
      await setSessionPrice(ctx, filmerId, outingOf(filmerId), offer);
      sessionPrices[filmerId] = offer;
    }),
  ],
  withdraw: [
    10,
    to(aClip, (world, { id }) =>
      editClip(world, id, { state: world.dice.chance(0.5) ? 'withdrawn' : 'published' }),
    ),
  ],
  removeClip: [5, to(aClip, ({ ctx }, { id }) => ctx.db.transaction((tx) => takeDownClip(ctx, tx, id)))],
  buy: [150, to(({ dice, buyers }) => dice.pick(buyers), buy)],
  pay: [
    110,
    to(
      ({ dice, unpaid }) => dice.take(unpaid),
      ({ bank, paid }, id) => bank.pay(id, 'paid').then(() => paid.push(id)),
    ),
  ],
  decline: [
    15,
    to(
      ({ dice, unpaid }) => dice.pick(unpaid),
      ({ bank }, id) => bank.pay(id, 'failed'),
    ),
  ],
  abandon: [10, ({ dice, unpaid }) => void dice.take(unpaid)],
  webhook: [190, to(({ dice, webhooks }) => dice.take(webhooks), deliver)],
  repeatWebhook: [50, to(({ dice, webhooks }) => dice.pick(webhooks), deliver)],
  loseWebhook: [30, ({ dice, webhooks }) => void dice.take(webhooks)],
  job: [
    30,
    to(
      ({ dice, jobs }) => dice.take(jobs),
      (_world, job) => job(),
    ),
  ],
  refundCheckout: [8, to(aPayment, ({ ctx }, id) => refundPurchases(ctx, id))],
  refundPurchase: [
    12,
    to(aPayment, async ({ ctx, dice }, checkoutId) => {
      const lines = await ctx.db
        .select()
        .from(purchases)
        .where(eq(purchases.checkoutId, checkoutId))
        .orderBy(purchases.clipId);
      await refundPurchases(ctx, dice.pick(lines)?.id ?? checkoutId);
    }),
  ],
  dashboardRefund: [
    8,
    to(aPayment, async (world, id) => {
      const payment = await world.ctx.payments.readCheckout(id);
      if (payment.status !== 'paid') return;
      const amountJpy = world.dice.chance(0.5) ? payment.amountJpy : 1 + world.dice.below(payment.amountJpy);
      await world.bank.refund(id, { id: world.dice.uuid(), amountJpy, ours: false });
    }),
  ],
  dispute: [
    8,
    to(aPayment, ({ bank, disputed }, id) => bank.dispute(id, 'open').then(() => disputed.push(id))),
  ],
  endDispute: [
    7,
    to(
      ({ dice, disputed }) => dice.take(disputed),
      ({ bank, dice }, id) => bank.dispute(id, dice.chance(0.5) ? 'won' : 'lost'),
    ),
  ],
  setUpAccount: [
    20,
    to(aFilmer, async ({ ctx, bank, dice }, filmerId) => {
      await openAccountPage(ctx, filmerId, 'web');
      await bank.setUpAccount(filmerId, dice.chance(0.8) ? 'open' : 'closed');
    }),
  ],
  mendDeletedAccount: [
    3,
    to(
      ({ deletedFilmers }) => deletedFilmers[0],
      async ({ ctx, bank, deletedFilmers }, filmerId) => {
        await openAccountPage(ctx, filmerId, 'web');
        await bank.setUpAccount(filmerId, 'open');
        deletedFilmers.shift();
      },
    ),
  ],
  requestPayout: [
    50,
    to(aFilmer, async ({ ctx, dice, payouts }, filmerId) => {
      const { availableJpy } = await balanceOf(ctx.db, filmerId, ctx.clock.now());
      const amountJpy = availableJpy + (dice.pick([0, 0, 0, 1, -1000]) ?? 0);
      payouts.push((await requestPayout(ctx, { id: dice.uuid(), filmerId, amountJpy })).id);
    }),
  ],
  runPayouts: [15, payOut],
  chooseMonthly: [
    3,
    to(aFilmer, ({ ctx, dice }, filmerId) => setMonthly(ctx.db, filmerId, dice.chance(0.5))),
  ],
  chargeFee: [
    5,
    ({ ctx, dice, fees }) =>
      void fees.push({
        id: dice.uuid(),
        kind: 'provider_fee',
        amountJpy: -1 - dice.below(500),
        at: ctx.clock.now(),
      }),
  ],
  settle: [3, settle],
  returnPayout: [
    3,
    to(
      ({ dice, payouts }) => dice.pick(payouts, 10),
      ({ bank, dice }, id) => bank.returnPayout(id, dice.pick([1 + dice.below(3000), Infinity])),
    ),
  ],
  deleteBuyer: [3, leave('buyers')],
  deleteFilmer: [2, leave('filmers')],
  reconcile: [15, ({ ctx }) => reconcile(ctx)],
  minutesPass: [30, (world) => world.pass(world.dice.below(20) * MINUTE_MS)],
  hoursPass: [10, (world) => world.pass(world.dice.below(36) * HOUR_MS)],
};

/** Every operation, as many times as its weight. */
export const deck = Object.entries(operations).flatMap(([name, [weight, run]]) =>
  Array.from({ length: weight }, () => ({ name, run })),
);
