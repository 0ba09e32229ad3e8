import { readFile, writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { generateVideo } from './videos.ts';

const BITS = 10;
export const NUMBERED_SIZE = { width: 320, height: 180 };

const H264 = ['-c:v', 'libx264', '-preset', 'veryfast', '-bf', '3'];
const HEVC = [
  '-c:v',
  'libx265',
  '-preset',
  'ultrafast',
  '-tag:v',
  'hvc1',
  '-x265-params',
  'keyint=20:log-level=error',
];

/** The top half spells the frame's number in binary bars. The bottom half is orange, to show colour and which way is up. */
function encode(rate: string, frames: number, filters: string, codec: string[]): Promise<string> {
  const bit = `255*mod(floor(N/pow(2,X)),2)`;
  const bars = `format=gbrp,geq=r='if(Y,230,${bit})':g='if(Y,120,${bit})':b='if(Y,40,${bit})'`;
  const enlarge = `scale=${NUMBERED_SIZE.width}:${NUMBERED_SIZE.height}:flags=neighbor,setsar=1,format=gbrp`;
  return generateVideo('numbered.mp4', [
    ...['-f', 'lavfi', '-i', `color=size=${BITS}x2:rate=${rate}`, '-frames:v', String(frames)],
    ...['-vf', `${bars},${enlarge},scale=out_color_matrix=bt709,format=yuv420p,${filters}`],
    ...['-colorspace', 'bt709', '-fps_mode', 'passthrough', ...codec],
  ]);
}

/** Stored on its side with a matrix that turns it upright, as phones write it. */
async function rotated(): Promise<string> {
  const file = await encode('30', 66, 'transpose=cclock', [...H264, '-g', '15']);
  const bytes = await readFile(file);
  // ffmpeg's option for this differs between versions, so the track header is written directly.
  const matrix = bytes.lastIndexOf('tkhd') + 44;
  [0, 0x10000, 0, -0x10000, 0].forEach((value, place) => bytes.writeInt32BE(value, matrix + place * 4));
  const turned = file.replace('numbered', `rotated-${process.pid}`);
  await writeFile(turned, bytes);
  return turned;
}

const steady = (rate: string, frames: number) => () => encode(rate, frames, 'null', [...H264, '-g', '15']);

/** Clips with each frame's number burnt in. `first` is the number on the first frame shown. */
export const numberedClips = {
  '24 fps': { frames: 54, make: steady('24', 54) },
  '29.97 fps': { frames: 66, make: steady('30000/1001', 66) },
  '60 fps': { frames: 130, make: steady('60', 130) },
  '120 fps': { frames: 260, make: steady('120', 260) },
  'uneven times': {
    frames: 66,
    make: () =>
      encode('30', 66, "settb=1/90000,setpts='(N/30+0.014*sin(N*N)+0.3*floor(N/20))/TB'", [
        ...[...H264, '-g', '15', '-enc_time_base', '1:90000'],
      ]),
  },
  'long keyframe gaps': {
    frames: 300,
    make: () => encode('30', 300, 'null', [...H264, '-g', '250', '-sc_threshold', '0']),
  },
  rotated: { frames: 66, make: rotated },
  HEVC: { frames: 66, make: () => encode('30', 66, 'null', HEVC) },
  'trimmed between keyframes': {
    frames: 80,
    first: 10,
    make: async () =>
      generateVideo('trimmed.mp4', ['-ss', '0.32', '-i', await steady('30', 90)(), '-c', 'copy']),
  },
} satisfies Record<string, { frames: number; first?: number; make: () => Promise<string> }>;

/** Reads the number from a picture of a whole frame, of any size and in any look. */
export async function readFrameNumber(picture: Uint8Array): Promise<number> {
  const { data, info } = await sharp(picture).greyscale().raw().toBuffer({ resolveWithObject: true });
  const greyAt = (bit: number): number =>
    data[
      (Math.floor(info.height / 4) * info.width + Math.floor(((bit + 0.5) / BITS) * info.width)) *
        info.channels
    ] ?? 0;
  return Array.from({ length: BITS }, (_, bit) => (greyAt(bit) > 127 ? 2 ** bit : 0)).reduce((a, b) => a + b);
}
