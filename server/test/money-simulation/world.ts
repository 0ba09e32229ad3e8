import { hash } from 'node:crypto';
import type { SessionPrice } from '@surf/core/clips';
import { plusMs } from '@surf/core/common';
import type { Context } from '../../src/features/context.ts';
import type { Movement, Payments } from '../../src/services/payments/index.ts';
import type { Bank } from '../../src/services/payments/stand-in/bank.ts';
import { standInPayments, type Webhook } from '../../src/services/payments/stand-in/index.ts';
import { openStock } from '../market.ts';
import type { TestServer } from '../server.ts';
import { unbookedPayouts } from './compare.ts';

export class Crash extends Error {}

interface Dice {
  below(limit: number): number;
  chance(share: number): boolean;
  uuid(): string;
  /** One of the last `among` items. */
  pick<Item>(items: Item[], among?: number): Item | undefined;
  take<Item>(items: Item[]): Item | undefined;
}

function seededDice(seed: number): Dice {
  let throws = 0;
  const hex = (): string => hash('sha256', `${seed}/${throws++}`);
  const below = (limit: number): number => parseInt(hex().slice(0, 12), 16) % Math.max(1, limit);
  return {
    below,
    chance: (share) => below(1000) < share * 1000,
    uuid: () => hex().replace(/(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5'),
    pick: (items, among = items.length) => items.at(-1 - below(Math.min(among, items.length))),
    take: (items) => items.splice(below(items.length), 1)[0],
  };
}

export interface World {
  ctx: Context;
  dice: Dice;
  bank: Bank;
  stock: Awaited<ReturnType<typeof openStock>>;
  pass(ms: number): void;
  /** The share of the provider's calls that end in a crash, before or after they take effect. */
  crashRate: number;
  webhooks: Webhook[];
  jobs: (() => Promise<void>)[];
  buyers: string[];
  filmers: string[];
  /** Those whom the operator has not yet helped to a working payout account. */
  deletedFilmers: string[];
  clips: { id: string; filmerId: string; priceJpy: number }[];
  /** By filmer. */
  sessionPrices: Record<string, SessionPrice | null>;
  unpaid: string[];
  paid: string[];
  disputed: string[];
  payouts: string[];
  /** The fees that the provider has charged. */
  fees: Movement[];
  /** Money that was seen to leave when it should not have. */
  overpayments: string[];
}

/** Changes how the server's calls reach the provider, to plant a fault. */
export type Fault = (payments: Payments) => Partial<Payments>;

/** Takes over a server's clock, provider and queue, so that the seed alone decides what happens and in what order. */
export async function openWorld({ ctx }: TestServer, seed: number, fault?: Fault): Promise<World> {
  const dice = seededDice(seed);
  // Close to the end of the early rate's window, so that filmers on both rates arise.
  let now = new Date('2026-12-28T09:00:00+09:00');
  ctx.clock = { now: () => now };
  const standIn = standInPayments(ctx, (webhook) => Promise.resolve(void world.webhooks.push(webhook)));
  const watched: Payments = {
    ...standIn,
    movementsSince: (time) => Promise.resolve(world.fees.filter(({ at }) => at >= time)),
    async sendPayout(request) {
      for (const id of await unbookedPayouts(ctx.db, request))
        world.overpayments.push(`${request.payoutId} was sent while the books lacked payout ${id}`);
      return standIn.sendPayout(request);
    },
  };
  const provider = { ...watched, ...fault?.(watched) };
  const crashing =
    <Input, Output>(call: (input: Input) => Promise<Output>) =>
    async (input: Input): Promise<Output> => {
      if (!dice.chance(world.crashRate)) return call(input);
      if (dice.chance(0.7)) await call(input);
      throw new Crash('The process died');
    };
  ctx.payments = {
    ...provider,
    createCheckout: crashing(provider.createCheckout),
    readCheckout: crashing(provider.readCheckout),
    refund: crashing(provider.refund),
    createAccount: crashing(provider.createAccount),
    sendPayout: crashing(provider.sendPayout),
    readPayout: crashing(provider.readPayout),
    movementsSince: crashing(provider.movementsSince),
    eventsSince: crashing(provider.eventsSince),
  };
  ctx.queue = {
    ...ctx.queue,
    send(_db, job, data) {
      // Mail, pushes and file clean-up move no money.
      if (job.name === 'settle-checkout')
        world.jobs.push(() => job.run(ctx, data, new AbortController().signal));
      return Promise.resolve();
    },
  };
  const world: World = {
    ctx,
    dice,
    bank: standIn.bank,
    stock: await openStock(ctx),
    pass: (ms) => void (now = plusMs(now, ms)),
    crashRate: 0.1,
    ...{
      webhooks: [],
      jobs: [],
      buyers: [],
      filmers: [],
      deletedFilmers: [],
      clips: [],
      sessionPrices: {},
      unpaid: [],
      paid: [],
      disputed: [],
      payouts: [],
      fees: [],
      overpayments: [],
    },
  };
  return world;
}
