import { expect, test, vi } from 'vitest';
import { takingTurns } from './turns.ts';

test('one account’s thirty requests keep nobody else waiting, and are dropped when it leaves', async () => {
  const [inTurn, gate, left] = [takingTurns(), Promise.withResolvers(), new AbortController()];
  const decode = vi.fn(() => gate.promise);
  const greedy = Promise.allSettled(Array.from({ length: 30 }, () => inTurn('greedy', decode, left.signal)));
  expect(await inTurn('other', async () => 'frame')).toBe('frame');
  left.abort();
  gate.resolve();
  await greedy;
  expect(decode).toHaveBeenCalledTimes(2);
});
