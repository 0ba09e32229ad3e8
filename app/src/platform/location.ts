import type { Position } from '@surf/core/common';
import * as Location from 'expo-location';

export interface Fix extends Position {
  accuracyM: number;
}
export type Reading = Fix | 'denied' | 'unavailable';

/** Asks for permission if needed, and reports the position as it changes. Returns the way to stop. */
export function watchLocation(listener: (reading: Reading) => void): () => void {
  let stopped = false;
  const report = (reading: Reading): void => void (stopped || listener(reading));
  const watching = (async () => {
    const known = await Location.getForegroundPermissionsAsync();
    // Asking takes an Android app out of the foreground, which restarts this watch, so a refusal is not asked about again.
    const undecided = known.status === Location.PermissionStatus.UNDETERMINED;
    const { granted } = undecided ? await Location.requestForegroundPermissionsAsync() : known;
    if (!granted) return report('denied');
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
