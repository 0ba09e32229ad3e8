import { act, render, screen, userEvent } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';
import { api } from '@/platform/api';
import { keptOriginal } from '@/platform/originals';
import { awaitCheckout, deliver, followCheckout, useOwed } from './delivery';
import { SaveAll } from './save-all';
import { SaveOriginal } from './save-original';

jest.mock('expo-media-library', () => ({ Asset: { create: jest.fn() }, requestPermissionsAsync: jest.fn() }));
jest.mock('@/features/spots', () => ({ useSpot: () => undefined }));
jest.mock('@/platform/api', () => ({
  queries: new Proxy({}, { get: (_queries, feature) => ({ key: () => [feature] }) }),
  api: { purchases: { download: jest.fn() } },
}));

const original = { url: 'http://localhost/master', fileName: 'ride.mp4', sizeBytes: 8 };
const asItIs = { ...original, phoneUrl: original.url, phoneFile: original };
const converted = {
  ...original,
  phoneUrl: 'http://localhost/phone',
  phoneFile: { fileName: 'ride-phone.mp4', sizeBytes: 8 },
};

let clipId, download;
beforeEach(async () => {
  clipId = crypto.randomUUID();
  jest.clearAllMocks();
  // The last Android on which saving needs a permission.
  if (Platform.OS === 'android') Platform.Version = 29;
  api.purchases.download.mockResolvedValue(asItIs);
  requestPermissionsAsync.mockResolvedValue({ granted: true });
  download = jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file) => {
    await file.write('original');
    return file;
  });
  await render(<SaveOriginal clipId={clipId} />);
});

test('acceptance 6: the downloaded original goes to the camera roll', async () => {
  await act(() => deliver(clipId));
  expect(await new File(Asset.create.mock.calls[0][0]).text()).toBe('original');
  expect(screen.getByText('Saved to your camera roll')).toBeTruthy();
});

test('without permission the file stays in the app, and the way to grant it is shown', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });
  await act(() => deliver(clipId));
  expect(keptOriginal(clipId)).toMatch(/ride\.mp4$/);
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeTruthy();
});

if (Platform.OS === 'android') {
  test('from Android 11 a refusal of media location does not stop a save', async () => {
    Platform.Version = 30;
    requestPermissionsAsync.mockResolvedValue({ granted: false });
    await act(() => deliver(clipId));
    expect(screen.getByText('Saved to your camera roll')).toBeTruthy();
  });
}

test('a failed save is retried from the kept file', async () => {
  Asset.create.mockRejectedValueOnce(new Error('disk full'));
  await act(() => deliver(clipId));
  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByText('Saved to your camera roll')).toBeTruthy();
  expect(download).toHaveBeenCalledTimes(1);
});

test('a clip waits for its phone file without holding up the next, and that file is what is saved', async () => {
  api.purchases.download.mockResolvedValueOnce({ ...original, phoneUrl: null, phoneFile: null });
  await act(() => deliver(clipId));
  expect(screen.getByText('Making a version that your phone can save')).toBeTruthy();
  await act(() => deliver(crypto.randomUUID()));
  api.purchases.download.mockResolvedValue(converted);
  expect(await screen.findByText('Saved to your camera roll', {}, { timeout: 30_000 })).toBeTruthy();
  expect(download.mock.calls.map(([url]) => url)).toEqual([original.url, converted.phoneUrl]);
});

test('a kept original that the camera roll refuses gives way to the phone file', async () => {
  Asset.create.mockRejectedValueOnce(new Error('3302')).mockRejectedValueOnce(new Error('3302'));
  await act(() => deliver(clipId));
  api.purchases.download.mockResolvedValue(converted);
  await act(() => deliver(clipId));
  expect(Asset.create).toHaveBeenLastCalledWith(expect.stringMatching(/ride-phone\.mp4$/));
  expect(keptOriginal(clipId)).toMatch(/ride-phone\.mp4$/);
});

test('a download that was cut off is not kept, and is still owed', async () => {
  download.mockImplementation(async (_url, file) => {
    await file.write('ori');
    return file;
  });
  await act(() => deliver(clipId));
  expect(keptOriginal(clipId)).toBeNull();
  expect(useOwed.getState().clipIds).toContain(clipId);
});

test('a checkout that fails and is then paid saves all its clips, once, with overall progress', async () => {
  const id = crypto.randomUUID();
  const purchases = [1, 2, 3].map(() => {
    const own = crypto.randomUUID();
    return { id: own, clipId: own, state: 'paid', recordedStart: '2027-01-06T00:00:00Z', thumbUrl: null };
  });
  let finishSecond;
  Asset.create
    .mockResolvedValueOnce()
    .mockReturnValueOnce(new Promise((resolve) => (finishSecond = resolve)));
  await render(<SaveAll purchases={purchases} />);
  awaitCheckout(id);
  const counts = await act(() =>
    ['failed', 'paid', 'paid'].map((state) => followCheckout({ id, state, purchases })),
  );
  expect(counts).toEqual([0, 3, 0]);
  expect(await screen.findByText('1 of 3 saved')).toBeTruthy();
  await act(finishSecond);
  expect(await screen.findByText('Saved to your camera roll')).toBeTruthy();
  expect(Asset.create).toHaveBeenCalledTimes(3);
});
