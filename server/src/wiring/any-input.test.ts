import * as fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { useEverything } from '../../test/belongings.ts';
import { callRoute, listRoutes } from '../../test/routes.ts';
import { startServer } from '../../test/server.ts';

const RUNS = Number(process.env.PROPERTY_RUNS ?? 20);
const routes = (await listRoutes()).toSorted(
  (a, b) => (a.name === 'profile.deleteAccount') - (b.name === 'profile.deleteAccount'),
);
let server, person, ids, realIds;

beforeAll(async () => {
  server = await startServer();
  person = await server.person('Beach camera');
  ids = await useEverything(server, person);
  const { spotId, boughtId, shareToken, ...others } = ids;
  realIds = [spotId, boughtId, person.id, ...Object.values(others)];
});
afterAll(() => server.stop());

const oddText = fc.oneof(
  fc.constantFrom(
    '',
    '\0',
    'a\0b',
    '\ud800',
    '🌊‍‮鵠沼',
    "'; --",
    '%',
    '%zz',
    '../',
    '__proto__',
    'x'.repeat(5000),
  ),
  fc.string({ unit: 'binary' }),
);
const oddNumber = fc.constantFrom(0, -1, 0.5, 5e-324, 2 ** 31, 2 ** 53 - 1, -(2 ** 53 - 1), 1e308);
const anything = fc.oneof(oddText, oddNumber, fc.constantFrom(null, true, [], {}, [[]], { a: '\0' }));
const times = [
  '2026-11-01T08:00:00+09:00',
  '2026-11-01T09:00:00+09:00',
  '1990-01-01T00:00:00+23:59',
  '2099-12-31T23:59:59.999999999-23:59',
  '2026-11-01T08:00:00+16:00',
  `2026-11-01T08:00:00.${'1'.repeat(200)}Z`,
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59Z',
];

/** A list's cursor is a sort key in JSON: a number, or a few times, ids, flags and ranks. */
const asCursor = (key) => Buffer.from(JSON.stringify(key)).toString('base64url');
const oddKeys = (id) => [
  ...times.flatMap((time) => [
    [time, id],
    [time, id, false, time, id],
  ]),
  2 ** 31,
  -1,
  [],
  null,
];

/** Mostly values of the right shape, so that requests get past validation and reach the database. */
function valuesFor(schema, name) {
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map((choice) => valuesFor(choice, name)));
  if (schema.enum ?? schema.const !== undefined) return fc.constantFrom(...(schema.enum ?? [schema.const]));
  if (schema.format === 'uuid')
    return fc.oneof(
      fc.uuid(),
      fc.constantFrom(...realIds),
      fc.constant(name === 'spotId' ? realIds[0] : realIds[1]),
    );
  if (schema.format === 'date-time') return fc.constantFrom(...times);
  if (schema.format === 'date') return fc.constantFrom(...times.map((time) => time.slice(0, 10)));
  if (schema.type === 'boolean') return fc.boolean();
  if (schema.type === 'integer' || schema.type === 'number')
    return fc.oneof(fc.constantFrom(schema.minimum ?? 1, schema.maximum ?? 1000), oddNumber);
  if (schema.type === 'array') return fc.array(valuesFor(schema.items ?? {}, name), { maxLength: 3 });
  if (schema.type !== 'object') return schema.type === 'string' ? oddText : anything;
  const fields = Object.entries(schema.properties ?? {}).map(([field, inner]) => [
    field,
    fc.oneof({ weight: 9, arbitrary: valuesFor(inner, field) }, { weight: 1, arbitrary: anything }),
  ]);
  return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
}

test.for(routes.filter(({ input }) => input.properties.cursor))(
  '$name answers any cursor without a server error',
  async (route) => {
    const token = await person.accessToken();
    const known = {
      ...ids,
      id: route.path.startsWith('/outings') ? ids.outingId : ids.spotId,
      token: ids.shareToken,
      day: '2026-11-01',
    };
    const input = Object.fromEntries(route.input.required.map((name) => [name, known[name]]));
    for (const key of oddKeys(ids.spotId)) {
      const response = await callRoute(server.url, route, { ...input, cursor: asCursor(key) }, token);
      expect(response.status, `${JSON.stringify(key)}: ${await response.text()}`).not.toBe(500);
    }
  },
);

test.for(routes)('$name answers any input without a server error', async (route) => {
  const token = await person.accessToken();
  const numRuns = Object.keys(route.input.properties).length > 0 ? RUNS : 1;
  await fc.assert(
    fc.asyncProperty(valuesFor(route.input), async (input) => {
      const response = await callRoute(server.url, route, input, token);
      expect(response.status, await response.text()).not.toBe(500);
    }),
    { seed: 2027, numRuns, endOnFailure: true },
  );
});
