import { expect, test } from 'vitest';
import { overlookMissedEvents, simulateMoney } from '../../../test/money-simulation/index.ts';

const [SEED, OPERATIONS] = [1, 700];

test('after crashes, restores and unruly webhooks the audit is clean, and the books equal the provider’s', async () => {
  const { mismatches, books, restores, discounted } = await simulateMoney(SEED, OPERATIONS);
  expect([mismatches, restores]).toEqual([[], 2]);
  expect(discounted).toBeGreaterThan(0);
  expect(Object.keys(books)).toEqual(
    expect.arrayContaining(['sale', 'refund', 'repayment', 'dispute', 'payout_sent']),
  );
}, 240_000);

test('the simulation catches a server that overlooks lost webhooks', async () => {
  const { mismatches } = await simulateMoney(SEED, 200, overlookMissedEvents);
  expect(mismatches).toContainEqual(expect.stringMatching(/the provider has \d+ yen and the books \d+/));
}, 240_000);
