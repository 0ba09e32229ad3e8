import type { Storage } from '../../services/storage/index.ts';

const IDLE_MS = 60_000;
const MOST_IDLE = 4;

interface Hold {
  path: Promise<string>;
  users: number;
  idle?: NodeJS.Timeout;
  release: () => void;
}

/** Least recently used first. */
const holds = new Map<string, Hold>();

function hold(storage: Storage, key: string): Hold {
  const [path, done] = [Promise.withResolvers<string>(), Promise.withResolvers<void>()];
  const held: Hold = {
    path: path.promise,
    users: 0,
    release() {
      clearTimeout(held.idle);
      if (holds.get(key) === held) holds.delete(key);
      done.resolve();
    },
  };
  storage
    .withFile(key, (file) => (path.resolve(file), done.promise))
    .catch((error: unknown) => {
      held.release();
      path.reject(error);
    });
  return held;
}

/** Like `withFile`, but keeps the file for a while, since a remote store would send it whole for every step. */
export async function withHeldFile<T>(
  storage: Storage,
  key: string,
  work: (path: string) => Promise<T>,
): Promise<T> {
  const held = holds.get(key) ?? hold(storage, key);
  holds.delete(key);
  holds.set(key, held);
  clearTimeout(held.idle);
  held.users++;
  try {
    return await work(await held.path);
  } finally {
    if (--held.users === 0) held.idle = setTimeout(held.release, IDLE_MS).unref();
    const idle = [...holds.values()].filter(({ users }) => users === 0);
    for (const oldest of idle.slice(0, -MOST_IDLE)) oldest.release();
  }
}
