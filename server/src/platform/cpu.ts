import { AsyncLocalStorage } from 'node:async_hooks';
import type { ChildProcess } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { getPriority, setPriority } from 'node:os';

/** Someone is looking at a spinner, someone has just sent the work, or nobody is waiting for it. */
export type Urgency = 'interactive' | 'fresh' | 'background';

interface Turn {
  /** Whose work it is: as a rule, a filmer's id. */
  owner: string;
  urgency: Urgency;
}

/** Added to this process's own niceness. Each step gives away a fifth of a contested core, and nothing of an idle one. */
const NICENESS = { interactive: 1, fresh: 4, hogging: 15, background: 19 };
/** Owners whose programs have run for times this close count as equals. */
const SLACK_MS = 300;
/** From here on owners share alike, so that a newer long job cannot starve an older one. */
const HOGGING_MS = 30_000;
/** The next of a filmer's 200 clips starts well within this, and so inherits the account. */
const FORGET_AFTER_MS = 5000;
const REVIEW_EVERY_MS = 1000;

interface Account {
  /** The running time of its programs, added up. */
  usedMs: number;
  countedAt: number;
  busyAt: number;
  /** The niceness of each running program, by process id. */
  running: Map<number, number>;
}

const turns = new AsyncLocalStorage<Turn>();
const accounts = new Map<string, Account>();

/** Programs that `work` starts count as this owner's. Outside any turn they are interactive. */
export const inCpuTurn = <T>(turn: Turn, work: () => T): T => turns.run(turn, work);

function renice(pid: number, niceness: number): void {
  try {
    // On Linux a niceness belongs to one thread.
    const threads = process.platform === 'linux' ? readdirSync(`/proc/${pid}/task`).map(Number) : [pid];
    for (const thread of threads) setPriority(thread, Math.min(19, getPriority() + niceness));
  } catch {
    // It has just ended.
  }
}

function count(): void {
  const now = performance.now();
  for (const [owner, account] of accounts) {
    account.usedMs += account.running.size * (now - account.countedAt);
    account.countedAt = now;
    if (account.running.size > 0) account.busyAt = now;
    else if (now - account.busyAt > FORGET_AFTER_MS) accounts.delete(owner);
  }
}

/** Whoever has had the least goes first. Only a privileged process could raise a priority, so the others step back. */
function review(): void {
  count();
  const busy = [...accounts.values()].filter(({ running }) => running.size > 0);
  const allowedMs = Math.min(HOGGING_MS, ...busy.map(({ usedMs }) => usedMs + SLACK_MS));
  for (const { usedMs, running } of busy) {
    const due = usedMs > allowedMs ? NICENESS.hogging : NICENESS.fresh;
    for (const [pid, niceness] of running) {
      if (niceness >= due) continue;
      running.set(pid, due);
      renice(pid, due);
    }
  }
}

/** Gives a program that has just been started its fair share of the cores, for as long as it runs. */
export function shareCpuWith(child: ChildProcess): void {
  const { pid } = child;
  if (!pid) return;
  const { owner, urgency } = turns.getStore() ?? { owner: '', urgency: 'interactive' };
  if (urgency !== 'fresh') return renice(pid, NICENESS[urgency]);

  count();
  const now = performance.now();
  const account: Account = accounts.get(owner) ?? {
    usedMs: 0,
    countedAt: now,
    busyAt: now,
    running: new Map(),
  };
  accounts.set(owner, account);
  account.running.set(pid, 0);
  review();
  const reviews = setInterval(review, REVIEW_EVERY_MS).unref();
  child.once('exit', () => {
    clearInterval(reviews);
    count();
    account.running.delete(pid);
  });
}
