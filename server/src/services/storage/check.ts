import type { Storage } from './storage.ts';

/** Throws unless the store takes a file. */
export async function checkWritable(storage: Storage): Promise<void> {
  const key = 'health/probe';
  await storage.put(key, Buffer.alloc(64 * 1024));
  await storage.remove(key);
}
