import type { CheckIn, CheckOut, ManualSession, Session, SessionEdit } from './contract.ts';
import { MAX_OPEN_SESSION_MS } from './rules.ts';

// The server stores what these functions give, and the app runs them on unsent writes, so both agree.

const ms = (time: string): number => Date.parse(time);
const iso = (time: number | string): string => new Date(time).toISOString();
const latestEnd = (session: Session): number =>
  session.endAt ? ms(session.endAt) : ms(session.startAt) + MAX_OPEN_SESSION_MS;

const closed = <S extends Session>(session: S, endMs: number, autoClosed: boolean): S => ({
  ...session,
  state: 'closed',
  endAt: iso(endMs),
  autoClosed,
});

/** An active session that has reached its time limit is closed, whether or not that is stored yet. */
export const asOf = <S extends Session>(session: S, now: Date): S =>
  session.state === 'active' && latestEnd(session) <= now.getTime()
    ? closed(session, latestEnd(session), true)
    : session;

/** An active session counts up to now. */
export const sessionLengthMs = (session: Session, now: Date): number =>
  Math.max(
    0,
    (session.endAt ? ms(session.endAt) : Math.min(now.getTime(), latestEnd(session))) - ms(session.startAt),
  );

/**
 * Fits a check-in among the surfer's other check-ins. It ends the one that it follows,
 * and if it arrives late it is itself ended by the one that follows it. Manual sessions take no part.
 */
export function placeCheckIn<S extends Session>(
  others: readonly S[],
  { id, spotId, at }: Pick<CheckIn, 'id' | 'spotId' | 'at'>,
): { added: Session; ended: S[] } {
  const checkIns = others.filter(({ source }) => source === 'checkin');
  const later = checkIns.filter(({ startAt }) => ms(startAt) > ms(at)).map(({ startAt }) => ms(startAt));
  const added: Session = {
    id,
    spotId,
    startAt: iso(at),
    endAt: null,
    state: 'active',
    source: 'checkin',
    autoClosed: false,
    board: '',
    note: '',
    rating: null,
  };
  return {
    added: later.length > 0 ? closed(added, Math.min(latestEnd(added), ...later), true) : added,
    ended: checkIns
      .filter((other) => ms(other.startAt) <= ms(at) && (!other.endAt || ms(other.endAt) > ms(at)))
      .map((other) => closed(other, Math.min(latestEnd(other), ms(at)), true)),
  };
}

/** A check-out that arrives after an automatic close corrects the guess, but never lengthens the session. */
export function checkedOut<S extends Session>(session: S, { at, guessed = false }: Omit<CheckOut, 'id'>): S {
  if (session.state === 'closed' && !session.autoClosed) return session;
  return closed(session, Math.min(ms(at), latestEnd(session)), guessed || ms(at) > latestEnd(session));
}

/** As if there had been no check-out: open again, or ended by the check-in that followed. */
export function resumed<S extends Session>(session: S, others: readonly Session[]): S {
  if (session.source !== 'checkin') return session;
  const open: S = { ...session, state: 'active', endAt: null, autoClosed: false };
  const later = others
    .filter(({ id, source }) => id !== session.id && source === 'checkin')
    .filter(({ startAt, state }) => state === 'active' || ms(startAt) > ms(session.startAt))
    .map(({ startAt }) => Math.max(ms(startAt), ms(session.startAt)));
  return later.length > 0 ? closed(open, Math.min(latestEnd(open), ...later), true) : open;
}

export const manualSession = ({
  id,
  spotId,
  startAt,
  endAt,
  board = '',
  note = '',
  rating = null,
}: ManualSession): Session => ({
  id,
  spotId,
  startAt: iso(startAt),
  endAt: iso(endAt),
  state: 'closed',
  source: 'manual',
  autoClosed: false,
  board,
  note,
  rating,
});

export const isMoved = (before: Session, after: Session): boolean =>
  before.spotId !== after.spotId || before.startAt !== after.startAt || before.endAt !== after.endAt;

/** With another spot or time it is the surfer's word rather than a check-in, so it becomes manual. */
export function edited<S extends Session>(session: S, edit: SessionEdit): S {
  const changed: S = {
    ...session,
    spotId: edit.spotId ?? session.spotId,
    startAt: iso(edit.startAt ?? session.startAt),
    endAt: edit.endAt ? iso(edit.endAt) : session.endAt,
    board: edit.board ?? session.board,
    note: edit.note ?? session.note,
    rating: edit.rating === undefined ? session.rating : edit.rating,
  };
  return isMoved(session, changed)
    ? { ...changed, state: 'closed', source: 'manual', autoClosed: false }
    : changed;
}

/**
 * A session made to hold a watch's track. It grows and never shrinks, since the watch may have run flat.
 * With other times it is no longer a check-in, and an open one stays open if it holds the track as it is.
 */
export function holdingTrack<S extends Session>(session: S, track: Record<'startAt' | 'endAt', number>): S {
  const startAt = Math.min(ms(session.startAt), track.startAt);
  if (startAt === ms(session.startAt) && track.endAt <= latestEnd(session)) return session;
  const endAt = Math.max(session.endAt ? ms(session.endAt) : 0, track.endAt);
  return { ...closed(session, endAt, false), startAt: iso(startAt), source: 'watch' };
}
