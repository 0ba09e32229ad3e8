import { toClockTimes, type Session } from '@surf/core/sessions';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useSpot, useSpots } from '@/features/spots';
import { queries } from '@/platform/api';
import { useStrings } from '@/platform/i18n';
import { Screen } from '@/ui/screen';
import { Loaded, Loading } from '@/ui/states';
import { asEntry } from './pending';
import { cachedSession, usePendingSession } from './queries';
import { SessionForm } from './session-form';
import { strings } from './strings';
import { editSession } from './writes';

export function EditSessionScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const t = useStrings(strings);
  // Held from when it is first found, so that neither a refresh nor its deletion takes the form away.
  const [session, setSession] = useState<Session>();
  const lookup = useQuery(
    queries.sessions.get.queryOptions({
      input: { id },
      enabled: !session,
      gcTime: 0,
      meta: { transient: true },
    }),
  );
  const found = usePendingSession(id, cachedSession(id) ?? (lookup.data && asEntry(lookup.data)));
  if (!session && found) setSession(found);
  const spots = useSpots();
  const spot = useSpot(session?.spotId);

  if (!session || !spot) {
    return (
      <Screen title={t.editSession}>
        <Loaded<unknown> query={session ? spots : lookup}>{() => <Loading />}</Loaded>
      </Screen>
    );
  }
  const { spotId, startAt, endAt, rating, note } = session;
  // A session that an earlier release left in the offline cache has no board.
  const board = session.board || '';
  return (
    <SessionForm
      session={session}
      initial={{
        spotId,
        times: toClockTimes(startAt, endAt ?? new Date(), spot.timeZone),
        rating,
        board,
        note,
      }}
      onSave={(_whole, changes) => Object.keys(changes).length > 0 && editSession({ id, ...changes })}
    />
  );
}
