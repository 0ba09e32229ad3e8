import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { getPendingResultAsync } from 'expo-image-picker';
import { cameraRoll } from 'expo-media-library';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import { api } from '@/platform/api';
import { PIECE_BYTES, saveOriginal } from '@/platform/originals';
import { takePendingCapture } from '@/platform/pending-capture';
import { accountStorage } from '@/platform/store';
import { addDocument, phone } from '../../../test/file-system';
import { cacheFile, offerVideos } from '../../../test/library';
import { withRealServer } from '../../../test/real-server';
import { chooseVideos, recoverRecording } from './device/picker';
import { runQueue } from './queue/run-queue';
import { changeEntry, useProgress, useQueue } from './queue/store';
import { addFiles } from './review/add-files';
import { setSpot, useDraft } from './review/draft';
import { publishDraft } from './review/publish';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('@/platform/position', () => ({ currentPosition: async () => null }));

const server = withRealServer();
let clip, spot, stopQueue;

/** A three-second clip, padded with a box that players skip. */
function padded(bytes) {
  const padding = Buffer.alloc(bytes, 'seven..');
  padding.writeUInt32BE(bytes);
  padding.write('free', 4);
  return Buffer.concat([clip, padding]);
}

const nameOf = (index) => `VID_20251201_09000${index}.mp4`;
const entries = () => useQueue.getState().entries;
const until = (check) => waitFor(check, { timeout: 50_000, interval: 20 });
const allVerified = () =>
  until(() => expect(entries().filter(({ stage }) => stage !== 'verified')).toEqual([]));
const patches = () => server.link.sent.filter(({ method }) => method === 'PATCH');

async function publishChosen() {
  await addFiles(await chooseVideos(), [spot]);
  setSpot(useDraft.getState().outings[0], spot);
  publishDraft();
}

async function publish(...paddings) {
  await offerVideos(Object.fromEntries(paddings.map((bytes, index) => [nameOf(index), padded(bytes)])));
  await publishChosen();
}

beforeAll(() => {
  const dir = mkdtempSync(`${tmpdir()}/surf-clip-`);
  execFileSync('ffmpeg', [...'-v error -f lavfi -i testsrc2=s=64x36:r=5 -t 3'.split(' '), `${dir}/ride.mp4`]);
  clip = readFileSync(`${dir}/ride.mp4`);
  rmSync(dir, { recursive: true });
});
beforeEach(async () => {
  jest.clearAllMocks();
  await server.signIn();
  [spot] = (await api.spots.list({ lat: 35.315, lon: 139.468 })).items;
  phone.freeBytes = 64 * 1024 ** 3;
  AppState.currentState = 'active';
});
afterEach(() => stopQueue?.());

test('a queue that version 0.1.0 saved carries on from where it stopped', async () => {
  new Directory(Paths.document, 'uploads').create({ idempotent: true });
  const outingId = crypto.randomUUID();
  const [waiting, begun] = [100, 200].map((padding, index) => {
    const [bytes, id] = [padded(padding), crypto.randomUUID()];
    const file = { uri: `${id}.mp4`, name: nameOf(index), size: bytes.length };
    new File(Paths.document, 'uploads', file.uri).writeSync(new Uint8Array(bytes));
    const when = { recordedStart: '2025-12-01T00:00:00.000Z', timeSource: 'filmer' };
    const what = { fileName: file.name, sizeBytes: file.size, fingerprint: `file-${index}` };
    const video = { width: 64, height: 36, durationS: 3, fps: 5, hdr: false };
    return { clip: { id, spotId: spot.id, priceJpy: 1500, outingId, ...when, ...what }, file, video };
  });
  const headers = {
    'Tus-Resumable': '1.0.0',
    'Upload-Offset': '0',
    'Content-Type': 'application/offset+octet-stream',
  };
  const start = new File(await cacheFile(padded(200).subarray(0, 900)));
  await start.upload((await api.clips.create(begun.clip)).uploadUrl, { httpMethod: 'PATCH', headers });
  const saved = [
    { ...waiting, stage: 'new', sentBytes: 0 },
    { ...begun, stage: 'sending', sentBytes: 0, copySent: true, watchable: false, wanted: false },
  ];
  const state = { entries: saved, leftOut: 2, paused: false, wifiOnly: false };
  accountStorage.setItem('uploads', JSON.stringify({ state, version: 0 }));
  useQueue.persist.rehydrate();

  stopQueue = runQueue();
  await allVerified();
  const { items } = await api.clips.status({ ids: [waiting.clip.id, begun.clip.id] });
  expect(items).toMatchObject(Array(2).fill({ state: 'published', priceJpy: 1500, outingId }));
  expect(
    patches()
      .map((call) => call.headers['upload-offset'])
      .sort(),
  ).toEqual(['0', '0', '900']);
});

test('a download that is cut carries on from its last whole piece', async () => {
  await publish(PIECE_BYTES);
  stopQueue = runQueue();
  await allVerified();
  const { id } = entries()[0].clip;
  const saving = { getLink: () => api.purchases.download({ id }), onProgress() {}, forPhone: true };
  server.link.drop = ({ headers }) => headers.range?.startsWith(`bytes=${PIECE_BYTES}-`);
  await expect(saveOriginal(id, saving)).rejects.toThrow();
  server.link.drop = () => false;
  expect(await saveOriginal(id, saving)).toBe('saved');
  expect(server.link.sent.flatMap(({ headers }) => headers.range ?? [])).toEqual([
    `bytes=0-${PIECE_BYTES - 1}`,
    `bytes=${PIECE_BYTES}-${PIECE_BYTES + clip.length - 1}`,
  ]);
  expect(cameraRoll.at(-1).equals(padded(PIECE_BYTES))).toBe(true);
  if (Platform.OS === 'ios') {
    const flagged = require('react-native-blob-util').ios.excludeFromBackupKey.mock.calls.flat();
    expect(new Set(flagged)).toEqual(new Set(['/mock/document/uploads', '/mock/document/originals']));
  }
});

if (Platform.OS === 'ios') {
  test('every original is left with the system, which sends them hours later with the app suspended', async () => {
    let letGo;
    server.link.hold = new Promise((resolve) => (letGo = resolve));
    await publish(...Array.from({ length: 8 }, (_, index) => 100 + index));
    stopQueue = runQueue();
    await until(() => expect(useProgress.getState().pocket).toBe('ready'));
    expect(patches().map(({ background }) => background)).toEqual(Array(8).fill(true));

    onlineManager.setOnline(false);
    await server.setClock(new Date(Date.now() + 5 * 3600_000).toISOString());
    letGo();
    await until(() => expect(entries().map(({ stage }) => stage)).toEqual(Array(8).fill('checking')));
    await server.setClock(null);
    onlineManager.setOnline(true);
    await allVerified();
    expect(patches()).toHaveLength(8);
  });

  test('a wanted clip is given to the system again ahead of the others, and none is hashed twice', async () => {
    server.link.hold = new Promise(() => {});
    await publish(100, 200, 300);
    stopQueue = runQueue();
    await until(() => expect(patches()).toHaveLength(3));
    stopQueue();
    stopQueue = runQueue();
    await until(() => expect(patches()).toHaveLength(6));
    // The server's word would overrule this one.
    server.link.drop = ({ url }) => url.pathname.endsWith('/status');
    const { id } = entries()[2].clip;
    changeEntry(id, { wanted: true });
    await until(() => expect(patches()).toHaveLength(9));
    expect(patches()[6].url.pathname).toContain(id);
    expect(require('react-native-blob-util').fs.hash).toHaveBeenCalledTimes(3);
  });

  test('Wi-Fi only takes the originals back from the system, and sends them from the app on Wi-Fi', async () => {
    server.link.hold = new Promise(() => {});
    await publish(100, 200);
    stopQueue = runQueue();
    const [[connectBy]] = NetInfo.addEventListener.mock.calls.slice(-1);
    connectBy({ type: 'cellular' });
    await until(() => expect(patches()).toHaveLength(2));
    useQueue.setState({ wifiOnly: true });
    await until(() => expect(useProgress.getState()).toMatchObject({ waitingFor: 'wifi', pocket: 'never' }));
    connectBy({ type: 'wifi' });
    await allVerified();
    expect(patches().map(({ background }) => background)).toEqual([true, true, false, false]);
  });
} else {
  const { system } = require('react-native-background-actions');

  test('a service keeps the queue running behind a notification, through a wait for Wi-Fi, and ends with it', async () => {
    useQueue.setState({ wifiOnly: true });
    await publish(100, 200);
    runQueue()();
    stopQueue = runQueue();
    const [[connectBy]] = NetInfo.addEventListener.mock.calls.slice(-1);
    await until(() =>
      expect(system.notification).toMatchObject({
        taskTitle: 'Waiting for Wi-Fi',
        taskDesc: '2 clips to go',
      }),
    );

    AppState.currentState = 'background';
    server.link.drop = ({ method, url }) => method === 'PATCH' && url.pathname.includes(entries()[1].clip.id);
    connectBy({ type: 'wifi' });
    await until(() => expect(system.notification.taskDesc).toMatch(/^1 clip to go/));
    expect(system.notification.progressBar.value).toBeGreaterThan(40);
    server.link.drop = () => false;
    await allVerified();
    await until(() => expect(system.notification).toBeNull());
    expect(system.crashes).toEqual([]);
  });

  test('documents keep their names, one that fails stops no other, and nothing on the card is touched', async () => {
    const card = 'content://com.android.externalstorage.documents/document/1A2B-3C4D%3ADCIM%2F';
    phone.documents = [addDocument(nameOf(0), padded(100)), addDocument('gone.mp4', null, `${card}gone.mp4`)];
    expect(await chooseVideos()).toMatchObject([
      { name: nameOf(0), size: clip.length + 100 },
      { unopened: 'gone.mp4' },
    ]);
    expect(PermissionsAndroid.request).toHaveBeenCalledWith('android.permission.ACCESS_MEDIA_LOCATION');

    phone.freeBytes = 1024 ** 3;
    const document = addDocument(nameOf(1), padded(200), card + nameOf(1));
    phone.documents = [document];
    await publishChosen();
    expect(entries()[0].file).toMatchObject({ uri: document.uri, name: nameOf(1) });
    stopQueue = runQueue();
    await allVerified();
    expect(document.exists).toBe(true);
  });

  test('a recording outlasts the app being killed behind the camera, whoever asks first', async () => {
    const uri = await cacheFile(clip);
    getPendingResultAsync.mockResolvedValueOnce({ assets: [{ type: 'video', uri }] }).mockResolvedValue(null);
    const [photo, recording] = await Promise.all([takePendingCapture('image'), recoverRecording()]);
    expect([photo, recording.size, await recoverRecording()]).toEqual([null, clip.length, null]);
    expect(cameraRoll.at(-1).equals(clip)).toBe(true);
  });
}
