export { useSessions, useSurfDays, type LoggedSession } from './queries';
export { SessionWatcher } from './session-watcher';
