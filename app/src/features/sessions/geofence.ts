import { LEAVE_RADIUS_M } from '@surf/core/sessions';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { flushOutbox } from '@/platform/outbox';
import { checkOut, useWatched, type Watched } from './writes';

const TASK = 'leave-spot';

interface Crossing {
  eventType: Location.GeofencingEventType;
  region: Location.LocationRegion;
}

async function stopGeofence(): Promise<void> {
  // Unlike expo-location's own calls, these two work after background location was taken away.
  if (await TaskManager.isTaskRegisteredAsync(TASK)) await TaskManager.unregisterTaskAsync(TASK);
}

// The system may start the app with no screen just to run this, so the entry file imports this module.
TaskManager.defineTask<Crossing>(TASK, async ({ data, error }) => {
  if (error || data.eventType !== Location.GeofencingEventType.Exit) return;
  // iOS also reports an exit when it can no longer tell where the phone is.
  if (data.region.state === Location.GeofencingRegionState.Unknown) return;
  const { session } = useWatched.getState();
  // A late event may be about an earlier session's fence.
  if (session && session.id !== data.region.identifier) return;
  if (session) checkOut(session);
  await stopGeofence();
  await flushOutbox();
});

/** `ask` while the system would still show its question. */
export type GeofenceAccess = 'granted' | 'ask' | 'refused';

export async function geofenceAccess(): Promise<GeofenceAccess> {
  const { granted, canAskAgain } = await Location.getBackgroundPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'ask' : 'refused';
}

export const askForGeofence = (): Promise<unknown> => Location.requestBackgroundPermissionsAsync();

/** Fences the session's spot, or with null takes the fence down. */
export function setGeofence(session: Watched | null): Promise<void> {
  if (!session) return stopGeofence();
  return Location.startGeofencingAsync(TASK, [
    {
      identifier: session.id,
      latitude: session.lat,
      longitude: session.lon,
      radius: LEAVE_RADIUS_M,
      notifyOnEnter: false,
      notifyOnExit: true,
    },
  ]);
}
