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

/** Asks for permission if needed, and reports the position as it changes. Returns the way to stop. */
export function watchLocation(listener: (reading: Reading) => void): () => void {
  let stopped = false;
  const report = (reading: Reading): void => void (stopped || listener(reading));
  const watching = (async () => {
    const known = await Location.getForegroundPermissionsAsync();
    // Asking takes an Android app out of the foreground, which restarts this watch, so a refusal is not asked about again.
    const undecided = known.status === Location.PermissionStatus.UNDETERMINED;
    const permission = undecided ? await Location.requestForegroundPermissionsAsync() : known;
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
