export { guessTimes } from './guess-times';
export { useSessions, useSurfDays, type LoggedSession } from './queries';
export { SessionWatcher } from './session-watcher';
export { addSession } from './writes';
