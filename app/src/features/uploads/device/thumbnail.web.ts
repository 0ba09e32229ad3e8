import { CanvasSink, EncodedPacketSink } from 'mediabunny';
import type * as Native from './thumbnail';
import { withVideoTrack } from './video-track.web';

const WIDTH = 480;

export const makeThumbnail: typeof Native.makeThumbnail = (file) =>
  withVideoTrack(file, async (track) => {
    // The rider is up by the middle of a clip, and a keyframe costs one decode.
    const middle = ((await track.getFirstTimestamp()) + (await track.computeDuration())) / 2;
    const key = await new EncodedPacketSink(track).getKeyPacket(middle, { metadataOnly: true });
    const frame = key && (await new CanvasSink(track, { width: WIDTH }).getCanvas(key.timestamp));
    if (!(frame?.canvas instanceof HTMLCanvasElement)) throw new Error('The clip has no keyframe');
    return frame.canvas.toDataURL('image/jpeg', 0.7);
  });
