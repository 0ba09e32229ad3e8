// The whole app, from its routes folder, against the real server, as the iOS app and as the Android app.
import { execFileSync } from 'node:child_process';
import { globSync } from 'node:fs';
import path from 'node:path';
import { Skia } from '@shopify/react-native-skia';
import { render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { getPendingResultAsync } from 'expo-image-picker';
import { cameraRoll } from 'expo-media-library';
import { ExpoRoot } from 'expo-router';
import { openAuthSessionAsync } from 'expo-web-browser';
import { api } from '@/platform/api';
import { queryClient } from '@/platform/query-client';
import { loadSkia } from '../../../test/canvaskit';
import { cacheFile, offerVideos } from '../../../test/library';
import { withRealServer } from '../../../test/real-server';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(async () => null),
}));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn(), openBrowserAsync: jest.fn() }));
jest.mock('expo-location', () => {
  const granted = async () => ({ granted: true, canAskAgain: true, status: 'granted' });
  return {
    ...jest.requireActual('expo-location'),
    getForegroundPermissionsAsync: granted,
    getBackgroundPermissionsAsync: granted,
    startGeofencingAsync: async () => {},
    async watchPositionAsync(_options, report) {
      report({ coords: { latitude: 35.315, longitude: 139.468, accuracy: 10 } });
      return { remove() {} };
    },
  };
});
jest.mock('@shopify/react-native-skia', () => ({
  Skia: {},
  ImageFormat: { JPEG: 3 },
  SkiaPictureView: () => null,
}));

const server = withRealServer();
// The first test to open a screen also compiles it.
jest.setTimeout(300_000);
const PATIENT = { timeout: 120_000, interval: 100 };
const routesDir = path.join(__dirname, '../../app');
const files = globSync('**/*.tsx', { cwd: routesDir }).sort();
const context = Object.assign((key) => require(path.join(routesDir, key)), {
  keys: () => files.map((file) => `./${file}`),
});

let mounted;
async function close() {
  const last = mounted;
  mounted = null;
  await last?.unmount();
}
async function open(address) {
  mounted = await render(<ExpoRoot context={context} location={address} />);
  layOut();
}
const press = async (role, name) => userEvent.press(await screen.findByRole(role, { name }, PATIENT));
const ffmpeg = (args) =>
  execFileSync('ffmpeg', `-v error -f lavfi -i testsrc2=s=320x180:r=5 ${args} -`.split(' '));

/** Nothing is measured under Jest, and grids, maps and charts wait for their size. */
const measured = new WeakSet();
function layOut() {
  const nativeEvent = { layout: { x: 0, y: 0, width: 390, height: 600 } };
  for (const view of mounted?.container.queryAll(({ props }) => props.onLayout) ?? []) {
    if (!measured.has(view)) view.props.onLayout({ nativeEvent, persist() {} });
    measured.add(view);
  }
}

let errors, measuring;
beforeEach(() => {
  measuring = setInterval(layOut, 50);
  errors = [];
  jest.spyOn(console, 'error').mockImplementation((...parts) => {
    // The server's replies arrive in their own time, outside act().
    if (!/\bact\(/.test(String(parts[0])))
      errors.push(parts.map((part) => part?.stack ?? String(part)).join(' '));
  });
});
afterEach(async () => {
  clearInterval(measuring);
  await close();
  expect(errors).toEqual([]);
});

test('the main job: a surfer checks in, a filmer publishes, and the bought original reaches the camera roll', async () => {
  const surfer = 'surfer@example.com';
  await server.signIn(surfer);
  await open('/');
  await press('button', /^Check in at Kugenuma/);
  await waitFor(async () => expect((await api.sessions.list({})).items).toHaveLength(1), PATIENT);
  await close();

  const place = 'com.apple.quicktime.location.ISO6709=+35.3150+139.4680/';
  const time = `com.apple.quicktime.creationdate=${new Date(Date.now() - 5000).toISOString().slice(0, 19)}+0000`;
  const filmed = ffmpeg(
    `-t 3 -metadata ${place} -metadata ${time} -movflags use_metadata_tags+frag_keyframe -f mp4`,
  );
  await server.signIn();
  await offerVideos({ 'IMG_0001.MP4': filmed });
  await open('/film');
  await press('button', 'Choose videos');
  await press('button', 'Publish 1 clip');
  await screen.findByText(/safe to erase/, {}, PATIENT);
  await close();

  openAuthSessionAsync.mockImplementation(async (url) => {
    const headers = { 'content-type': 'application/x-www-form-urlencoded' };
    await fetch(url, { method: 'POST', headers, body: 'outcome=paid' });
    return { type: 'dismiss' };
  });
  await server.signIn(surfer);
  await open('/clips');
  await press('button', /^\d+:\d\d/);
  await press('button', /^Buy for/);
  await screen.findByText('Saved to your camera roll', {}, PATIENT);
  expect(cameraRoll.map((saved) => saved.equals(filmed))).toEqual([true]);
});

test('a recording that the camera made while the app was killed opens in the review', async () => {
  const uri = await cacheFile(ffmpeg('-t 3 -movflags frag_keyframe -f mp4'));
  getPendingResultAsync.mockResolvedValueOnce({ assets: [{ type: 'video', uri }] });
  await server.signIn();
  await open('/film');
  expect(await screen.findByRole('button', { name: 'Publish 1 clip' }, PATIENT)).toBeEnabled();
});

describe('every route', () => {
  let ids;
  beforeAll(async () => {
    Object.assign(Skia, await loadSkia());
    const email = 'both@example.com';
    await server.signIn(email);
    const [spot] = (await api.spots.list({ lat: 35.315, lon: 139.468 })).items;
    const hours = { startAt: '2025-11-30T23:00:00Z', endAt: '2025-12-01T01:00:00Z' };
    const session = await api.sessions.add({ id: crypto.randomUUID(), spotId: spot.id, ...hours });
    const filmed = { spotId: spot.id, recordedStart: '2025-12-01T00:00:00Z' };
    const own = await server.act(email, 'publishClip', filmed);
    const bought = await server.act('other@example.com', 'publishClip', filmed);
    const checkout = await server.act(email, 'buyClips', bought);
    const frame = {
      id: crypto.randomUUID(),
      clipId: bought.id,
      frameMs: 0,
      look: 'as-shot',
      lettered: false,
    };
    const picture = new File(await cacheFile(ffmpeg('-frames:v 1 -f mjpeg')));
    const headers = { 'content-type': 'image/jpeg' };
    await picture.upload((await api.studio.save(frame)).uploadUrl, { httpMethod: 'PUT', headers });
    await api.accounts.update({ handle: 'headland' });
    const { url } = await api.sharing.open({ id: own.outingId });
    await server.idle();
    // By the folder that the parameter follows, or at the top by its name. Any other is given the bought clip.
    ids = {
      '[handle]': '@headland',
      preview: bought.id,
      studio: bought.id,
      watch: bought.id,
      legal: 'terms',
      year: '2025',
      spots: spot.id,
      sessions: session.id,
      checkout: checkout.id,
      frames: frame.id,
      outings: own.outingId,
      share: own.outingId,
      o: url.split('/').at(-1),
      '[token]': own.id,
      other: bought.id,
    };
  });

  test.each(files.filter((file) => !file.endsWith('_layout.tsx')))('%s', async (file) => {
    const parts = file
      .replace(/(index)?\.tsx$/, '')
      .split('/')
      .filter((part) => part && !part.startsWith('('));
    const given = parts.map((part, index) =>
      part.includes('[') ? (ids[parts[index - 1] ?? part] ?? null) : part,
    );
    const query = file.endsWith('reels/new.tsx') ? `?clips=${ids.other}` : '';
    await open(`/${given.map((part) => part ?? ids.other).join('/')}${query}`);
    await waitFor(() => {
      layOut();
      expect(screen.queryAllByText(/./).length).toBeGreaterThan(0);
      expect(screen.queryAllByLabelText('Loading').length + queryClient.isFetching()).toBe(0);
    }, PATIENT);
    expect(screen.queryByText('That did not load')).toBeNull();
    if (!given.includes(null))
      expect(screen.queryByText('Nothing here') !== null).toBe(file === '+not-found.tsx');
  });
});
