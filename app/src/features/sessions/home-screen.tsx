import { spotName, spotsNear } from '@surf/core/spots';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useSpot, useSpots } from '@/features/spots';
import { queries } from '@/platform/api';
import { defineStrings, useLocale, useStrings } from '@/platform/i18n';
import { newId } from '@/platform/new-id';
import { queueWrite } from '@/platform/outbox';
import { currentPosition } from '@/platform/position';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';

const strings = defineStrings({
  en: { home: 'Home', checkIn: (spot: string) => `Check in at ${spot}`, checkOut: 'Check out' },
  ja: { home: 'ホーム', checkIn: (spot: string) => `${spot}にチェックイン`, checkOut: 'チェックアウト' },
});

export function HomeScreen(): ReactNode {
  const t = useStrings(strings);
  const locale = useLocale();
  const spots = useSpots().data ?? [];
  const position = useQuery({
    queryKey: ['position'],
    queryFn: currentPosition,
    meta: { transient: true },
  }).data;
  const active = useQuery(queries.sessions.list.queryOptions({ input: {} })).data?.items.find(
    ({ state }) => state === 'active',
  );
  const activeSpot = useSpot(active?.spotId);
  const now = (): string => new Date().toISOString();
  return (
    <Screen tab title={t.home}>
      {active ? (
        <>
          <Text kind="title">{activeSpot?.label}</Text>
          <Button
            large
            label={t.checkOut}
            onPress={() =>
              queueWrite(
                'sessions.checkOut',
                { id: active.id, at: now() },
                { label: t.checkOut, refresh: ['sessions'] },
              )
            }
          />
        </>
      ) : (
        position &&
        spotsNear(spots, position).map((spot) => {
          const label = t.checkIn(spotName(spot, locale));
          return (
            <Button
              key={spot.id}
              large
              label={label}
              onPress={() =>
                queueWrite(
                  'sessions.checkIn',
                  { id: newId(), spotId: spot.id, ...position, at: now() },
                  { label, refresh: ['sessions', 'matches'] },
                )
              }
            />
          );
        })
      )}
    </Screen>
  );
}
