import * as HealthKit from '@kingstinct/react-native-healthkit';
import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import * as HealthConnect from 'react-native-health-connect';
import { queryClient } from '@/platform/query-client';
import { wipeAccountData } from '@/platform/store';
import { health } from './health';
import { sendWorkout } from './send-track';
import { WorkoutOffer } from './workout-offer';
import { useHealthLink } from './workouts';

jest.mock('expo-router', () => ({ router: { push: jest.fn() }, usePathname: () => '/' }));
jest.mock('@/platform/api', () => {
  const { queries } = jest.requireActual('@/platform/api');
  return {
    queries,
    api: { waves: { startImport: async () => ({ uploadUrl: 'http://127.0.0.1/tracks/1' }) } },
  };
});

const start = new Date(Date.now() - 3_600_000);
const end = new Date();
const positions = [
  { latitude: 35.31, longitude: 139.47, date: start },
  { latitude: 35.32, longitude: 139.48, date: end },
];

function record(id, isSurf, locations) {
  HealthKit.store.workouts.push({
    uuid: id,
    workoutActivityType: isSurf ? 45 : 37,
    startDate: start,
    endDate: end,
    routes: locations.map((location) => ({ locations: [location] })),
  });
  HealthConnect.store.records.push({
    metadata: { id },
    exerciseType: isSurf ? 72 : 56,
    startTime: start.toISOString(),
    endTime: end.toISOString(),
    route: locations.map(({ date, ...place }) => ({ ...place, time: date.toISOString() })),
  });
}

const openApp = () =>
  render(
    <QueryClientProvider client={queryClient}>
      <WorkoutOffer />
    </QueryClientProvider>,
  );

beforeEach(async () => {
  await wipeAccountData();
  onlineManager.setOnline(true);
  Object.assign(HealthKit.store, { workouts: [], readable: [] });
  Object.assign(HealthConnect.store, { records: [], granted: [], initialized: false, sharesRoutes: true });
  globalThis.fetch = jest.fn(async () => ({
    ok: true,
    json: async () => ({ sessionId: 's', waves: [{}, {}] }),
  }));
  expect([await health.isAvailable(), await health.askAccess()]).toEqual([true, true]);
  useHealthLink.setState({ connected: true });
  // A later launch starts with no client.
  HealthConnect.store.initialized = false;
});

test('a new surf is offered once, and its route is sent only when the surfer asks', async () => {
  record('surf', true, positions);
  record('run', false, positions);
  await openApp();
  await screen.findByText('A new surf on your watch');
  expect(fetch).not.toHaveBeenCalled();

  await fireEvent.press(screen.getByText('Import'));
  await screen.findByText('Found 2 waves.');
  const [[, { method, body }]] = fetch.mock.calls;
  expect(method).toBe('PUT');
  expect(body.match(/<trkpt.*/g)).toEqual([
    `<trkpt lat="35.3100000" lon="139.4700000"><time>${start.toISOString()}</time></trkpt>`,
    `<trkpt lat="35.3200000" lon="139.4800000"><time>${end.toISOString()}</time></trkpt>`,
  ]);

  await fireEvent.press(screen.getByText('Open the session'));
  expect(screen.queryByText('A new surf on your watch')).toBeNull();
  expect(useHealthLink.getState().offered).toEqual(['surf']);
});

test('a workout with no route, or one that is not shared, says so and sends nothing', async () => {
  record('indoor', true, []);
  record('surf', true, positions);
  expect((await sendWorkout('indoor')).problem).toMatch(/has no route/);
  HealthKit.store.readable = ['HKWorkoutTypeIdentifier'];
  HealthConnect.store.sharesRoutes = false;
  expect((await sendWorkout('surf')).problem).toMatch(
    Platform.OS === 'ios' ? /may not be shared/ : /was not shared/,
  );
  expect(fetch).not.toHaveBeenCalled();
});
