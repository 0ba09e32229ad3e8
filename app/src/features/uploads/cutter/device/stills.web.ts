import { BlobSource, CanvasSink, Input, MP4, QTFF } from 'mediabunny';
import { blobOf } from '../../device/blobs.web';
import type * as Native from './stills';

export const openStills: typeof Native.openStills = (height) => ({
  async at(_file, { video, shiftS }, atS) {
    const frame = await new CanvasSink(video, { height }).getCanvas(atS - shiftS + 1e-4);
    if (!(frame?.canvas instanceof HTMLCanvasElement)) throw new Error('There is no frame there');
    return { uri: frame.canvas.toDataURL('image/jpeg', 0.7) };
  },
  close() {},
});

/** Given a picture that it cannot decode, a browser plays the sound alone and reports no error. */
export const unplayableCodec: typeof Native.unplayableCodec = async (file) => {
  const input = new Input({ source: new BlobSource(blobOf(file)), formats: [MP4, QTFF] });
  try {
    const track = await input.getPrimaryVideoTrack();
    if (!track) return null;
    const type = `video/mp4; codecs="${await track.getCodecParameterString()}"`;
    if (document.createElement('video').canPlayType(type)) return null;
    return (await track.getCodec()) ?? String(await track.getInternalCodecId());
  } finally {
    input.dispose();
  }
};
