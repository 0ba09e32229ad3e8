import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { litterPhoto, sceneryPhoto } from '../../../../test/photos.ts';
import { startServer } from '../../../../test/server.ts';
import { spots } from '../../spots/index.ts';

let server, litter, scenery, spot;
beforeAll(async () => {
  [server, litter, scenery] = await Promise.all([startServer(), litterPhoto(), sceneryPhoto()]);
  spot = await server.spot();
});
afterAll(() => server.stop());

async function send(person, body, id = randomUUID()) {
  const { uploadUrl } = await person.api.cleanup.start({ id, lat: spot.lat, lon: spot.lon });
  return (await fetch(uploadUrl, { method: 'PUT', body })).json();
}
const triesOf = async (person) => (await person.api.accounts.me()).artTries;

test('one photo counts in each Japanese day, even when several arrive together', async () => {
  server.clock.set('2027-03-01T23:59:59+09:00');
  const person = await server.person();
  const replies = await Promise.all(Array.from({ length: 8 }, () => send(person, litter)));
  expect(replies.filter(({ accepted }) => accepted)).toEqual([
    { accepted: true, reason: 'litter', message: 'Accepted: +2 tries' },
  ]);
  expect(replies.filter(({ code }) => code === 'already_today')).toHaveLength(7);
  expect(await person.api.cleanup.today()).toEqual({ nextAt: '2027-03-01T15:00:00.000Z' });
  server.clock.advance(1000);
  expect(await send(person, litter)).toMatchObject({ accepted: true });
  expect(await triesOf(person)).toBe(4);
});

test('a photo sent again after a lost reply gets its verdict and no more tries', async () => {
  const [person, id] = [await server.person(), randomUUID()];
  expect(await send(person, litter, id)).toEqual(await send(person, litter, id));
  expect(await triesOf(person)).toBe(2);
  expect(await send(await server.person(), litter, id)).toMatchObject({ code: 'id_taken' });
});

test('a clean-up counts within 2 km of a spot and no further', async () => {
  const { cleanup } = (await server.person()).api;
  const { id: spotId } = spot;
  await server.ctx.db.update(spots).set({ lat: 20, lon: 140 }).where(eq(spots.id, spotId));
  const northBy = (metres) => cleanup.start({ id: randomUUID(), lat: 20 + metres / 111_195, lon: 140 });
  await expect(northBy(1990)).resolves.toHaveProperty('uploadUrl');
  await expect(northBy(2010)).rejects.toMatchObject({ code: 'not_at_beach' });
  await expect(cleanup.start({ id: randomUUID() })).rejects.toHaveProperty('status');
  spot = { lat: 20, lon: 140 };
});

test('a photo dated yesterday is refused, and one dated now in any zone is not', async () => {
  server.clock.set('2027-03-05T10:00:00+09:00');
  const person = await server.person();
  const dated = (DateTimeOriginal) => sharp(litter).withExif({ IFD2: { DateTimeOriginal } }).toBuffer();
  expect(await send(person, await dated('2027:03:04 10:00:00'))).toMatchObject({
    accepted: false,
    reason: 'old',
  });
  expect(await send(person, await dated('2027:03:04 15:00:00'))).toMatchObject({ accepted: true });
});

test('a refusal says what to do, and attempts are limited', async () => {
  const person = await server.person();
  for (let attempt = 0; attempt < 10; attempt++)
    expect(await send(person, scenery)).toMatchObject({
      accepted: false,
      message: expect.stringContaining('Point the camera down'),
    });
  expect(await send(person, litter)).toMatchObject({ code: 'too_many_requests' });
  expect(await triesOf(person)).toBe(0);
});

test('huge, corrupt and non-image uploads are refused, and leave the day open', async () => {
  const person = await server.person();
  const vast = await sharp({ create: { width: 8, height: 8, channels: 3, background: '#888' } })
    .jpeg()
    .toBuffer();
  // The header's height and width now claim 900 megapixels.
  vast.writeUInt32BE(0x7530_7530, vast.indexOf(Buffer.from([0xff, 0xc0])) + 5);
  expect(await send(person, vast)).toMatchObject({ code: 'image_too_large' });
  expect(await send(person, Buffer.alloc(15_000_001))).toMatchObject({ code: 'image_too_large' });
  for (const body of [litter.subarray(0, 3000), '<svg xmlns="http://www.w3.org/2000/svg"/>', ''])
    expect(await send(person, body)).toMatchObject({ code: 'image_unreadable' });
  expect(await send(person, litter)).toMatchObject({ accepted: true });
});
