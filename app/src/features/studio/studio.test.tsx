import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Skia } from '@shopify/react-native-skia';
import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { api, queries } from '@/platform/api';
import { flushOutbox, useOutbox } from '@/platform/outbox';
import { queryClient } from '@/platform/query-client';
import { acceptSignIn } from '@/platform/sign-in-state';
import { accountStorage } from '@/platform/store';
import { loadSkia } from '../../../test/canvaskit';
import { adoptWaitingFrames } from './saving/uploads';
import { StudioScreen } from './studio-screen';

const clip = {
  id: '7d0f6c1e-0000-4000-8000-000000000001',
  spotId: '7d0f6c1e-0000-4000-8000-000000000002',
  recordedStart: '2026-11-01T00:00:00Z',
  width: 1920,
  height: 1080,
  stripUrl: 'http://localhost/strip.jpg',
};
const original = new File(Paths.cache, 'ride.mp4');

/** What the phone's decoder gives: a blue that tells which of the ten frames a second it was asked for. */
async function mockFrameFile({ timeS, width = clip.width, height = clip.height }) {
  const surface = Skia.Surface.Make(width, height);
  surface.getCanvas().clear(Skia.Color(`rgb(0, ${100 + Math.floor(timeS * 10) * 20}, 200)`));
  const file = new File(Paths.cache, `${crypto.randomUUID()}.jpg`);
  await file.write(surface.makeImageSnapshot().encodeToBytes(3, 95));
  return { uri: file.uri };
}
const mockState = { clip, original };

jest.mock('@shopify/react-native-skia', () => ({
  Skia: {},
  ImageFormat: { JPEG: 3 },
  SkiaPictureView: () => null,
}));
jest.mock('expo-media-library', () => ({ Asset: { create: jest.fn() }, requestPermissionsAsync: jest.fn() }));
jest.mock('@/platform/api', () => {
  const unreachable = () => jest.fn().mockRejectedValue(new TypeError('Network request failed'));
  const api = {
    accounts: { me: unreachable() },
    goods: { link: unreachable() },
    purchases: { myClip: unreachable(), myClips: unreachable() },
    studio: { save: unreachable(), list: unreachable(), playback: unreachable() },
  };
  const queries = require('@orpc/tanstack-query').createTanstackQueryUtils(api);
  return { ...jest.requireActual('@/platform/api'), api, queries };
});
jest.mock('@/platform/originals', () => ({ keptOriginal: () => mockState.original.uri }));
jest.mock('@/features/purchases', () => ({ SaveOriginal: () => null, LogNote: () => null }));
jest.mock('@/features/spots', () => ({
  useSpot: () => ({ name: 'Kugenuma', label: 'Kugenuma', timeZone: 'Asia/Tokyo' }),
}));
jest.mock('expo-router', () => ({
  useLocalSearchParams: () => ({ clipId: mockState.clip.id }),
  useIsFocused: () => true,
  useFocusEffect: () => {},
}));
jest.mock('expo-video', () => ({
  createVideoPlayer() {
    let loaded = false;
    return {
      // As on iOS, the file arrives a moment after the call has resolved.
      replaceAsync: async () => void setTimeout(() => (loaded = true)),
      generateThumbnailsAsync: async (times, size) =>
        (loaded ? times : []).map((timeS) => ({
          timeS,
          width: size?.maxWidth,
          height: size?.maxHeight,
          release() {},
        })),
      release() {},
    };
  },
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: (frame) => ({
      renderAsync: async () => ({ saveAsync: () => mockFrameFile(frame), release() {} }),
      release() {},
    }),
  },
}));

const dir = mkdtempSync(path.join(tmpdir(), 'surf-test-'));
beforeAll(async () => {
  Object.assign(Skia, await loadSkia());
  await acceptSignIn({ accessToken: `.${btoa('{"sub":"surfer"}')}.a`, refreshToken: 'a' });
  const file = path.join(dir, 'ride.mp4');
  execFileSync('ffmpeg', [
    '-v',
    'error',
    '-f',
    'lavfi',
    '-i',
    'testsrc2=size=64x36:rate=10:duration=2',
    file,
  ]);
  await original.write(new Uint8Array(readFileSync(file)));
});
afterAll(() => {
  rmSync(dir, { recursive: true });
  queryClient.clear();
});

test('acceptance 8: offline, a downloaded clip in Mono reaches the camera roll at source resolution', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: true });
  let saved;
  Asset.create.mockImplementation(async (uri) => (saved = await new File(uri).bytes()));
  queryClient.setQueryData(
    queries.purchases.myClips.infiniteKey({ input: () => ({}), initialPageParam: undefined }),
    { pages: [{ items: [clip], nextCursor: null }], pageParams: [undefined] },
  );
  await render(
    <QueryClientProvider client={queryClient}>
      <StudioScreen />
    </QueryClientProvider>,
  );
  await act(() => onlineManager.setOnline(false));
  const slowly = { timeout: 30_000 };

  const next = await screen.findByRole('button', { name: 'Next frame' }, slowly);
  for (let step = 0; step < 5; step++) await userEvent.press(next);
  await userEvent.press(screen.getByRole('radio', { name: 'Mono' }));
  await waitFor(() => expect(screen.getByTestId('frame-number')).toHaveTextContent('6 / 20'), slowly);
  await userEvent.press(screen.getByRole('button', { name: 'Save frame' }));
  expect(await screen.findByText('Saved to your camera roll', {}, slowly)).toBeTruthy();

  const picture = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(saved));
  expect([picture.width(), picture.height()]).toEqual([1920, 1080]);
  // The sixth frame's rgb(0, 200, 200) in Mono; its neighbours are 13 away.
  expect([...picture.readPixels().slice(0, 3)]).toEqual(Array(3).fill(expect.closeTo(144, -1)));
  expect(useOutbox.getState().waiting).toMatchObject([{ input: { frameMs: 500, look: 'mono' } }]);

  await screen.unmount();
  api.studio.save.mockResolvedValue({ uploadUrl: 'http://localhost/upload' });
  const network = jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response());
  onlineManager.setOnline(true);
  await flushOutbox();
  expect(network).toHaveBeenLastCalledWith(
    'http://localhost/upload',
    expect.objectContaining({ body: saved }),
  );
  expect(useOutbox.getState().waiting).toEqual([]);
});

test('a frame that version 0.1.0 left waiting is sent', async () => {
  const frame = { id: crypto.randomUUID(), clipId: clip.id, frameMs: 0, look: 'warm', lettered: false };
  const [folder, body] = [new Directory(Paths.document, 'waiting-frames'), new Uint8Array([1, 2, 3])];
  folder.create({ intermediates: true, idempotent: true });
  const file = new File(folder, `${frame.id}.jpg`);
  await file.write(body);
  accountStorage.setItem('frame uploads', JSON.stringify({ state: { waiting: [frame] }, version: 0 }));
  api.studio.save.mockClear().mockResolvedValue({ uploadUrl: 'http://localhost/upload' });
  const network = jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response());
  onlineManager.setOnline(true);

  adoptWaitingFrames();
  await flushOutbox();
  adoptWaitingFrames();
  await flushOutbox();
  expect(api.studio.save.mock.calls).toEqual([[frame, expect.anything()]]);
  expect(network).toHaveBeenLastCalledWith('http://localhost/upload', expect.objectContaining({ body }));
  expect(file.exists).toBe(false);
});
