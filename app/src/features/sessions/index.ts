export { askForGeofence } from './geofence';
export { guessTimes } from './guess-times';
export { useActiveSession, useSessions, useSurfDays, type LoggedSession } from './queries';
export { geofenceAccessQuery, SessionWatcher } from './session-watcher';
export { addSession, checkIn, checkOut } from './writes';
