import { CanvasSink, EncodedPacketSink } from 'mediabunny';
import type * as Native from './thumbnail';
import { withPicture } from './video-track.web';

const WIDTH = 480;

export const makeThumbnail: typeof Native.makeThumbnail = (file) =>
  withPicture(file, async ({ track, spans, crop }) => {
    // The rider is up by the middle of a clip, and a keyframe costs one decode.
    const { startS = 0, endS = 0 } = spans[spans.length >> 1] ?? {};
    const key = await new EncodedPacketSink(track).getKeyPacket((startS + endS) / 2, { metadataOnly: true });
    // The sink crops after it has turned the picture, so only an upright one is cropped here.
    const kept = crop &&
      (await track.getRotation()) === 0 && { crop: { ...crop, left: crop.x, top: crop.y } };
    const sink = new CanvasSink(track, { width: WIDTH, ...kept });
    const frame = key && (await sink.getCanvas(Math.max(startS, key.timestamp)));
    if (!(frame?.canvas instanceof HTMLCanvasElement)) throw new Error('The clip has no keyframe');
    return frame.canvas.toDataURL('image/jpeg', 0.7);
  });
