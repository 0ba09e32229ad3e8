import { AsyncLocalStorage } from 'node:async_hooks';
import type { ChildProcess } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { getPriority, setPriority } from 'node:os';

/** Someone is looking at a spinner, someone has just sent the work, or nobody is waiting for it. */
type Urgency = 'interactive' | 'fresh' | 'background';

interface Turn {
  /** Whose work it is: as a rule, a filmer's id. */
  owner: string;
  urgency: Urgency;
}

/** Added to this process's own niceness. Each step gives away a fifth of a contested core, and nothing of an idle one. */
const NICENESS = { interactive: 1, fresh: 4, hogging: 15, background: 19 };
/** An owner's load is how many programs they had running, averaged over about this long. */
const MEMORY_MS = 5000;
/** Loads this close count as equal. */
const SLACK = 0.05;
/** Programs this old all step back, so that a newer long job cannot starve an older one. */
const HOGGING_MS = 30_000;
const REVIEW_EVERY_MS = 1000;

interface Program {
  pid: number;
  startedAt: number;
  niceness: number;
}

interface Account {
  load: number;
  countedAt: number;
  running: Set<Program>;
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
    const { size } = account.running;
    account.load = size + (account.load - size) * Math.exp((account.countedAt - now) / MEMORY_MS);
    account.countedAt = now;
    if (size === 0 && account.load < SLACK) accounts.delete(owner);
  }
}

/** Whoever has had the least lately goes first. Only a privileged process could raise a priority, so the others step back. */
function review(): void {
  count();
  const busy = [...accounts.values()].filter(({ running }) => running.size > 0);
  const lightest = Math.min(...busy.map(({ load }) => load));
  for (const { load, running } of busy) {
    for (const program of running) {
      const hogs = load > lightest + SLACK || performance.now() - program.startedAt > HOGGING_MS;
      const due = hogs ? NICENESS.hogging : NICENESS.fresh;
      if (program.niceness >= due) continue;
      program.niceness = due;
      renice(program.pid, due);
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
  const program = { pid, startedAt: performance.now(), niceness: 0 };
  const account = accounts.get(owner) ?? { load: 0, countedAt: program.startedAt, running: new Set() };
  accounts.set(owner, account);
  account.running.add(program);
  review();
  const reviews = setInterval(review, REVIEW_EVERY_MS).unref();
  child.once('exit', () => {
    clearInterval(reviews);
    count();
    account.running.delete(program);
  });
}
