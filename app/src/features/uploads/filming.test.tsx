import { execFileSync } from 'node:child_process';
import { hash } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { QueryClientProvider } from '@tanstack/react-query';
import NetInfo from '@react-native-community/netinfo';
import { render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { Platform } from 'react-native';
import { Video } from 'react-native-compressor';
import { api } from '@/platform/api';
import { addToCameraRoll } from '@/platform/camera-roll';
import { queueWrite } from '@/platform/outbox';
import { queryClient } from '@/platform/query-client';
import '@/features/shell/leftovers';
import { accountStorage, wipeAccountData } from '@/platform/store';
import { cacheFile, offerVideos } from '../../../test/library';
import { withRealServer } from '../../../test/real-server';
import { discardFile, isAvailable } from './device/files';
import { chooseVideos, recordVideo } from './device/picker';
import { cancel, retry, setPaused } from './queue/actions';
import { Finished } from './queue/finished';
import { runQueue } from './queue/run-queue';
import { changeEntry, useProgress, useQueue } from './queue/store';
import { addFiles } from './review/add-files';
import {
  acceptTimes,
  clearDraft,
  correctClock,
  discardDraft,
  draftClips,
  removeClips,
  setPrice,
  setSpot,
  useDraft,
} from './review/draft';
import { publishDraft, stillNeeded } from './review/publish';
import { UnsavedRecordings } from './unsaved-recordings';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: async () => ({ granted: true }),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: async () => {},
}));
jest.mock('@/platform/camera-roll', () => ({ addToCameraRoll: jest.fn() }));
jest.mock('@/platform/outbox', () => ({ queueWrite: jest.fn() }));
jest.mock('@/platform/position', () => ({ currentPosition: async () => ({ lat: 35.315, lon: 139.468 }) }));

const server = withRealServer();
const MB = 1024 ** 2;
let clip, spots, stopQueue;

function video(args) {
  const dir = mkdtempSync(`${tmpdir()}/surf-clip-`);
  execFileSync('ffmpeg', [
    ...`-v error -f lavfi -i testsrc2=s=64x36:r=5 ${args}`.split(' '),
    `${dir}/ride.mp4`,
  ]);
  const bytes = readFileSync(`${dir}/ride.mp4`);
  rmSync(dir, { recursive: true });
  return bytes;
}

/** A three-second clip, padded with a box that players skip. */
function padded(megabytes) {
  const padding = Buffer.alloc(megabytes * MB, 'wave');
  padding.writeUInt32BE(padding.length);
  padding.write('free', 4);
  return Buffer.concat([clip, padding]);
}

async function choose(files, more = []) {
  await offerVideos(files);
  await addFiles([...(await chooseVideos()), ...more], spots);
}

function publishReviewed() {
  setSpot(useDraft.getState().outings[0], spots[0]);
  publishDraft();
}

async function publish(sizes) {
  await choose(
    Object.fromEntries(Object.entries(sizes).map(([name, megabytes]) => [name, padded(megabytes)])),
  );
  publishReviewed();
}

const entries = () => useQueue.getState().entries;
const stages = () => entries().map(({ stage }) => stage);
const until = (check) => waitFor(check, { timeout: 50_000, interval: 20 });
const allVerified = () => until(() => expect(new Set(stages())).toEqual(new Set(['verified'])));
const connectBy = (type) => NetInfo.addEventListener.mock.calls.at(-1)[0]({ type });
const show = (element) => render(<QueryClientProvider client={queryClient}>{element}</QueryClientProvider>);
const [A, B] = ['VID_20251201_090000.mp4', 'VID_20251201_090100.mp4'];

/** What a request sends of which file, if it is part of an upload. A copy's upload is named `clip_copy`. */
function patchOf({ method, url, headers, bytes }) {
  const entry = method === 'PATCH' && entries().find(({ clip }) => url.pathname.includes(clip.id));
  if (!entry) return null;
  const part = url.pathname.includes(`${entry.clip.id}_`) ? 'copy' : 'original';
  return { file: entry.file.name, part, offset: Number(headers['upload-offset']), bytes };
}
const patches = () => server.link.sent.flatMap((call) => patchOf(call) ?? []);
const dropPatches = (which) => (server.link.drop = (call) => Boolean(patchOf(call) && which(patchOf(call))));

beforeAll(() => {
  clip = video('-t 3');
});
beforeEach(async () => {
  jest.clearAllMocks();
  await server.signIn();
  spots = (await api.spots.list({ lat: 35.315, lon: 139.468 })).items.slice(0, 1);
  addToCameraRoll.mockResolvedValue('saved');
  Video.compress.mockImplementation(() => cacheFile(clip));
});
afterEach(() => stopQueue?.());

async function record() {
  ImagePicker.launchCameraAsync.mockResolvedValue({ assets: [{ uri: await cacheFile(clip) }] });
  const recorded = await recordVideo();
  await addFiles(recorded, spots);
  return recorded[0];
}

test('a recording with no tags takes its place and time from the device, and stays in the camera roll', async () => {
  const { uri, capture } = await record();
  expect(stillNeeded(useDraft.getState().outings[0])).toBeNull();
  publishDraft();
  stopQueue = runQueue();
  await allVerified();
  expect(await api.clips.get({ id: entries()[0].clip.id })).toMatchObject({
    state: 'published',
    spotId: spots[0].id,
    timeSource: 'filmer',
    recordedStart: new Date(capture.endedAt - 3000).toISOString(),
  });
  expect(addToCameraRoll).toHaveBeenCalledWith(uri);
  expect(isAvailable(entries()[0].file)).toBe(false);
});

test('a recording that the camera roll did not take outlasts its upload, a discard and a sign-out', async () => {
  addToCameraRoll.mockResolvedValueOnce('denied').mockResolvedValueOnce('failed');
  const uploaded = await record();
  publishDraft();
  stopQueue = runQueue();
  await allVerified();
  stopQueue();
  await server.signIn();
  const discarded = await record();
  discardDraft();
  await wipeAccountData();
  expect([uploaded, discarded].map(isAvailable)).toEqual([true, true]);

  await show(<UnsavedRecordings />);
  expect(screen.getByText('2 recordings are not in your camera roll')).toBeTruthy();
  await userEvent.press(screen.getByRole('button', { name: 'Save to this phone' }));
  await until(() => expect(screen.toJSON()).toBeNull());
  expect(addToCameraRoll).toHaveBeenCalledTimes(4);
  expect([uploaded, discarded].map(isAvailable)).toEqual([false, false]);
});

test('bad files fail no others, and the end names what the server holds and all that it does not', async () => {
  const others = {
    'broken.mp4': Buffer.from('Bring wax.'),
    'DSC00001.JPG': Buffer.from('photo'),
    'M2U00001.MPG': Buffer.from('video'),
    'LRV_20251201_090000_01_001.mp4': video('-t 3 -s 32x18'),
  };
  const vanished = { uri: 'file:///gone/C0009.MP4', name: 'C0009.MP4', size: 900 };
  await choose({ [A]: clip, [B]: padded(1), ...others }, [{ unopened: 'CARD/101MEDIA' }, vanished]);
  removeClips([draftClips()[1].id]);
  publishReviewed();
  stopQueue = runQueue();
  await allVerified();
  await show(<Finished />);
  expect(screen.getByText(`The server holds 1 video, safe to erase: ${A}.`)).toBeTruthy();
  expect(screen.getByText(/1 photo/).props.children.split('\n')).toEqual([
    '1 video in a format that cannot be uploaded: M2U00001.MPG',
    '2 folders or files that could not be opened: CARD/101MEDIA, C0009.MP4',
    '1 file that cannot be published: broken.mp4',
    `1 clip that you left out: ${B}`,
    '1 photo: DSC00001.JPG',
    '1 small proxy copy: LRV_20251201_090000_01_001.mp4',
  ]);

  await screen.unmount();
  await publish({ [B]: 2 });
  expect([entries().length, useQueue.getState().left]).toEqual([1, []]);
});

test('a reload keeps the review’s spot, time and price, and a file that it lost can be chosen again', async () => {
  await choose({ [A]: clip });
  setSpot(useDraft.getState().outings[0], spots[0]);
  setPrice(useDraft.getState().outings[0].id, '2500');
  const [{ id, file }] = draftClips();
  correctClock([id], { clipId: id, wallClock: '2025-12-01T07:42:00', wholeCamera: true });
  const saved = accountStorage.getItem('draft');
  clearDraft();
  discardFile(file);
  accountStorage.setItem('draft', saved);
  useDraft.persist.rehydrate();

  await choose({ [A]: clip });
  expect([draftClips().length, useDraft.getState().left]).toEqual([1, []]);
  publishDraft();
  stopQueue = runQueue();
  await allVerified();
  const edits = { spotId: spots[0].id, priceJpy: 2500, recordedStart: '2025-11-30T22:42:00.000Z' };
  expect(await api.clips.get({ id })).toMatchObject(edits);
});

test('a GoPro’s second chapter goes on sale at the time when the first ends', async () => {
  const stamped = '-metadata creation_time=2025-12-01T00:42:00Z';
  await choose({ 'GX020123.MP4': video(`-t 3 ${stamped}`), 'GX010123.MP4': video(`-t 40 ${stamped}`) });
  acceptTimes(draftClips()[0].id);
  publishReviewed();
  stopQueue = runQueue();
  await allVerified();
  const { items } = await api.clips.status({ ids: entries().map(({ clip }) => clip.id) });
  expect(Object.fromEntries(items.map(({ fileName, recordedStart }) => [fileName, recordedStart]))).toEqual({
    'GX010123.MP4': '2025-12-01T00:42:00.000Z',
    'GX020123.MP4': '2025-12-01T00:42:40.000Z',
  });
});

test('an original goes untouched, resumes, and is kept until verified', async () => {
  await publish({ [A]: 5 });
  if (Platform.OS === 'ios') {
    expect(ImagePicker.launchImageLibraryAsync.mock.calls[0][0]).toMatchObject({
      videoExportPreset: 0,
      preferredAssetRepresentationMode: 'current',
    });
  }
  const [{ clip: queued, file }] = entries();
  const headers = {
    'Tus-Resumable': '1.0.0',
    'Upload-Offset': '0',
    'Content-Type': 'application/offset+octet-stream',
  };
  await new File(await cacheFile(padded(5).subarray(0, 1001))).upload(
    (await api.clips.create(queued)).uploadUrl,
    {
      httpMethod: 'PATCH',
      headers,
    },
  );
  const drops = [true];
  dropPatches(({ part }) => part === 'original' && drops.pop());
  const lostEarly = jest.fn();
  const stopWatching = useQueue.subscribe(
    () => stages()[0] === 'verified' || isAvailable(file) || lostEarly(),
  );
  stopQueue = runQueue();
  await allVerified();
  stopWatching();

  expect([drops, lostEarly.mock.calls, isAvailable(file)]).toEqual([[], [], false]);
  expect(patches().filter(({ part }) => part === 'original')).toMatchObject([
    { offset: 0, bytes: 1001 },
    { offset: 1001, bytes: file.size - 1001 },
  ]);
  expect(server.link.sent.some(({ url }) => url.pathname.endsWith('/checksum'))).toBe(true);
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
  const held = await fetch((await api.purchases.download({ id: queued.id })).url);
  expect(hash('sha256', Buffer.from(await held.arrayBuffer()))).toBe(hash('sha256', padded(5)));
});

test('on Wi-Fi only, nothing is sent over mobile data; then the copies go ahead of the originals', async () => {
  useQueue.setState({ wifiOnly: true });
  await publish({ [A]: 3, [B]: 4 });
  stopQueue = runQueue();
  connectBy('cellular');
  await until(() => expect(stages()).toEqual(['sending', 'sending']));
  await until(() =>
    expect(Object.values(useProgress.getState().clips).map(({ activity }) => activity)).toEqual([
      'waiting',
      'waiting',
    ]),
  );
  expect([useProgress.getState().waitingFor, patches()]).toEqual(['wifi', []]);
  connectBy('wifi');
  await allVerified();
  expect(
    patches()
      .slice(0, 3)
      .map(({ part }) => part),
  ).toEqual(['copy', 'copy', 'original']);
});

test('with no copy the original goes directly, and one that keeps failing lets the rest by', async () => {
  Video.compress.mockImplementation(async (uri) => uri);
  dropPatches(({ file }) => file === A);
  await publish({ [A]: 3, [B]: 4 });
  stopQueue = runQueue();
  await until(() => expect(stages()).toEqual(['sending', 'verified']));

  stopQueue();
  dropPatches(() => false);
  stopQueue = runQueue();
  await allVerified();
  expect(patches().filter(({ part }) => part === 'copy')).toEqual([]);
});

test('an original that a surfer wants goes before a smaller one', async () => {
  dropPatches(({ part }) => part === 'original');
  await publish({ [A]: 3, [B]: 4 });
  stopQueue = runQueue();
  await until(() => expect(entries().map(({ watchable }) => watchable)).toEqual([true, true]));
  useQueue.setState({ paused: true });
  const surfer = await server.person();
  const hours = { startAt: '2025-11-30T23:30:00Z', endAt: '2025-12-01T01:00:00Z' };
  await surfer.api.sessions.add({ id: crypto.randomUUID(), spotId: spots[0].id, ...hours });
  await surfer.api.matches.judge({ clipIds: [entries()[1].clip.id], verdict: 'me' });
  await until(() => expect(entries()[1].wanted).toBe(true));
  stopQueue();
  dropPatches(() => false);
  useQueue.setState({ paused: false });
  stopQueue = runQueue();
  await allVerified();
  expect(patches().find(({ part }) => part === 'original').file).toBe(B);
});

test('a paused clip waits and can be cancelled, and a damaged one is sent again as a new clip', async () => {
  await publish({ [A]: 1, [B]: 2 });
  const [damaged, paused] = entries().map((entry) => entry.clip.id);
  setPaused(paused, true);
  changeEntry(damaged, { clip: { ...entries()[0].clip, sha256: '0'.repeat(64) } });
  stopQueue = runQueue();
  await until(() => expect(stages()).toEqual(['failed', 'sending']));
  expect(patches().filter(({ file }) => file === B)).toEqual([]);
  cancel([entries()[1]]);
  expect(queueWrite).toHaveBeenCalledWith('clips.cancel', { ids: [paused] }, expect.anything());

  expect(entries()[0].problem).toBe('checksum_mismatch');
  retry(entries()[0]);
  await allVerified();
  expect(entries()[0].clip.id).not.toBe(damaged);
  expect(useQueue.getState().left).toEqual([{ why: 'cancelled', count: 1, names: [B] }]);
});
