import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { act, render, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { useOutbox } from '@/platform/outbox';
import { queryClient } from '@/platform/query-client';
import { wipeAccountData } from '@/platform/store';
import { geofenceAccessQuery, SessionWatcher } from './session-watcher';
import { checkIn, useWatched } from './writes';

jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn(),
  isTaskRegisteredAsync: async () => true,
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: async () => ({ granted: true, status: 'granted' }),
  getBackgroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(async () => ({ remove() {} })),
  startGeofencingAsync: jest.fn(async () => {}),
}));

const [[taskName, task]] = TaskManager.defineTask.mock.calls;
const spot = { id: 'kugenuma', name: 'Kugenuma', lat: 35.315, lon: 139.468 };
const { Enter, Exit } = Location.GeofencingEventType;
const cross = (eventType, identifier) =>
  act(() => task({ data: { eventType, region: { identifier } }, error: null }));
const checkOuts = () =>
  useOutbox
    .getState()
    .waiting.filter(({ route }) => route === 'sessions.checkOut')
    .map(({ input }) => input.id);

async function openApp({ background }) {
  Location.getBackgroundPermissionsAsync.mockResolvedValue({ granted: background, canAskAgain: false });
  await queryClient.fetchQuery(geofenceAccessQuery);
  await render(
    <QueryClientProvider client={queryClient}>
      <SessionWatcher />
    </QueryClientProvider>,
  );
  await act(() => new Promise((resolve) => setTimeout(resolve)));
}

let id;
beforeEach(async () => {
  await wipeAccountData();
  jest.clearAllMocks();
  onlineManager.setOnline(false);
  checkIn(spot, { lat: 35.316, lon: 139.47 });
  ({ id } = useWatched.getState().session);
});

test('a check-in puts a 2 km fence around the spot', async () => {
  await openApp({ background: true });
  await waitFor(() =>
    expect(Location.startGeofencingAsync).toHaveBeenCalledWith(taskName, [
      expect.objectContaining({ identifier: id, latitude: spot.lat, longitude: spot.lon, radius: 2000 }),
    ]),
  );
});

test('leaving the fence checks out once, with no screen and no signal, and takes the fence down', async () => {
  await cross(Exit, id);
  await cross(Exit, id);
  expect(checkOuts()).toEqual([id]);
  expect(TaskManager.unregisterTaskAsync).toHaveBeenCalledWith(taskName);
});

test("entering, an error and an earlier session's fence change nothing", async () => {
  await cross(Enter, id);
  await cross(Exit, 'earlier');
  await task({ data: null, error: { message: 'Location is unavailable' } });
  expect(checkOuts()).toEqual([]);
  expect(TaskManager.unregisterTaskAsync).not.toHaveBeenCalled();
});

test('without background location, the open app notices the leaving', async () => {
  await openApp({ background: false });
  await waitFor(() => expect(Location.watchPositionAsync).toHaveBeenCalled());
  const [, report] = Location.watchPositionAsync.mock.lastCall;
  const moveTo = (latitude) =>
    act(async () => report({ coords: { latitude, longitude: spot.lon, accuracy: 10 } }));
  await moveTo(35.33);
  expect(checkOuts()).toEqual([]);
  await moveTo(35.34);
  expect(checkOuts()).toEqual([id]);
  expect(Location.startGeofencingAsync).not.toHaveBeenCalled();
});

test('a device that did not check in does not follow its position', async () => {
  useWatched.setState({ session: null });
  await openApp({ background: true });
  expect(Location.watchPositionAsync).not.toHaveBeenCalled();
  expect(Location.startGeofencingAsync).not.toHaveBeenCalled();
});

test('a phone that has lost its position is not taken to have left', async () => {
  const region = { identifier: id, state: Location.GeofencingRegionState.Unknown };
  await task({ data: { eventType: Exit, region }, error: null });
  expect(checkOuts()).toEqual([]);
});
