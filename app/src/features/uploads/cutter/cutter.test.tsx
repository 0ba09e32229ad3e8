import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { router, useLocalSearchParams } from 'expo-router';
import { api } from '@/platform/api';
import { queryClient } from '@/platform/query-client';
import { withRealServer } from '../../../../test/real-server';
import { isAvailable } from '../device/files';
import { addFiles } from '../review/add-files';
import { draftClips } from '../review/draft';
import { cutMarks } from './cut-marks';
import { CutterScreen } from './cutter-screen';
import { openFiles } from './cutting';
import { closeRecording, filesOf, useCutter } from './store';

jest.mock('expo-router', () => ({
  router: { dismissTo: jest.fn() },
  Stack: { Screen: () => null },
  useLocalSearchParams: jest.fn(),
  useFocusEffect() {},
  useIsFocused: () => true,
}));
jest.mock('expo-video', () => {
  const player = { status: 'readyToPlay', addListener: () => ({ remove() {} }), play() {}, pause() {} };
  return {
    useVideoPlayer: () => player,
    createVideoPlayer: () => ({ generateThumbnailsAsync: async () => [{ uri: 'still' }], release() {} }),
    VideoView: () => null,
  };
});
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async () => {},
  deactivateKeepAwake: async () => {},
}));
jest.mock('react-native-compressor', () => ({}));
jest.mock('@/platform/camera-roll', () => ({}));
jest.mock('../queue/run-in-turn', () => ({}));
jest.mock('../load-engine', () => ({ loadEngine: async () => require('../engine') }));

const server = withRealServer();
afterAll(() => queryClient.clear());

const DATED = '-metadata com.apple.quicktime.creationdate=2026-12-05T10:00:00+09:00';

async function recordingInCache(tags = DATED) {
  const dir = mkdtempSync(`${tmpdir()}/surf-recording-`);
  const args = `-v error -f lavfi -i testsrc2=s=64x36:r=2 -t 700 -g 4 -sc_threshold 0 -movflags use_metadata_tags ${tags}`;
  execFileSync('ffmpeg', [...args.split(' '), `${dir}/long.mp4`]);
  const file = new File(Paths.cache, 'long.mp4');
  await file.write(new Uint8Array(readFileSync(`${dir}/long.mp4`)));
  rmSync(dir, { recursive: true });
  return { uri: file.uri, name: 'IMG_0001.MOV', size: file.size };
}

test('one thumb goes to a ride and keeps it, and the cut is a file of its own with its own time', async () => {
  await server.signIn();
  await addFiles([await recordingInCache()], (await api.spots.list({ lat: 35.315, lon: 139.468 })).items);
  const [recording] = useCutter.getState().recordings;
  expect(draftClips()).toEqual([]);

  useLocalSearchParams.mockReturnValue({ id: recording.id });
  await render(
    <QueryClientProvider client={queryClient}>
      <CutterScreen />
    </QueryClientProvider>,
  );
  const overview = await screen.findByLabelText('Place in the recording', {}, { timeout: 30_000 });
  await fireEvent(overview, 'layout', { nativeEvent: { layout: { width: 350 } } });
  await act(async () => overview.props.onResponderGrant({ nativeEvent: { pageX: 166, locationX: 150 } }));
  await userEvent.press(screen.getByRole('button', { name: 'Keep that ride' }));
  await userEvent.press(screen.getByRole('button', { name: 'Review 1 clip' }));
  await waitFor(() => expect(router.dismissTo).toHaveBeenCalled(), { timeout: 30_000 });

  const [clip] = draftClips();
  expect(clip).toMatchObject({
    fileName: 'IMG_0001_04m44s.mp4',
    stamp: '2026-12-05T01:04:44.000Z',
    proven: true,
    camera: recording.parts[0].footage.camera,
  });
  expect(clip.video.durationS).toBeGreaterThanOrEqual(16);
  expect(clip.video.durationS).toBeLessThan(18.5);
  await act(async () => closeRecording(recording));
  expect([...filesOf(recording), clip.file].map(isAvailable)).toEqual([false, true]);
});

test('cuts of a recording with no date ask for their time, and keep their distance', async () => {
  await server.signIn();
  await addFiles([await recordingInCache('-metadata title=undated')], []);
  const [recording] = useCutter.getState().recordings;
  const marks = [10, 610].map((startS) => ({ startS, endS: startS + 5 }));
  await cutMarks({
    recording: { ...recording, marking: { ...recording.marking, marks } },
    opened: await openFiles(filesOf(recording)),
    spots: [],
    signal: new AbortController().signal,
    onProgress() {},
  });
  const [first, second] = draftClips();
  expect(first).toMatchObject({ timeSource: 'guess', timeAccepted: false, cameraId: second.cameraId });
  expect(Date.parse(second.stamp) - Date.parse(first.stamp)).toBe(600_000);
});
