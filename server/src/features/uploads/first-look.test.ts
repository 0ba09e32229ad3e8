import { AS_STORED, firstLookPackets, readShown } from '@surf/core/footage';
import { COPY_BIT_RATE } from '@surf/core/uploads';
import {
  ALL_FORMATS,
  BufferTarget,
  EncodedVideoPacketSource,
  FilePathSource,
  Input,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { fileHolding, lavfi } from '../../../test/odd-videos.ts';
import { startServer, type TestServer } from '../../../test/server.ts';
import { beginUpload, isListed, isSettled } from '../../../test/uploading.ts';
import { compareWithCopy, probeVideo } from '../../services/video/index.ts';

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

const hevc = (source: string, params: string, args = ''): Promise<string> =>
  lavfi(
    'ride.mp4',
    source,
    `${args}-c:v libx265 -preset ultrafast -tag:v hvc1 -x265-params ${params}:log-level=error`,
  );
const ride = (seconds: number, size = '320x180', fps = 30): string =>
  `testsrc2=size=${size}:rate=${fps}:duration=${seconds},scroll=h=0.013,hue=H=t`;

/** As a browser writes it. */
async function firstLookOf(file: string): Promise<string> {
  using input = new Input({ source: new FilePathSource(file), formats: ALL_FORMATS });
  const track = await input.getPrimaryVideoTrack();
  const decoderConfig = await track?.getDecoderConfig();
  if (!track || !decoderConfig) throw new Error('No picture');
  const [packets, target] = [new EncodedVideoPacketSource('hevc'), new BufferTarget()];
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: 'fragmented' }), target });
  output.addVideoTrack(packets);
  await output.start();
  for await (const packet of firstLookPackets(track, (await readShown(track, AS_STORED)).spans))
    await packets.add(packet, { decoderConfig });
  await output.finalize();
  return fileHolding('first-look.mp4', Buffer.from(target.buffer ?? new ArrayBuffer(0)));
}

const open = async (file: string) => ({ file, facts: await probeVideo(file) });

test.for<[string, () => Promise<string>]>([
  ['keyframes far apart that continue the stream', () => hevc(ride(20, '160x90'), 'keyint=150:scenecut=0')],
  ['one keyframe', () => hevc(ride(3), 'keyint=999:scenecut=0')],
  ['nothing but keyframes, too many to send', () => hevc(`${ride(3)},noise=c0s=60:c0f=t`, 'keyint=1:qp=4')],
  [
    'HDR, larger than a small copy may be',
    () =>
      hevc(
        ride(2.4, '2048x1152', 5),
        'keyint=5',
        '-pix_fmt yuv420p10le -color_trc arib-std-b67 -colorspace bt2020nc ',
      ),
  ],
])('a first look lists a clip with %s, and its marks outlast the full preview', async ([, make]) => {
  const [filmer, surfer, file] = [await server.person(), await server.person(), await make()];
  const look = await open(await firstLookOf(file));
  const { durationS } = await probeVideo(file);
  expect(look.facts.bitRate).toBeLessThan(1.1 * COPY_BIT_RATE);
  const upload = await beginUpload(filmer, file, { spotId: (await server.spot()).id });
  await upload.sendCopy(look.file);
  await server.idle();
  const listed = await filmer.api.clips.get({ id: upload.id });
  expect(isListed(listed)).toBe(true);
  expect(listed.durationS).toBeCloseTo(durationS, 1);
  await surfer.api.matches.judge({ clipIds: [upload.id], verdict: 'me' });

  await upload.sendOriginal();
  expect((await upload.until(isSettled)).previewUrl).not.toContain('from-copy');
  expect(await surfer.api.matches.offer({ id: upload.id })).toMatchObject({ verdict: 'me', buyable: true });
  expect((await surfer.api.notifications.list({})).items.map(({ kind }) => kind)).not.toContain(
    'clip_changed',
  );
});

test("another ride's keyframes are no first look at this one", async () => {
  const other = await firstLookOf(await hevc(`${ride(3)},vflip`, 'keyint=30'));
  expect(await compareWithCopy(await open(await hevc(ride(3), 'keyint=30')), await open(other))).toBe(
    'differs',
  );
});
