import { availableParallelism } from 'node:os';
import pLimit, { type LimitFunction } from 'p-limit';
import { inCpuTurn } from './cpu.ts';

const AT_ONCE_EACH = 2;
/** A 4K decode takes some 400 MB. There is always room beside one account's share. */
const AT_ONCE = availableParallelism() + AT_ONCE_EACH;

export type TakeTurn = <T>(owner: string, work: () => Promise<T>, signal?: AbortSignal) => Promise<T>;

/** A line for heavy work that requests wait on. Accounts take turns in it, and work whose caller has gone is passed over. */
export function takingTurns(): TakeTurn {
  const everyone = pLimit(AT_ONCE);
  const lines = new Map<string, { own: LimitFunction; unfinished: number }>();
  return async (owner, work, signal) => {
    const line = lines.get(owner) ?? { own: pLimit(AT_ONCE_EACH), unfinished: 0 };
    lines.set(owner, line);
    line.unfinished++;
    try {
      return await line.own(() =>
        everyone(() => {
          signal?.throwIfAborted();
          return inCpuTurn({ owner, urgency: 'fresh' }, work);
        }),
      );
    } finally {
      if (--line.unfinished === 0) lines.delete(owner);
    }
  };
}

/** Those who ask for one key while it is being made share that work. */
export function sharingWork<T>(): (key: string, make: () => Promise<T>) => Promise<T> {
  const making = new Map<string, Promise<T>>();
  return (key, make) => {
    const made = making.get(key) ?? make().finally(() => making.delete(key));
    making.set(key, made);
    return made;
  };
}
