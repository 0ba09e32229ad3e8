import type { Position } from '@surf/core/common';
import type { ManualSession, SessionEdit } from '@surf/core/sessions';
import { spotName, type Spot } from '@surf/core/spots';
import { trueNow } from '@/platform/clock';
import { currentLocale } from '@/platform/i18n';
import { newId } from '@/platform/new-id';
import { queueWrite, type Write } from '@/platform/outbox';
import { accountStore } from '@/platform/store';
import { strings } from './strings';

export interface Watched extends Position {
  id: string;
  startAt: string;
}

/** The session that this device checked in to, with its spot's position. A laptop left at home must not end it. */
export const useWatched = accountStore<{ session: Watched | null }>('watched-session', { session: null });

const t = (): (typeof strings)['en'] => strings[currentLocale()];
const named = (label: string): Pick<Write, 'label' | 'refresh'> => ({
  label,
  refresh: ['sessions', 'log', 'matches'],
});

export function checkIn(spot: Spot, { lat, lon }: Position): void {
  const [id, at] = [newId(), trueNow().toISOString()];
  queueWrite(
    'sessions.checkIn',
    { id, spotId: spot.id, lat, lon, at },
    named(t().checkIn(spotName(spot, currentLocale()))),
  );
  useWatched.setState({ session: { id, startAt: at, lat: spot.lat, lon: spot.lon } });
}

/** Returns its undo. `leftAt` is for an end that the app guessed. */
export function checkOut({ id, startAt }: Pick<Watched, 'id' | 'startAt'>, leftAt?: Date): () => void {
  // The device that checked in may have had the faster clock.
  const at = new Date(Math.max((leftAt ?? trueNow()).getTime(), Date.parse(startAt))).toISOString();
  queueWrite('sessions.checkOut', { id, at, guessed: leftAt !== undefined }, named(t().checkOut));
  const watched = useWatched.getState();
  useWatched.setState({ session: null });
  return () => {
    queueWrite('sessions.resume', { id }, named(t().resume));
    if (!useWatched.getState().session) useWatched.setState(watched);
  };
}

export const addSession = (session: Omit<ManualSession, 'id'>): void =>
  queueWrite('sessions.add', { ...session, id: newId() }, named(t().addSession));

export const editSession = (edit: SessionEdit): void =>
  queueWrite('sessions.edit', edit, named(t().editSession));

export const removeSession = (id: string): void =>
  queueWrite('sessions.remove', { id }, named(t().deleteSession));
