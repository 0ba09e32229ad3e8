import { firstLookPackets } from '@surf/core/footage';
import { COPY_BIT_RATE, COPY_MAX_FPS, copySize } from '@surf/core/uploads';
import {
  EncodedPacket,
  EncodedVideoPacketSource,
  Mp4OutputFormat,
  Output,
  StreamTarget,
  VideoSampleSink,
  type StreamTargetChunk,
  type VideoSample,
} from 'mediabunny';
import { holdBlob } from './blobs.web';
import type * as Native from './copy';
import { withPicture, type Picture } from './video-track.web';

/** H.264 Baseline, which every browser with an encoder has. */
const CODEC = 'avc1.42001f';
const KEYFRAME_EVERY = 60;
/** A waiting 4K frame holds 12 MB. */
const MAX_WAITING_FRAMES = 4;

/**
 * The encoder scales the decoder's frames itself, with no trip through RGB, which costs several times the decode.
 * Only HDR goes through a canvas, where the browser maps its tones.
 */
async function frameMaker(
  { track, crop }: Picture,
  { width, height }: { width: number; height: number },
): Promise<(sample: VideoSample) => VideoFrame> {
  const cropped = (sample: VideoSample): VideoFrame => {
    const whole = sample.toVideoFrame();
    if (!crop) return whole;
    try {
      return new VideoFrame(whole, { visibleRect: crop });
    } finally {
      whole.close();
    }
  };
  if (!(await track.hasHighDynamicRange())) return cropped;
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { alpha: false });
  return (sample) => {
    const frame = cropped(sample);
    context?.drawImage(frame, 0, 0, width, height);
    frame.close();
    return new VideoFrame(canvas, {
      timestamp: sample.microsecondTimestamp,
      duration: sample.microsecondDuration,
    });
  };
}

/** The frames that the file shows, timed from 0. Whoever takes one closes it. */
async function* shownSamples({ track, spans }: Picture): AsyncGenerator<VideoSample> {
  let elapsedS = 0;
  for (const { startS, endS } of spans) {
    // The margin keeps a rounded time from reaching the frame on the other side of a cut.
    for await (const sample of new VideoSampleSink(track).samples(startS + 1e-4, endS - 1e-4)) {
      sample.setTimestamp(elapsedS + Math.max(0, sample.timestamp - startS));
      yield sample;
    }
    elapsedS += endS - startS;
  }
}

async function encodeSmall(
  picture: Picture,
  packets: EncodedVideoPacketSource,
  signal: AbortSignal,
): Promise<void> {
  const { track, crop } = picture;
  const size = copySize({
    width: (await track.getSquarePixelWidth()) * (crop ? crop.width / (await track.getCodedWidth()) : 1),
    height: (await track.getSquarePixelHeight()) * (crop ? crop.height / (await track.getCodedHeight()) : 1),
  });
  const toFrame = await frameMaker(picture, size);
  const written: Promise<void>[] = [];
  let wake = (): void => {};
  const encoder = new VideoEncoder({
    output: (chunk, meta) => void written.push(packets.add(EncodedPacket.fromEncodedChunk(chunk), meta)),
    // An error closes the encoder, so the next call to it throws.
    error: () => wake(),
  });
  encoder.addEventListener('dequeue', () => wake());
  try {
    encoder.configure({ codec: CODEC, ...size, bitrate: COPY_BIT_RATE, framerate: COPY_MAX_FPS });
    let frames = 0;
    let dueS = 0;
    for await (const sample of shownSamples(picture)) {
      try {
        signal.throwIfAborted();
        // The slack keeps every frame of a 30 fps clip whose times wobble.
        if (sample.timestamp < dueS - 0.4 / COPY_MAX_FPS) continue;
        dueS = Math.max(dueS, sample.timestamp) + 1 / COPY_MAX_FPS;
        const frame = toFrame(sample);
        encoder.encode(frame, { keyFrame: frames++ % KEYFRAME_EVERY === 0 });
        frame.close();
      } finally {
        sample.close();
      }
      while (encoder.encodeQueueSize > MAX_WAITING_FRAMES) await new Promise<void>((next) => (wake = next));
    }
    await encoder.flush();
  } finally {
    if (encoder.state !== 'closed') encoder.close();
  }
  await Promise.all(written);
}

async function copyKeyframes(
  { track, spans, crop }: Picture,
  packets: EncodedVideoPacketSource,
  signal: AbortSignal,
): Promise<void> {
  const decoderConfig = await track.getDecoderConfig();
  if (crop || !decoderConfig) throw new Error('Only the server can show this clip');
  for await (const packet of firstLookPackets(track, spans)) {
    signal.throwIfAborted();
    await packets.add(packet, { decoderConfig });
  }
}

/** Where this browser cannot decode the clip, as many cannot HEVC, its keyframes stand in until the original arrives. */
export const makeCopy: typeof Native.makeCopy = (file, { signal }) =>
  withPicture(file, async (picture) => {
    const { track } = picture;
    const decodes = await track.canDecode();
    const codec = decodes ? 'avc' : await track.getCodec();
    if (!codec) throw new Error('Only the server knows this codec');
    const packets = new EncodedVideoPacketSource(codec);
    // A fragmented file is written front to back, so its parts can go to blobs, which the browser may put on disk.
    const parts: Blob[] = [];
    const output = new Output({
      format: new Mp4OutputFormat({ fastStart: 'fragmented' }),
      target: new StreamTarget(
        new WritableStream<StreamTargetChunk>({ write: ({ data }) => void parts.push(new Blob([data])) }),
      ),
    });
    output.addVideoTrack(packets, { transformationMatrix: await track.getTransformationMatrix() });
    await output.start();

    await (decodes ? encodeSmall : copyKeyframes)(picture, packets, signal);
    await output.finalize();
    return holdBlob(new Blob(parts), 'copy.mp4');
  });
