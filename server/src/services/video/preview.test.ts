import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { STRIP_FRAMES } from '@surf/core/clips';
import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';
import { H264, lavfi, rotated, withUnknownAudio } from '../../../test/odd-videos.ts';
import { generateVideo, sampleVideo } from '../../../test/videos.ts';
import { runVideoTool } from './ffmpeg.ts';
import { listPackets, referencesSuffice } from './packets.ts';
import { makePreview, previewFps } from './preview.ts';
import { probeVideo, type VideoFacts } from './probe.ts';

const root = await mkdtemp(path.join(tmpdir(), 'surf-previews-'));
afterAll(() => rm(root, { recursive: true }));

interface Made extends VideoFacts {
  video: string;
  thumb: string;
  strip: string;
}

async function previewOf(file: string): Promise<Made> {
  const dir = await mkdtemp(path.join(root, 'clip-'));
  await makePreview(file, await probeVideo(file), dir);
  const video = path.join(dir, 'preview.mp4');
  return {
    ...(await probeVideo(video)),
    video,
    thumb: path.join(dir, 'thumb.jpg'),
    strip: path.join(dir, 'strip.jpg'),
  };
}

/** The median of each channel in one cell of a grid, which looks past the watermark. */
async function colourAt(
  picture: string,
  [column, row]: [number, number],
  [columns, rows]: [number, number],
): Promise<number[]> {
  const whole = await sharp(picture).metadata();
  const [width, height] = [Math.floor(whole.width / columns), Math.floor(whole.height / rows)];
  const rgb = await sharp(picture)
    .extract({ left: column * width, top: row * height, width, height })
    .raw()
    .toBuffer();
  return [0, 1, 2].map(
    (channel) => rgb.filter((_, at) => at % 3 === channel).sort()[(width * height) >> 1] ?? NaN,
  );
}

const worstGap = (a: number[], b: number[]): number =>
  Math.max(...a.map((value, at) => Math.abs(value - (b[at] ?? NaN))));

const framesOf = (file: string, filters: string): Promise<Buffer> =>
  runVideoTool('ffmpeg', ['-i', file, '-vf', `${filters},format=gray`, '-f', 'rawvideo', '-'], {
    timeLimitMs: 60_000,
  });

describe.concurrent('a preview', () => {
  test('is small, silent, bare of tags, quick to start and under 2 Mbit/s even when noisy', async ({
    expect,
  }) => {
    const tags = '-metadata location=+35.3100+139.4700/ -metadata title=private';
    const made = await previewOf(
      await lavfi(
        'noisy.mp4',
        'testsrc2=size=1024x576:rate=15,noise=alls=30:allf=t',
        `-f lavfi -i sine -t 2 ${H264} ${tags}`,
      ),
    );
    expect(made).toMatchObject({ width: 960, height: 540, codec: 'h264', audioTracks: [] });
    expect(made.bitRate).toBeLessThanOrEqual(2e6);
    const bytes = await readFile(made.video);
    expect(bytes.indexOf('moov')).toBeLessThan(bytes.indexOf('mdat'));
    expect(['private', 'loci'].filter((tag) => bytes.includes(tag))).toEqual([]);
    expect((await stat(made.thumb)).size + (await stat(made.strip)).size).toBeLessThan(50_000);
  });

  test('has the watermark in every ninth, and a strip that runs from start to end', async ({ expect }) => {
    const made = await previewOf(
      await lavfi('fade.mp4', "color=size=640x360:rate=10,geq=lum='16+T*40':cb=128:cr=128", `-t 2 ${H264}`),
    );
    for (let ninth = 0; ninth < 9; ninth++) {
      const cell = { left: (ninth % 3) * 160, top: Math.floor(ninth / 3) * 90, width: 160, height: 90 };
      const grey = await sharp(made.thumb).extract(cell).greyscale().raw().toBuffer();
      expect(Math.max(...grey) - Math.min(...grey)).toBeGreaterThan(50);
    }
    const shades = [];
    for (let frame = 0; frame < STRIP_FRAMES; frame++) {
      shades.push((await colourAt(made.strip, [frame, 0], [STRIP_FRAMES, 1]))[1] ?? NaN);
    }
    expect(new Set(shades).size).toBe(STRIP_FRAMES);
    expect(shades).toEqual(shades.toSorted((a, b) => a - b));
  });

  test.for([
    { degrees: 90, size: [90, 160], red: [1, 0] },
    { degrees: 180, size: [160, 90], red: [1, 1] },
    { degrees: 270, size: [90, 160], red: [0, 1] },
  ] as const)(
    'is upright and not enlarged after a rotation of $degrees°',
    async ({ degrees, size, red }, { expect }) => {
      const corner = await lavfi(
        'corner.mp4',
        'color=blue:size=160x90:rate=5,drawbox=0:0:80:45:red:fill',
        `-t 2 ${H264}`,
      );
      const made = await previewOf(await rotated(corner, degrees));
      expect([made.width, made.height]).toEqual(size);
      expect(worstGap(await colourAt(made.thumb, [...red], [2, 2]), [255, 0, 0])).toBeLessThan(15);
    },
  );

  // Ten-bit codes for mid grey (26 nits), HDR's white (203 nits) and a BT.709 green of 60 nits, by ITU-R BT.2100.
  test.for([
    { transfer: 'arib-std-b67', grey: 397, white: 721, green: [458, 376, 431] },
    { transfer: 'smpte2084', grey: 397, white: 573, green: [426, 435, 477] },
  ])(
    'turns 10-bit $transfer into natural 8-bit BT.709',
    async ({ transfer, grey, white, green }, { expect }) => {
      const [y, cb, cr] = green;
      const bars = `geq=lum='if(lt(X/W,1/3),${grey},if(lt(X/W,2/3),${white},${y}))':cb='if(lt(X/W,2/3),512,${cb})':cr='if(lt(X/W,2/3),512,${cr})'`;
      const tagged = `setparams=color_primaries=bt2020:color_trc=${transfer}:colorspace=bt2020nc`;
      const made = await previewOf(
        await lavfi(
          'hdr.mov',
          `color=size=192x108:rate=5,format=yuv420p10le,${bars},${tagged}`,
          `-t 2 -c:v libx265 -x265-params log-level=none -color_primaries bt2020 -color_trc ${transfer} -colorspace bt2020nc`,
        ),
      );
      expect(made).toMatchObject({ hdr: null, matrix: 'bt709' });
      expect(
        String(await runVideoTool('ffprobe', ['-show_streams', made.video], { timeLimitMs: 60_000 })),
      ).toContain('pix_fmt=yuv420p\n');
      expect(worstGap(await colourAt(made.thumb, [0, 0], [3, 1]), [117, 117, 117])).toBeLessThan(8);
      expect(worstGap(await colourAt(made.thumb, [1, 0], [3, 1]), [207, 207, 207])).toBeLessThan(8);
      const [red = NaN, mostly = NaN, blue = NaN] = await colourAt(made.thumb, [2, 0], [3, 1]);
      expect(Math.abs(mostly - 153)).toBeLessThan(12);
      expect(Math.max(red, blue)).toBeLessThan(40);
    },
  );

  test('keeps the colours of full-range MJPEG with an odd width and height', async ({ expect }) => {
    const made = await previewOf(
      await lavfi(
        'odd.avi',
        'color=0x20a0d0:rate=5,scale=161:91,setsar=1',
        '-t 2 -c:v mjpeg -pix_fmt yuvj444p',
      ),
    );
    expect([made.width, made.height]).toEqual([160, 90]);
    expect(worstGap(await colourAt(made.thumb, [0, 0], [1, 1]), [0x20, 0xa0, 0xd0])).toBeLessThan(8);
  });

  test('widens anamorphic pixels and removes the comb of interlacing', async ({ expect }) => {
    const sweep =
      "color=size=240x180:rate=50,geq=lum='if(gt(X,N*2),16,235)':cb=128:cr=128,interlace=lowpass=0,setsar=4/3";
    const file = await lavfi(
      '00001.mts',
      sweep,
      '-t 2 -c:v libx264 -preset superfast -flags +ildct+ilme -f mpegts',
    );
    const made = await previewOf(file);
    expect(made).toMatchObject({ width: 320, height: 180, fps: 25, interlaced: false });
    const combed = async (video: string): Promise<number> => {
      const rows = await framesOf(video, 'scale=320:180,trim=start_frame=10:end_frame=11');
      return rows.filter((value, at) => Math.abs(value - (rows[at + 320] ?? value)) > 150).length;
    };
    expect(await combed(made.video)).toBeLessThan((await combed(file)) / 10);
  });

  test('is made in spite of an audio track in an unknown codec', async ({ expect }) => {
    expect((await previewOf(await withUnknownAudio())).durationS).toBeCloseTo(3, 0);
  });

  test('keeps the length of VP9 with uneven frame times and one keyframe', async ({ expect }) => {
    const uneven = [
      '-an',
      '-vf',
      "select='lt(n,10)+not(mod(n,4))'",
      '-fps_mode',
      'vfr',
      '-deadline',
      'realtime',
      '-g',
      '999',
    ];
    const made = await previewOf(await generateVideo('uneven.webm', ['-i', await sampleVideo(), ...uneven]));
    expect(made.durationS).toBeCloseTo(3, 0);
  });

  test.for([
    { frames: '3:b-pyramid=normal', skips: true },
    { frames: '2:b-pyramid=none', skips: false },
  ])('moves evenly at 30 fps from 60, with B-frames $frames', async ({ frames, skips }, { expect }) => {
    const counter = "color=size=64x64:rate=60,geq=lum='16+mod(N*5,200)':cb=128:cr=128";
    const file = await lavfi(
      'fast.mp4',
      counter,
      `-frames:v 121 -c:v libx264 -x264-params b-adapt=0:scenecut=0:bframes=${frames}`,
    );
    expect(referencesSuffice(await listPackets(file), 30)).toBe(skips);
    const made = await previewOf(file);
    const shades = [...(await framesOf(made.video, 'scale=1:1:flags=area')).subarray(0, 18)];
    const steps = shades.slice(1).map((shade, at) => shade - (shades[at] ?? NaN));
    expect(made.fps).toBe(30);
    expect(
      worstGap(
        steps,
        steps.map(() => 11),
      ),
    ).toBeLessThanOrEqual(3);
  });
});

test('the preview keeps a rate of up to 30, and divides a higher one evenly where it can', () => {
  const rates = [24, 29.97, 35, 50, 59.94, 100, 240, 90_000].map((nominalFps) => previewFps({ nominalFps }));
  expect(rates).toEqual([24, 29.97, 30, 25, 29.97, 25, 30, 30]);
});
