import type { Position } from '@surf/core/common';
import * as Location from 'expo-location';
import { Location as NextLocation } from 'expo-location/next';

export interface Fix extends Position {
  accuracyM: number;
}
export type Reading = Fix | 'denied' | 'unavailable';

let askedForPrecision = false;

/** With Precise Location off an iPhone is kilometres out, too far to check in. It is asked about once a launch. */
async function askForPrecision({ ios }: Location.LocationPermissionResponse): Promise<void> {
  if (ios?.accuracy !== 'reduced' || askedForPrecision) return;
  askedForPrecision = true;
  await NextLocation.requestForegroundPermissions();
}

let refusedThisLaunch = false;

/** Android reports an "Only this time" that has run out as a refusal that may be asked about again. */
async function askForPermission(): Promise<Location.LocationPermissionResponse> {
  const known = await Location.getForegroundPermissionsAsync();
  if (known.granted || !known.canAskAgain || refusedThisLaunch) return known;
  const answer = await Location.requestForegroundPermissionsAsync();
  // Asking takes an Android app out of the foreground, which restarts the watch, so a refusal stands until the next launch.
  refusedThisLaunch = !answer.granted;
  return answer;
}

/** Watches that start while the question is on screen share its answer. */
let asking: Promise<Location.LocationPermissionResponse> | null = null;

/** Asks for permission if needed, and reports the position as it changes. Returns the way to stop. */
export function watchLocation(listener: (reading: Reading) => void): () => void {
  let stopped = false;
  const report = (reading: Reading): void => void (stopped || listener(reading));
  const watching = (async () => {
    const permission = await (asking ??= askForPermission().finally(() => (asking = null)));
    if (!permission.granted) return report('denied');
    await askForPrecision(permission);
    return Location.watchPositionAsync(
      {
        accuracy: Location.Accuracy.High,
        distanceInterval: 25,
        timeInterval: 5000,
        mayShowUserSettingsDialog: false,
      },
      ({ coords }) =>
        report({ lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy ?? 0 }),
      () => report('unavailable'),
    );
  })().catch(() => report('unavailable'));
  return () => {
    stopped = true;
    void watching.then((subscription) => subscription?.remove());
  };
}
