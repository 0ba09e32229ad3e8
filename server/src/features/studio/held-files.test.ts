import { expect, test } from 'vitest';
import { withHeldFile } from './held-files.ts';

test('a file is fetched once for many steps, and let go when others crowd it out', async () => {
  const events = [];
  const storage = {
    async withFile(key, work) {
      events.push(`fetch ${key}`);
      if (key === 'missing') throw new Error('no such file');
      await work(`/copy/${key}`);
      events.push(`drop ${key}`);
    },
  };
  const step = (key) => withHeldFile(storage, key, async (path) => path);
  expect([...(await Promise.all([step('a'), step('a')])), await step('a')]).toEqual(Array(3).fill('/copy/a'));
  expect(events).toEqual(['fetch a']);

  for (const key of ['b', 'c', 'd', 'e']) await step(key);
  await expect.poll(() => events).toContain('drop a');

  for (let attempt = 0; attempt < 2; attempt++) await expect(step('missing')).rejects.toThrow('no such file');
  expect(events.filter((event) => event === 'fetch missing')).toHaveLength(2);
});
