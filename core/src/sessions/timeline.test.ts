import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../common/index.ts';
import { checkedOut, fromClockTimes, hasLeft, placeCheckIn, type Session } from './index.ts';

const at = (minute: number) => new Date(Date.UTC(2027, 0, 1) + minute * MINUTE_MS).toISOString();

function play(writes) {
  const sessions = new Map<string, Session>();
  for (const { id, start, length, out } of writes) {
    const known = sessions.get(id);
    if (out && known) sessions.set(id, checkedOut(known, { at: at(start + length) }));
    if (out || known) continue;
    const { added, ended } = placeCheckIn([...sessions.values()], { id, spotId: 'spot', at: at(start) });
    for (const session of [...ended, added]) sessions.set(session.id, session);
  }
  return [...sessions.values()].sort((a, b) => a.startAt.localeCompare(b.startAt));
}

test('check-ins and check-outs give one log, in whatever order and however often they arrive', () => {
  const surfs = fc.uniqueArray(
    fc.record({ id: fc.uuid(), start: fc.nat(900), length: fc.option(fc.nat(400), { nil: undefined }) }),
    { selector: ({ start }) => start, minLength: 1, maxLength: 7 },
  );
  const deliveries = surfs.chain((list) => {
    const ins = list.map((surf, index) => ({ ...surf, id: String(index) }));
    const outs = ins.filter(({ length }) => length !== undefined).map((surf) => ({ ...surf, out: true }));
    const all = [...ins, ...outs, ...ins, ...outs];
    return fc.record({
      inOrder: fc.constant([...ins.toSorted((a, b) => a.start - b.start), ...outs]),
      // A check-out that overtakes its check-in is refused, so the device sends it again.
      shuffled: fc.shuffledSubarray(all, { minLength: all.length }).map((writes) => [...writes, ...outs]),
    });
  });
  fc.assert(
    fc.property(deliveries, ({ inOrder, shuffled }) => {
      const spans = (sessions) => sessions.map(({ id, startAt, endAt }) => [id, startAt, endAt]);
      const log = play(shuffled);
      expect(spans(log)).toEqual(spans(play(inOrder)));
      log.slice(0, -1).forEach((session, index) => {
        expect(session.state).toBe('closed');
        expect(session.endAt <= log[index + 1].startAt).toBe(true);
        expect(Date.parse(session.endAt) - Date.parse(session.startAt)).toBeLessThanOrEqual(4 * HOUR_MS);
      });
    }),
    { seed: 3, numRuns: 500 },
  );
});

test('a night surf ends on the next day, and a mistyped end does not', () => {
  const endOf = (start, end) =>
    fromClockTimes({ day: '2026-12-31', start, end }, 'Asia/Tokyo').endAt.toISOString();
  expect(endOf('23:00', '01:00')).toBe('2026-12-31T16:00:00.000Z');
  expect(endOf('17:30', '00:30')).toBe('2026-12-31T15:30:00.000Z');
  expect(endOf('22:00', '07:00')).toBe('2026-12-31T22:00:00.000Z');
  expect(endOf('19:00', '18:30')).toBe('2026-12-31T09:30:00.000Z');
  expect(endOf('09:00', '07:00')).toBe('2026-12-30T22:00:00.000Z');
});

test('a rough fix does not count as leaving', () => {
  const spot = { lat: 35.3, lon: 139.4 };
  expect(hasLeft(spot, { lat: 35.33, lon: 139.4, accuracyM: 20 })).toBe(true);
  expect(hasLeft(spot, { lat: 35.33, lon: 139.4, accuracyM: 3000 })).toBe(false);
  expect(hasLeft(spot, { lat: 35.315, lon: 139.4, accuracyM: 5 })).toBe(false);
});
