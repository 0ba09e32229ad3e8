import { readHeaders, readShown } from '@surf/core/footage';
import { screenSize, seekTimeS, type Size } from '@surf/core/studio';
import { File, FileMode } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  createVideoPlayer,
  type VideoPlayer,
  type VideoThumbnail,
  type VideoThumbnailOptions,
} from 'expo-video';
import { EncodedPacketSink } from 'mediabunny';
import { keptOriginal } from '@/platform/originals';
import type { FrameSource } from './source';

/** A phone seeks for every frame, so short runs show the first one sooner. */
const RUN_FRAMES = 4;
const [LOAD_TRIES, LOAD_WAIT_MS] = [40, 50];

/** Reads the file's index only. */
async function readTimesMs(file: File): Promise<number[]> {
  const handle = file.open(FileMode.ReadOnly);
  // mediabunny reads two ranges at once, and a handle has one position, so each read ends before the next starts.
  const read = (start: number, end: number): Uint8Array => {
    handle.offset = start;
    return handle.readBytesSync(end - start);
  };
  try {
    const headers = await readHeaders({
      size: file.size,
      read: (start, end) => Promise.resolve(read(start, end)),
    });
    if (headers.kind !== 'mp4') throw new Error('No index');
    const track = await headers.input.getPrimaryVideoTrack();
    if (!track) throw new Error('No video track');
    const { spans, leadInS } = await readShown(track, headers.presentation);
    const [span] = spans;
    if (!span || spans.length > 1 || leadInS > 0 || headers.presentation.log || headers.presentation.aperture)
      throw new Error('Only the server shows these frames as they should look');
    const times: number[] = [];
    for await (const { timestamp } of new EncodedPacketSink(track).packets(undefined, undefined, {
      metadataOnly: true,
    })) {
      // A trimmed file still holds frames from before its start and after its end.
      if (timestamp >= span.startS && timestamp < span.endS - 1e-4) times.push(timestamp * 1000);
    }
    return times.sort((a, b) => a - b);
  } finally {
    handle.close();
  }
}

/** On iOS `replaceAsync` resolves before the player has the file, and until then it gives no frames. */
async function framesAt(
  player: VideoPlayer,
  timesS: number[],
  options?: VideoThumbnailOptions,
): Promise<VideoThumbnail[]> {
  for (let tries = 0; tries < LOAD_TRIES; tries++) {
    const frames = await player.generateThumbnailsAsync(timesS, options);
    if (frames.length === timesS.length) return frames;
    await new Promise((resolve) => setTimeout(resolve, LOAD_WAIT_MS));
  }
  throw new Error('The player did not load the clip');
}

async function decodeAt(
  uri: string,
  timesS: number[],
  options?: VideoThumbnailOptions,
): Promise<Uint8Array[]> {
  const player = createVideoPlayer(null);
  try {
    await player.replaceAsync(uri);
    const jpegs: Uint8Array[] = [];
    for (const frame of await framesAt(player, timesS, options)) {
      // Skia cannot take the player's image, so it passes through a file.
      const context = ImageManipulator.manipulate(frame);
      const image = await context.renderAsync();
      const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: options ? 0.85 : 1 });
      const file = new File(saved.uri);
      jpegs.push(await file.bytes());
      file.delete();
      for (const held of [frame, context, image]) held.release();
    }
    return jpegs;
  } finally {
    player.release();
  }
}

/** Frames from the downloaded original, which need no signal. Null if there is none, or the phone cannot decode it. */
export async function openDeviceSource(clip: Size & { id: string }): Promise<FrameSource | null> {
  const uri = keptOriginal(clip.id);
  if (!uri) return null;
  const { width: maxWidth, height: maxHeight } = screenSize(clip);
  try {
    const times = await readTimesMs(new File(uri));
    const small = (first: number, count: number): Promise<Uint8Array[]> =>
      decodeAt(
        uri,
        times.slice(first, first + count).map((_, step) => seekTimeS(times, first + step)),
        { maxWidth, maxHeight },
      );
    if ((await small(0, 1)).length === 0) return null;
    return {
      kind: 'device',
      clipId: clip.id,
      timesMs: times.map((time) => time - (times[0] ?? 0)),
      runFrames: RUN_FRAMES,
      run: (first) => small(first, RUN_FRAMES),
      full: async (index) => (await decodeAt(uri, [seekTimeS(times, index)]))[0] ?? new Uint8Array(),
    };
  } catch {
    return null;
  }
}
