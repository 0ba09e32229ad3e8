import type { LogEntry } from '@surf/core/log';
import {
  asOf,
  checkedOut,
  edited,
  manualSession,
  placeCheckIn,
  resumed,
  type Session,
} from '@surf/core/sessions';
import { isWriteTo, type Write } from '@/platform/outbox';

/** `unsent` while a write about it waits in the outbox. */
export type LoggedSession = LogEntry & { unsent?: boolean };

export const asEntry = (session: Session): LogEntry => ({
  ...session,
  clipCount: 0,
  clips: [],
  waveTotals: null,
});
const logged = (session: Session): LoggedSession => ({ ...asEntry(session), unsent: true });

/** Safe on a list that holds the write's effect already, as it does just after sending. */
function apply(sessions: LoggedSession[], write: Write): LoggedSession[] {
  const known = (id: string): boolean => sessions.some((session) => session.id === id);
  const update = (id: string, change: (session: LoggedSession) => LoggedSession): LoggedSession[] =>
    sessions.map((session) => (session.id === id ? { ...change(session), unsent: true } : session));

  if (isWriteTo(write, 'sessions.checkIn') && !known(write.input.id)) {
    const { added, ended } = placeCheckIn(sessions, write.input);
    return [
      logged(added),
      ...sessions.map((session) => ended.find(({ id }) => id === session.id) ?? session),
    ];
  }
  if (isWriteTo(write, 'sessions.add') && !known(write.input.id))
    return [logged(manualSession(write.input)), ...sessions];
  if (isWriteTo(write, 'sessions.checkOut'))
    return update(write.input.id, (session) => checkedOut(session, write.input));
  if (isWriteTo(write, 'sessions.resume'))
    return update(write.input.id, (session) => resumed(session, sessions));
  if (isWriteTo(write, 'sessions.edit'))
    return update(write.input.id, (session) => edited(session, write.input));
  if (isWriteTo(write, 'sessions.remove')) return sessions.filter(({ id }) => id !== write.input.id);
  return sessions;
}

/** The sessions as they will be once the outbox has been sent, newest first. */
export const withPending = (sessions: LogEntry[], waiting: Write[], now: Date): LoggedSession[] =>
  waiting
    .reduce(apply, sessions)
    .map((session) => asOf(session, now))
    .sort((a, b) => Date.parse(b.startAt) - Date.parse(a.startAt));
