import type * as Native from './location';

// expo-location's web version takes a cached position of any age, and never reports a watch's errors.
export const watchLocation: typeof Native.watchLocation = (listener) => {
  const watch = navigator.geolocation.watchPosition(
    ({ coords }) => listener({ lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy }),
    (error) => listener(error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable'),
    { enableHighAccuracy: true, maximumAge: 30_000 },
  );
  return () => navigator.geolocation.clearWatch(watch);
};
