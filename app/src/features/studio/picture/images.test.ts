import { splitJpegs } from '@surf/core/studio';
import { openJpeg } from './images';

test('each frame of a run from the server is decoded from its own bytes', () => {
  // As in JsiSkDataFactory.h, the data is the view's whole buffer.
  const Skia = {
    Data: { fromBytes: (view) => [...new Uint8Array(view.buffer)] },
    Image: { MakeImageFromEncoded: (data) => data },
  };
  const frames = [1, 2].map((content) => [0xff, 0xd8, content, 0xff, 0xd9]);
  expect(splitJpegs(Uint8Array.from(frames.flat())).map((jpeg) => openJpeg(Skia, jpeg))).toEqual(frames);
});
