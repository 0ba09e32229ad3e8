import { toClockTimes, type Session } from '@surf/core/sessions';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useSpot, useSpots } from '@/features/spots';
import { queries } from '@/platform/api';
import { useStrings } from '@/platform/i18n';
import { useOutbox } from '@/platform/outbox';
import { Screen } from '@/ui/screen';
import { Loaded, Loading } from '@/ui/states';
import { withPending } from './pending';
import { cachedSession } from './queries';
import { SessionForm } from './session-form';
import { strings } from './strings';
import { editSession } from './writes';

export function EditSessionScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const t = useStrings(strings);
  const waiting = useOutbox((state) => state.waiting);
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
  if (!session) {
    const saved = cachedSession(id) ?? (lookup.data && { ...lookup.data, clipCount: 0, clips: [] });
    const found = withPending(saved ? [saved] : [], waiting, new Date()).find((each) => each.id === id);
    if (found) setSession(found);
  }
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
  return (
    <SessionForm
      session={session}
      initial={{ spotId, times: toClockTimes(startAt, endAt ?? new Date(), spot.timeZone), rating, note }}
      onSave={(saved, samePlaceAndTime) =>
        editSession(samePlaceAndTime ? { id, rating: saved.rating, note: saved.note } : { id, ...saved })
      }
    />
  );
}
