import { splitJpegs } from '@surf/core/studio';
import { loadGraphics } from './graphics';

// As in JsiSkDataFactory.h, the data is the view's whole buffer.
jest.mock('@shopify/react-native-skia', () => ({
  Skia: {
    Data: { fromBytes: (view) => [...new Uint8Array(view.buffer)] },
    Image: { MakeImageFromEncoded: (data) => data },
  },
}));

test('each frame of a run from the server is decoded from its own bytes', async () => {
  const frames = [1, 2].map((content) => [0xff, 0xd8, content, 0xff, 0xd9]);
  const { decode } = await loadGraphics();
  expect(await Promise.all(splitJpegs(Uint8Array.from(frames.flat())).map(decode))).toEqual(frames);
});
