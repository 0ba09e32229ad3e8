import { hash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import {
  MAX_CLIP_BYTES,
  MAX_UNFINISHED_BYTES,
  ORIGINAL_DUE_HOURS,
  REFUSED_KEPT_DAYS,
  type NewClip,
  type OwnClip,
} from '@surf/core/clips';
import { DAY_MS, HOUR_MS } from '@surf/core/common';
import { eq, sql } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { buyClips, openCheckout, publishClip, sendBytes } from '../../../test/actions.ts';
import { badFiles, fileHolding, H264, lavfi, withUnknownAudio } from '../../../test/odd-videos.ts';
import { startServer, type Person, type TestServer } from '../../../test/server.ts';
import { generateVideo, sampleVideo } from '../../../test/videos.ts';
import { onlyRow } from '../../platform/database/index.ts';
import { probeVideo } from '../../services/video/index.ts';
import { expireUploads } from './expire.ts';
import { removeClip } from '../clips/lifecycle.ts';
import { processClip, queueProcessing } from './process.ts';
import { clips } from '../clips/tables.ts';

let server: TestServer;
let filmer: Person;
let surfer: Person;
let spotId: string;
const recordedStart = '2026-07-01T07:42:00.000Z';

beforeAll(async () => {
  server = await startServer();
  spotId = (await server.spot()).id;
});
beforeEach(async () => {
  server.clock.set(null);
  [filmer, surfer] = [await server.person(), await server.person()];
});
afterAll(() => server.stop());

interface Begun extends OwnClip {
  uploadUrl: string;
  bytes: Buffer;
  request: NewClip;
}

async function begin(file: string, details: Partial<NewClip> = {}): Promise<Begun> {
  const bytes = await readFile(file);
  const defaults = { id: randomUUID(), spotId, recordedStart, priceJpy: 1000, fileName: 'ride.mp4' };
  const request = { ...defaults, sizeBytes: bytes.length, ...details };
  return { ...(await filmer.api.clips.create(request)), bytes, request };
}

async function afterJobs({ id }: { id: string }): Promise<OwnClip> {
  await server.idle();
  return filmer.api.clips.get({ id });
}

async function finish(clip: Begun): Promise<OwnClip> {
  await sendBytes(clip.uploadUrl, clip.bytes);
  return afterJobs(clip);
}

async function sendCopy({ id }: Begun, file: string): Promise<OwnClip> {
  const bytes = await readFile(file);
  const original = { width: 1920, height: 1080, fps: 60 };
  const { uploadUrl } = await filmer.api.clips.startCopy({
    id,
    copyId: randomUUID(),
    sizeBytes: bytes.length,
    original,
  });
  await sendBytes(String(uploadUrl), bytes);
  return afterJobs({ id });
}

const head = (url: string): Promise<Response> =>
  fetch(url, { method: 'HEAD', headers: { 'Tus-Resumable': '1.0.0' } });
const bytesAt = async (url: string | null): Promise<Buffer> =>
  Buffer.from(await (await fetch(String(url))).arrayBuffer());

async function filesOf({ id }: { id: string }): Promise<string[]> {
  await server.idle();
  const files = await readdir(server.ctx.settings.SURF_DATA_DIR, { recursive: true });
  return files
    .filter((file) => file.includes(id))
    .map((file) => file.split(id)[1] ?? '')
    .sort();
}

async function buyAndDownload(clip: OwnClip): Promise<Buffer> {
  await buyClips(surfer, clip);
  const headers = { authorization: `Bearer ${await surfer.accessToken()}` };
  const reply = await fetch(`${server.url}/api/clips/${clip.id}/download`, { headers });
  return bytesAt(((await reply.json()) as { url: string }).url);
}

describe('an upload', () => {
  test('resumes on a fresh link, takes its checksum late, and sells every track unchanged', async () => {
    const clip = await begin(await withUnknownAudio());
    await sendBytes(clip.uploadUrl, clip.bytes.subarray(0, 1000));
    server.clock.advance(HOUR_MS);
    expect((await head(clip.uploadUrl)).status).toBe(403);

    const { uploadUrl } = await filmer.api.clips.create(clip.request);
    expect((await head(uploadUrl)).headers.get('Upload-Offset')).toBe('1000');
    await filmer.api.clips.setChecksum({ id: clip.id, sha256: hash('sha256', clip.bytes) });
    await sendBytes(uploadUrl, clip.bytes.subarray(1000), 1000);
    const published = await afterJobs(clip);
    expect(published).toMatchObject({ state: 'published', original: 'verified', recordedStart });
    expect((await buyAndDownload(published)).equals(clip.bytes)).toBe(true);

    await server.runJob(processClip, { clipId: clip.id, part: 'original' });
    expect(await filesOf(clip)).toEqual(['', '/master.mp4', '/preview.mp4', '/strip.jpg', '/thumb.jpg']);
    const late = filmer.api.clips.setChecksum({ id: clip.id, sha256: '0'.repeat(64) });
    await expect(late).rejects.toMatchObject({ code: 'checksum_too_late' });
  });

  test('whose last byte arrived just before a crash is finished by the next request', async () => {
    const file = await sampleVideo();
    const clip = await begin(file);
    await head(clip.uploadUrl);
    await server.ctx.storage.uploads.write(createReadStream(file), clip.id, 0);
    expect((await head(clip.uploadUrl)).headers.get('Upload-Offset')).toBe(String(clip.sizeBytes));
    expect((await afterJobs(clip)).state).toBe('published');
  });

  test('of the same file is one clip, until it fails its checksum', async () => {
    const details = { fingerprint: 'same-file', sha256: '0'.repeat(64) };
    const file = await sampleVideo();
    const [first, second] = await Promise.all([begin(file, details), begin(file, details)]);
    expect(second.id).toBe(first.id);
    expect((await filmer.api.clips.known({ fingerprints: ['same-file', 'other'] })).items).toMatchObject([
      { id: first.id },
    ]);
    expect((await surfer.api.clips.known({ fingerprints: ['same-file'] })).items).toEqual([]);

    expect(await finish(first)).toMatchObject({ state: 'removed', problem: 'checksum_mismatch' });
    expect((await begin(file, details)).id).not.toBe(first.id);
  });

  test('of MPEG-TS named .mp4 gives its buyer a real MP4 with the same frames', async () => {
    const file = await generateVideo('renamed.mp4', [
      '-i',
      await sampleVideo(),
      ...'-c:v copy -c:a ac3 -f mpegts'.split(' '),
    ]);
    const clip = await finish(await begin(file));
    const bought = await fileHolding('bought.mp4', await buyAndDownload(clip));
    expect(await probeVideo(bought)).toMatchObject({ container: 'mp4', audioTracks: [{ codec: 'aac' }] });
    const frames = async (video: string): Promise<string> =>
      readFile(
        await generateVideo('frames.md5', ['-i', video, '-an', '-fps_mode', 'passthrough', '-f', 'md5']),
        'utf8',
      );
    expect(await frames(bought)).toBe(await frames(await sampleVideo()));
    const own = await filmer.api.purchases.download({ id: clip.id });
    expect((await bytesAt(own.url)).equals(await readFile(file))).toBe(true);
  });

  test('that is cancelled, abandoned or taken down leaves nothing behind', async () => {
    const file = await sampleVideo();
    const [cancelled, abandoned, takenDown] = [await begin(file), await begin(file), await begin(file)];
    for (const clip of [cancelled, abandoned]) await sendBytes(clip.uploadUrl, clip.bytes.subarray(0, 1000));
    await finish(takenDown);
    await sendCopy(abandoned, file);

    await filmer.api.clips.cancel({ ids: [cancelled.id, takenDown.id] });
    expect((await head(cancelled.uploadUrl)).status).toBe(410);
    await server.runJob(expireUploads, {});
    expect([(await afterJobs(abandoned)).state, (await afterJobs(takenDown)).state]).toEqual([
      'published',
      'published',
    ]);

    await server.ctx.db.transaction((tx) => removeClip(server.ctx, tx, takenDown.id));
    server.clock.advance(ORIGINAL_DUE_HOURS * HOUR_MS);
    await server.runJob(expireUploads, {});
    const { items } = await filmer.api.clips.list({});
    expect(items.map((clip) => clip.problem).sort()).toEqual(['original_missing', 'taken_down']);
    for (const clip of [cancelled, abandoned, takenDown]) expect(await filesOf(clip)).toEqual([]);
  });

  test('is refused while too many are unfinished', async () => {
    const { id, request } = await begin(await sampleVideo());
    await server.ctx.db.update(clips).set({ sizeBytes: MAX_UNFINISHED_BYTES }).where(eq(clips.id, id));
    const another = { ...request, id: randomUUID() };
    await expect(filmer.api.clips.create(another)).rejects.toMatchObject({
      status: 429,
      code: 'too_many_uploads',
    });
    await filmer.api.clips.cancel({ ids: [id] });
    expect((await filmer.api.clips.create(another)).state).toBe('uploading');
  });
});

test('bad files are refused with their cause, reach nothing else, and are kept for a week and no longer', async () => {
  const { request } = await begin(await sampleVideo());
  for (const [sizeBytes, code] of [
    [0, 'empty_file'],
    [MAX_CLIP_BYTES + 1, 'too_large'],
  ] as const) {
    await expect(filmer.api.clips.create({ ...request, id: randomUUID(), sizeBytes })).rejects.toMatchObject({
      code,
    });
  }

  let fetched = 0;
  await using elsewhere = createServer((_request, response) => response.end(String(++fetched))).listen(
    0,
    '127.0.0.1',
  );
  await once(elsewhere, 'listening');
  const url = `http://127.0.0.1:${(elsewhere.address() as AddressInfo).port}/ride.ts`;
  const refusals = badFiles(url).map(async ([name, problem, make]) => {
    const clip = await publishClip(filmer, { file: await make(), spotId, recordedStart });
    expect(clip, name).toMatchObject({ state: 'removed', problem });
    return { clip, name, bytes: await readFile(await make()) };
  });
  const refused = await Promise.all(refusals);
  await server.idle();
  server.clock.advance(REFUSED_KEPT_DAYS * DAY_MS - HOUR_MS);
  await server.runJob(expireUploads, {});
  for (const { clip, name, bytes } of refused) {
    expect(await filesOf(clip), name).toEqual(['', '/master.mp4']);
    const { url } = await filmer.api.purchases.download({ id: clip.id });
    expect((await bytesAt(url)).equals(bytes), name).toBe(true);
  }
  server.clock.advance(HOUR_MS);
  await server.runJob(expireUploads, {});
  for (const { clip, name } of refused) {
    expect(await filesOf(clip), name).toEqual([]);
    await expect(filmer.api.purchases.download({ id: clip.id })).rejects.toMatchObject({ status: 404 });
  }
  expect(fetched).toBe(0);
});

describe('a small copy', () => {
  // Timed in 600ths of a second, as an iPhone's files are.
  const ride = (rider = 'null'): Promise<string> =>
    lavfi(
      'ride.mp4',
      `testsrc2=size=384x216:rate=15,${rider}`,
      `-t 3 -g 15 -video_track_timescale 600 ${H264}`,
    );
  const copyOf = async (filters: string): Promise<string> =>
    generateVideo('copy.mp4', ['-i', await ride(), '-vf', `scale=192:108,${filters}`, '-crf', '28']);

  test('lists its clip at once, which can be wanted but is sold only after the original', async () => {
    const clip = await begin(await ride());
    const listed = await sendCopy(clip, await copyOf('null'));
    expect(listed).toMatchObject({ state: 'published', original: 'awaited' });
    const preview = await bytesAt(listed.previewUrl);
    expect(preview.equals(await readFile(await copyOf('null')))).toBe(false);
    await expect(openCheckout(surfer, listed)).rejects.toMatchObject({ status: 409 });

    await surfer.api.matches.judge({ clipIds: [clip.id], verdict: 'me' });
    expect((await filmer.api.clips.status({ ids: [clip.id] })).items).toMatchObject([{ wanted: true }]);

    const verified = await finish(clip);
    expect((await bytesAt(verified.previewUrl)).equals(preview)).toBe(true);
    expect(await surfer.api.matches.offer({ id: clip.id })).toMatchObject({
      buyable: true,
      width: 384,
      fps: 15,
    });
    expect((await surfer.api.notifications.list({})).items).toMatchObject([{ kind: 'clip_buyable' }]);
    expect(await filesOf(clip)).not.toContain('/copies');
  });

  test.each([
    ['a rider who is not in the original', 'drawbox=20:60:14:20:black:fill'],
    ['other colours', 'hue=s=0.5'],
    ['another length', 'trim=end=2.4'],
  ])('with %s is replaced by a preview of the original', async (_name, filters) => {
    const clip = await begin(await ride());
    await sendCopy(clip, await copyOf(filters));
    expect(await finish(clip)).toMatchObject({ state: 'published', durationS: 3 });
    expect(await filesOf(clip)).toEqual(['', '/master.mp4', '/preview.mp4', '/strip.jpg', '/thumb.jpg']);
  });

  test('that cannot be read leaves the clip to its original', async () => {
    const clip = await begin(await ride());
    expect((await sendCopy(clip, await fileHolding('copy.mp4', 'not a video'))).state).toBe('uploading');
    expect((await finish(clip)).state).toBe('published');
  });

  test('is unlisted when its original is refused, and the filmer is told', async () => {
    const clip = await begin(await sampleVideo({ seconds: 1 }));
    await sendCopy(clip, await copyOf('null'));
    expect(await finish(clip)).toMatchObject({ state: 'removed', problem: 'too_short', previewUrl: null });
    expect((await filmer.api.notifications.list({})).items).toHaveLength(1);
  });
});

describe('a clip’s time', () => {
  const proved = '2026-06-30T22:42:00.000Z';
  const tagged = (): Promise<string> =>
    sampleVideo({ tags: { 'com.apple.quicktime.creationdate': '2026-07-01T07:42:00+0900' } });

  test('stands when it was set on purpose, whatever the file says', async () => {
    expect(await finish(await begin(await tagged()))).toMatchObject({ state: 'published', recordedStart });
  });

  test('is questioned when the file disproves a guess, even if the copy was listed', async () => {
    const clip = await begin(await tagged(), { timeSource: 'guess' });
    expect((await sendCopy(clip, await sampleVideo())).state).toBe('published');
    const fileTime = { recordedStart: proved, timeTrusted: true };
    expect(await finish(clip)).toMatchObject({ state: 'processing', hold: 'time_differs', fileTime });
    await expect(openCheckout(surfer, clip)).rejects.toThrow();
    const settled = await filmer.api.clips.update({ id: clip.id, time: { kind: 'useFile' } });
    expect(settled).toMatchObject({ state: 'published', hold: null, recordedStart: proved });
  });

  test('is asked for when the device could not read the file', async () => {
    const clip = await begin(await lavfi('MVI_0001.AVI', 'testsrc2=size=160x90:rate=5', '-t 2 -c:v mjpeg'), {
      timeSource: 'unknown',
    });
    expect(await finish(clip)).toMatchObject({ state: 'processing', hold: 'time_unknown', durationS: 2 });
    expect((await filmer.api.clips.update({ id: clip.id, time: { kind: 'useFile' } })).hold).toBe(
      'time_unknown',
    );
    const settled = await filmer.api.clips.update({ id: clip.id, time: { kind: 'keep' } });
    const bought = await fileHolding('bought.mp4', await buyAndDownload(settled));
    expect(await probeVideo(bought)).toMatchObject({ container: 'mp4', codec: 'h264', width: 160 });
  });
});

test('one filmer’s single clip is queued ahead of another’s backlog', async () => {
  const file = await sampleVideo();
  const batch = [await begin(file), await begin(file), await begin(file)];
  filmer = surfer;
  const single = await begin(file);
  await server.ctx.db.transaction(async (tx) => {
    for (const { id } of [...batch, single]) {
      const clip = onlyRow(
        await tx.update(clips).set({ originalReceived: true }).where(eq(clips.id, id)).returning(),
      );
      await queueProcessing(server.ctx, tx, clip, 'original');
    }
    // Deleting the jobs before the commit keeps the workers from taking them.
    const { rows } = await tx.execute<{ clip: string }>(sql`
      with queued as (delete from pgboss.job where name = ${processClip.name} and state = 'created' returning *)
      select data->>'clipId' as clip from queued order by priority desc`);
    expect(rows.slice(2).map(({ clip }) => clip)).toEqual([batch[1]?.id, batch[2]?.id]);
  });
});
