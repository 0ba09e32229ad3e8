import type { Router } from '@koa/router';
import type { AnyRouter } from '@orpc/server';
import type { contract } from '@surf/core/contract';
import type { Db } from '../platform/database/index.ts';
import type { JobSpec } from '../platform/queue.ts';
import type { Audit } from './audit.ts';
import type { Context, DomainEvent } from './context.ts';
import type { DataRule } from './data-rule.ts';

export type Job<Data extends object = object> = JobSpec<Context, Data>;

export interface Listener<Payload = unknown> {
  event: DomainEvent<Payload>;
  handle(ctx: Context, tx: Db, payload: Payload): Promise<void>;
}

/** Listeners run inside the emitter's transaction, so they only write rows and send jobs. */
export const on = <Payload>(
  event: DomainEvent<Payload>,
  handle: Listener<Payload>['handle'],
): Listener<Payload> => ({
  event,
  handle,
});

export interface CommandResult {
  summary: string;
  /** Printed as a table, or with `--json` as JSON. */
  rows?: Record<string, unknown>[];
  /** Makes the command exit non-zero. */
  failed?: boolean;
}

/** An operator's `surf` command. It runs inside the server when one is using the data folder. */
export interface Command {
  /** Words, then arguments: `spots import <file>`. An argument named `file` or `dir` arrives as an absolute path. */
  usage: string;
  description: string;
  /** Descriptions by flag: `{ '--dry-run': 'Change nothing' }`. */
  options?: Record<string, string>;
  /** `input` holds the arguments and options by camel-case name; parse it with zod. */
  run(ctx: Context, input: Record<string, unknown>): Promise<CommandResult>;
}

/** Everything that one feature adds to the server. */
export interface Feature {
  /** Implements the feature's routes, under their subjects in the contract. */
  routes?: Partial<Record<keyof typeof contract, AnyRouter>>;
  /** Adds routes outside the JSON API: uploads, webhooks and pages. */
  mount?: (router: Router, ctx: Context) => void;
  jobs?: Job[];
  listeners?: Listener[];
  commands?: Command[];
  data?: DataRule[];
  audits?: Audit[];
  /** Parts of the feature that have a folder of their own. */
  parts?: Feature[];
  /** Runs at every start, on every node, before requests are served. */
  prepare?: (ctx: Context) => Promise<void>;
}
