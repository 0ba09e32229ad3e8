import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { findProgram } from '../../../../scripts/system-tools.ts';
import { breakableTools, TOOL_FAULTS } from '../../../test/broken-tools.ts';
import { H264, lavfi } from '../../../test/odd-videos.ts';
import { startServer, type Person, type TestServer } from '../../../test/server.ts';
import { beginUpload, isListed, isSettled, type Upload } from '../../../test/uploading.ts';
import { sampleVideo } from '../../../test/videos.ts';
import { clearAbandonedScratch, withScratchDir } from '../../platform/scratch.ts';
import { processClip } from './process.ts';

const tools = breakableTools();
let server: TestServer;
let filmer: Person;
let spotId: string;

beforeAll(async () => {
  server = await startServer();
  [filmer, spotId] = [await server.person(), (await server.spot()).id];
});
afterEach(() => {
  vi.unstubAllEnvs();
  tools.set('');
});
afterAll(async () => {
  await server.stop();
  tools[Symbol.dispose]();
});

const soon = { timeout: 50_000, interval: 100 };
const delayed = (upload: Upload): Promise<unknown> => upload.until((clip) => clip.delayed || isSettled(clip));
const readyz = async (): Promise<object> => {
  const reply = await fetch(`${server.url}/readyz`);
  return { status: reply.status, ...((await reply.json()) as object) };
};

async function heals(upload: Upload): Promise<void> {
  await server.command('jobs retry [id]');
  expect(await upload.until(isSettled)).toMatchObject({ state: 'published', delayed: false });
}

test.for(Object.entries(TOOL_FAULTS))('an upload outwaits tools that are %s', async ([, lines], { skip }) => {
  const limited = lines.includes('prlimit');
  skip(limited && !findProgram('prlimit'));
  const file = await (limited
    ? lavfi('4k.mp4', 'color=size=3840x2160:rate=2', `-t 2 ${H264}`)
    : sampleVideo());
  const upload = await beginUpload(filmer, file, { spotId });
  vi.stubEnv('PATH', tools.PATH);
  tools.set(lines);
  await upload.sendOriginal();
  expect(await delayed(upload)).toMatchObject({ state: 'processing', delayed: true, downloadable: true });
  tools.set('');
  await heals(upload);
});

test('with no ffmpeg, a copy waits, the operator sees why, and the clip is listed with no help', async () => {
  const file = await sampleVideo();
  const upload = await beginUpload(filmer, file, { spotId });
  vi.stubEnv('PATH', '/nonexistent');
  await upload.sendCopy(file);
  await delayed(upload);
  expect(await readyz()).toMatchObject({ status: 503, video: false, delayedClips: 1 });
  expect((await server.command('show <view>', { view: 'delayed-clips' })).rows).toMatchObject([
    { clip_id: upload.id, fault: 'no_tools' },
  ]);
  await expect
    .poll(async () => (await server.command('jobs failed')).rows, soon)
    .toMatchObject([{ queue: processClip.name, retrying: true }]);
  expect((await filmer.api.outings.list({})).items).toMatchObject([{ delayed: 1 }]);

  vi.unstubAllEnvs();
  expect(await upload.until(isListed)).toMatchObject({ delayed: false });
  await expect.poll(readyz, soon).toMatchObject({ status: 200, delayedClips: 0 });
});

test('an upload outwaits a temporary folder that takes nothing, and a job that ran out of tries', async () => {
  const upload = await beginUpload(filmer, await sampleVideo(), { spotId });
  vi.stubEnv('TMPDIR', '/dev/full');
  await upload.sendOriginal();
  await delayed(upload);
  await server.ctx.queue.boss.send(`${processClip.name}.given-up`, { clipId: upload.id, part: 'original' });
  await server.idle();
  expect(await filmer.api.clips.get({ id: upload.id })).toMatchObject({ state: 'processing', delayed: true });
  vi.unstubAllEnvs();
  await heals(upload);
});

test('a file that keeps crashing ffmpeg is kept, and rests far longer than it runs', async () => {
  const upload = await beginUpload(filmer, await sampleVideo(), { spotId });
  vi.stubEnv('PATH', tools.PATH);
  tools.set(`case "$*" in *${upload.id}*) sleep 2.5; exit 139 ;; esac; "$tool" "$@"`, 'ffmpeg');
  await upload.sendOriginal();
  expect(await delayed(upload)).toMatchObject({ state: 'processing', downloadable: true });
  const resting = async () =>
    (await server.ctx.queue.boss.findJobs(processClip.name, { data: { clipId: upload.id } })).filter(
      ({ state, startAfter, createdOn }) => state === 'created' && +startAfter - +createdOn > 40_000,
    );
  await expect.poll(resting, soon).toHaveLength(1);
  tools.set('');
  await heals(upload);
});

test('a camera’s proxy is not taken for a second clip', async () => {
  for (const fileName of ['LRV_20260701_074200_01_004.mp4', 'SUB/C0007S03.MP4'])
    await expect(beginUpload(filmer, await sampleVideo(), { spotId, fileName })).rejects.toMatchObject({
      code: 'proxy_file',
    });
});

test('a first PATCH that the disk cannot take is told to try again', async () => {
  const upload = await beginUpload(filmer, await sampleVideo(), { spotId });
  const dir = path.join(server.ctx.settings.SURF_DATA_DIR, 'uploads');
  await server.idle();
  await rename(dir, `${dir}-away`);
  await writeFile(dir, '');
  const refused = await upload.sendOriginal();
  await rm(dir);
  await rename(`${dir}-away`, dir);
  expect([refused.status, await refused.json()]).toMatchObject([503, { code: 'storage_unavailable' }]);
  expect((await upload.sendOriginal()).status).toBe(204);
  expect((await upload.until(isSettled)).state).toBe('published');
});

test('the scratch folders of a dead process are cleared, and those in use are not', async () => {
  const root = await mkdtemp(path.join(tmpdir(), 'surf-test-'));
  vi.stubEnv('TMPDIR', root);
  await withScratchDir(async (inUse) => {
    const left = path.join(
      root,
      path.basename(inUse).replace(`-${process.pid}-`, `-${spawnSync('true').pid}-`),
    );
    await mkdir(left);
    await clearAbandonedScratch();
    expect([existsSync(inUse), existsSync(left)]).toEqual([true, false]);
  }).finally(() => rm(root, { recursive: true }));
});

test('a filmer whose work fills every place keeps no other filmer waiting', async () => {
  const [file, other] = [await sampleVideo(), await server.person()];
  const places = processClip.concurrency ?? 1;
  const backlog: Upload[] = [];
  for (let n = 0; n < places + 2; n++) backlog.push(await beginUpload(filmer, file, { spotId }));
  const single = await beginUpload(other, file, { spotId });
  const gate = path.join(server.ctx.settings.SURF_DATA_DIR, 'gate');
  vi.stubEnv('PATH', tools.PATH);
  tools.set(
    `case "$*" in *${single.id}*) ;; *) until [ -e '${gate}' ]; do sleep 0.2; done ;; esac; "$tool" "$@"`,
  );
  for (const upload of backlog) await upload.sendOriginal();
  await single.sendOriginal();
  expect((await single.until(isSettled)).state).toBe('published');
  await writeFile(gate, '');
  for (const upload of backlog) expect((await upload.until(isSettled)).state).toBe('published');
});
