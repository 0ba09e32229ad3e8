import { afterAll, beforeAll, expect, test } from 'vitest';
import { H264, lavfi } from '../../../test/odd-videos.ts';
import { startServer, type TestServer } from '../../../test/server.ts';
import { beginUpload, isListed, isSettled } from '../../../test/uploading.ts';
import { generateVideo } from '../../../test/videos.ts';
import { compareWithCopy, probeVideo } from '../../services/video/index.ts';

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

/** A moving pattern with a texture, as water has. */
const ride = (): Promise<string> =>
  lavfi(
    'ride.mp4',
    'testsrc2=size=160x90:rate=60,noise=c0s=25:c0f=t,scale=640:360',
    `-t 3 -g 30 -crf 16 ${H264}`,
  );
const from = async (filters: string, args = '-g 30'): Promise<string> =>
  generateVideo('from.mp4', ['-i', await ride(), '-vf', filters, ...`${H264} -crf 18 ${args}`.split(' ')]);
const copy = (): Promise<string> => from('fps=30,scale=480:270', '-crf 24');
const black = (when: string): string => `drawbox=c=black:t=fill:enable='${when}'`;

const blackFromThirdFrame = (): Promise<string> =>
  from(black('gte(n,2)'), '-g 9999 -sc_threshold 0 -force_key_frames expr:lte(n,1)');

test.for<[string, string, () => Promise<string>]>([
  ['the ride itself', 'same', ride],
  ['the ride with one keyframe', 'same', () => from('null', '-g 9999')],
  ['the ride with frames stored out of order', 'same', () => from('null', '-g 45 -bf 3')],
  ['black from its third frame, with keyframes only before that', 'differs', blackFromThirdFrame],
  ['black between its keyframes', 'differs', () => from(black('gt(mod(n,30),2)'), '-g 30 -sc_threshold 0')],
  ['black in every second frame', 'differs', () => from(black('mod(n,2)'))],
  ['black for half a second', 'differs', () => from(black('between(t,1.1,1.6)'))],
  ['frozen after a second', 'differs', () => from('trim=end=1,tpad=stop_mode=clone:stop_duration=2')],
  ['an enlarged mosaic', 'differs', () => from('scale=96:54:flags=area,scale=1280:720:flags=neighbor')],
  ['enlarged from a fifth of its size', 'differs', () => from('scale=128:72,scale=640:360')],
  [
    'blurred under fresh grain',
    'differs',
    () => from('scale=96:54:flags=area,scale=640:360,noise=c0s=12:c0f=t'),
  ],
])('an original that is %s: %s', async ([, likeness, make]) => {
  const open = async (file: string) => ({ file, facts: await probeVideo(file) });
  expect(await compareWithCopy(await open(await make()), await open(await copy()))).toBe(likeness);
});

test('a preview that differed is made again, its Me marks and baskets are cleared, and those surfers told', async () => {
  const [filmer, marked, passed] = [await server.person(), await server.person(), await server.person()];
  const upload = await beginUpload(filmer, await blackFromThirdFrame(), { spotId: (await server.spot()).id });
  await upload.sendCopy(await copy());
  await upload.until(isListed);
  await marked.api.matches.judge({ clipIds: [upload.id], verdict: 'me' });
  expect((await marked.api.matches.picks({})).items).toHaveLength(1);

  await upload.sendOriginal();
  expect((await upload.until(isSettled)).previewUrl).not.toContain('from-copy');
  expect((await marked.api.matches.picks({})).items).toEqual([]);
  expect(await marked.api.matches.offer({ id: upload.id })).toMatchObject({ verdict: null, buyable: true });
  expect((await marked.api.notifications.list({})).items).toMatchObject([{ kind: 'clip_changed' }]);
  expect((await passed.api.notifications.list({})).items).toEqual([]);
});
