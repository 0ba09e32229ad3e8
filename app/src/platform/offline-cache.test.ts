import { serializeWithinBudget } from './offline-cache';

const query = (queryHash, dataUpdatedAt, data, meta) => ({ queryHash, meta, state: { dataUpdatedAt, data } });
const saved = (...queries) =>
  JSON.parse(serializeWithinBudget({ clientState: { queries } })).clientState.queries;

test('when the cache is too large, the oldest lists that are not essential are left out', () => {
  const large = 'x'.repeat(900_000);
  const kept = saved(
    query('spots', 1, large, { essential: true }),
    query('old', 2, large),
    query('new', 3, large),
  );
  expect(kept.map(({ queryHash }) => queryHash)).toEqual(['spots', 'new']);
});

test('a long list keeps its first pages', () => {
  const pages = [1, 2, 3, 4, 5, 6, 7];
  const [{ state }] = saved(query('log', 1, { pages, pageParams: pages }));
  expect(state.data).toEqual({ pages: [1, 2, 3, 4, 5], pageParams: [1, 2, 3, 4, 5] });
});
