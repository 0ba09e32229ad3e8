import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import NetInfo from '@react-native-community/netinfo';
import { waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { Video } from 'react-native-compressor';
import { api } from '@/platform/api';
import { addToCameraRoll } from '@/platform/camera-roll';
import { queueWrite } from '@/platform/outbox';
import { createUploadServer } from '../../../test/upload-server';
import { CHUNK_BYTES, isAvailable } from './device/files';
import { chooseVideos, recordVideo } from './device/picker';
import { runQueue } from './queue/run-queue';
import { cancel, retry, setPaused } from './queue/actions';
import { useProgress, useQueue } from './queue/store';
import { addFiles } from './review/add-files';
import { setSpot, useDraft } from './review/draft';
import { publishDraft, stillNeeded } from './review/publish';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: async () => ({ granted: true }),
}));
jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));
jest.mock('react-native-compressor', () => ({
  Video: { compress: jest.fn(), cancelCompression: jest.fn() },
}));
jest.mock('@/platform/api', () => ({ api: {}, queries: { outings: { key: () => ['outings'] } } }));
jest.mock('@/platform/camera-roll', () => ({ addToCameraRoll: jest.fn() }));
jest.mock('@/platform/outbox', () => ({ queueWrite: jest.fn() }));
jest.mock('@/platform/position', () => ({ currentPosition: async () => ({ lat: 35.315, lon: 139.468 }) }));
// Metro follows the package's `browser` field, and Jest does not.
jest.mock('tus-js-client', () => jest.requireActual('tus-js-client/lib.es5/browser/index.js'));
jest.mock('./load-engine', () => ({ loadEngine: async () => require('./engine') }));

const spots = [{ id: crypto.randomUUID(), lat: 35.316, lon: 139.468, timeZone: 'Asia/Tokyo' }];
const MB = 1024 ** 2;
let clip, server, stopQueue;

beforeAll(() => {
  const dir = mkdtempSync(`${tmpdir()}/surf-clip-`);
  execFileSync('ffmpeg', [...'-v error -f lavfi -i testsrc2=s=64x36:r=5 -t 3'.split(' '), `${dir}/ride.mp4`]);
  clip = readFileSync(`${dir}/ride.mp4`);
  rmSync(dir, { recursive: true });
});

async function cacheFile(bytes) {
  const file = new File(Paths.cache, `${crypto.randomUUID()}.mp4`);
  await file.write(new Uint8Array(bytes));
  return file.uri;
}

/** A three-second clip, padded with a box that players skip. */
function padded(megabytes) {
  const padding = Buffer.alloc(megabytes * MB, 'wave');
  padding.writeUInt32BE(padding.length);
  padding.write('free', 4);
  return Buffer.concat([clip, padding]);
}

async function publish(sizes) {
  const assets = [];
  for (const [fileName, megabytes] of Object.entries(sizes))
    assets.push({ fileName, uri: await cacheFile(padded(megabytes)) });
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets });
  await addFiles(await chooseVideos(), spots);
  setSpot(useDraft.getState().outings[0], spots[0]);
  await publishDraft();
}

const entries = () => useQueue.getState().entries;
const until = (check) => waitFor(check, { timeout: 30_000, interval: 20 });
const allSent = () =>
  until(() => expect(new Set(entries().map(({ stage }) => stage))).toEqual(new Set(['checking'])));
const connectBy = (type) => NetInfo.addEventListener.mock.calls.at(-1)[0]({ type });
const [A, B] = ['VID_20261201_090000.mp4', 'VID_20261201_090100.mp4'];

beforeEach(() => {
  jest.clearAllMocks();
  server = createUploadServer();
  api.clips = server.api;
  globalThis.XMLHttpRequest = server.XMLHttpRequest;
  useQueue.setState({ entries: [], wifiOnly: false });
  Video.compress.mockImplementation(() => cacheFile(Buffer.alloc(1000)));
});
afterEach(() => stopQueue?.());

test('a recording with no tags takes its place and time from the device, and stays in the camera roll', async () => {
  const uri = await cacheFile(clip);
  ImagePicker.launchCameraAsync.mockResolvedValue({ assets: [{ uri }] });
  const recorded = await recordVideo();
  await addFiles(recorded, spots);
  expect(stillNeeded(useDraft.getState().outings[0])).toBeNull();
  await publishDraft();
  expect(entries()[0].clip).toMatchObject({
    spotId: spots[0].id,
    timeSource: 'filmer',
    recordedStart: new Date(recorded[0].capture.endedAt - 3000).toISOString(),
  });
  expect(addToCameraRoll).toHaveBeenCalledWith(uri);
});

test('an original goes untouched, a chunk at a time, resumes on a fresh link, and is kept until verified', async () => {
  const refusals = [true];
  server.refuse = ({ offset }) => offset > 0 && refusals.pop();
  await publish({ [A]: 5 });
  expect(ImagePicker.launchImageLibraryAsync.mock.calls[0][0]).toMatchObject({
    videoExportPreset: 0,
    preferredAssetRepresentationMode: 'current',
  });
  stopQueue = runQueue();
  await allSent();

  const [{ clip: queued, file }] = entries();
  expect(refusals).toEqual([]);
  expect(Buffer.concat(server.uploads.get(queued.id).chunks).equals(padded(5))).toBe(true);
  expect(Math.max(...server.patches.map(({ bytes }) => bytes))).toBe(CHUNK_BYTES);
  expect(server.clips.get(queued.id).hadChecksum).toBe(true);
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
  expect(isAvailable(file)).toBe(true);
  server.clips.get(queued.id).original = 'verified';
  await until(() => expect(isAvailable(file)).toBe(false));
});

test('on Wi-Fi only, nothing is sent over mobile data; then the copies go ahead of the originals', async () => {
  useQueue.setState({ wifiOnly: true });
  await publish({ [A]: 3, [B]: 4 });
  stopQueue = runQueue();
  connectBy('cellular');
  await until(() =>
    expect(Object.values(useProgress.getState().clips).map(({ activity }) => activity)).toEqual([
      'waiting',
      'waiting',
    ]),
  );
  expect([useProgress.getState().waitingFor, server.patches]).toEqual(['wifi', []]);
  connectBy('wifi');
  await allSent();
  expect(server.patches.slice(0, 3).map(({ part }) => part)).toEqual(['copy', 'copy', 'original']);
});

test('with no copy the original goes directly, and one that keeps failing lets the rest by', async () => {
  Video.compress.mockImplementation(async (uri) => uri);
  server.refuse = ({ file }) => file === A;
  await publish({ [A]: 3, [B]: 4 });
  stopQueue = runQueue();
  await until(() => expect(entries().map(({ stage }) => stage)).toEqual(['sending', 'checking']));

  stopQueue();
  server.refuse = () => false;
  stopQueue = runQueue();
  await allSent();
  expect(server.patches.filter(({ part }) => part === 'copy')).toEqual([]);
});

test('an original that a surfer wants goes before a smaller one', async () => {
  server.refuse = ({ part }) => part === 'original';
  await publish({ [A]: 3, [B]: 4 });
  stopQueue = runQueue();
  await until(() => expect(entries().map(({ copySent }) => copySent)).toEqual([true, true]));
  useQueue.setState({ paused: true });
  server.clips.get(entries()[1].clip.id).wanted = true;
  await until(() => expect(entries()[1].wanted).toBe(true));
  stopQueue();
  server.refuse = () => false;
  useQueue.setState({ paused: false });
  stopQueue = runQueue();
  await allSent();
  expect(server.patches.find(({ part }) => part === 'original').file).toBe(B);
});

test('a paused clip waits and can be cancelled, and a damaged one is sent again as a new clip', async () => {
  await publish({ [A]: 1, [B]: 2 });
  const [damaged, paused] = entries().map((entry) => entry.clip.id);
  setPaused(paused, true);
  stopQueue = runQueue();
  await until(() => expect(entries().map(({ stage }) => stage)).toEqual(['checking', 'sending']));
  cancel([entries()[1]]);
  expect(queueWrite).toHaveBeenCalledWith('clips.cancel', { ids: [paused] }, expect.anything());

  Object.assign(server.clips.get(damaged), { state: 'removed', problem: 'checksum_mismatch' });
  await until(() => expect(entries()[0].problem).toBe('checksum_mismatch'));
  retry(entries()[0]);
  await allSent();
  expect(entries()[0].clip.id).not.toBe(damaged);
  expect([server.uploads.get(paused).offset, useQueue.getState().leftOut]).toEqual([0, 1]);
});
