import type { Position } from '@surf/core/common';
import * as Location from 'expo-location';

/** Asks for permission if needed. Null when it is refused or there is no fix. */
export async function currentPosition(): Promise<Position | null> {
  if (!(await Location.requestForegroundPermissionsAsync()).granted) return null;
  const fix = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }).catch(
    () => null,
  );
  return fix && { lat: fix.coords.latitude, lon: fix.coords.longitude };
}
