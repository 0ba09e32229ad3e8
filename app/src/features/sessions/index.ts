export { askForGeofence, setGeofence } from './geofence';
export { guessTimes } from './guess-times';
export {
  cachedSession,
  useActiveSession,
  useOverlapping,
  usePendingSession,
  useSessions,
  useSurfDays,
  useUnsentChange,
  type LoggedSession,
} from './queries';
export { geofenceAccessQuery, SessionWatcher } from './session-watcher';
export { addSession, checkIn, checkOut } from './writes';
