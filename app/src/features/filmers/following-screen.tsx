import { spotName } from '@surf/core/spots';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { queries } from '@/platform/api';
import { useLocale, useStrings } from '@/platform/i18n';
import { IconButton } from '@/ui/button';
import { openFilmerPage } from '@/ui/filmer-link';
import { useFilmerName } from '@/ui/filmer-name';
import { Column, Row, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { EmptyState, Loaded } from '@/ui/states';
import { setFollowing, useIsFollowing, type FollowRoute } from './queries';
import { strings } from './strings';

function Followed({
  route,
  id,
  name,
  onOpen,
}: {
  route: FollowRoute;
  id: string;
  name: string;
  onOpen?: () => void;
}): ReactNode {
  const label = useStrings(strings).unfollow(name);
  if (!useIsFollowing(route, id, true)) return null;
  return (
    <Row>
      <Column grow>
        <ListRow title={name} onPress={onOpen} />
      </Column>
      <IconButton icon={X} label={label} onPress={() => setFollowing(route, id, false, label)} />
    </Row>
  );
}

export function FollowingScreen(): ReactNode {
  const t = useStrings(strings);
  const locale = useLocale();
  const nameOf = useFilmerName();
  const follows = useQuery(queries.filmers.follows.queryOptions());
  return (
    <Screen title={t.following}>
      <Loaded query={follows}>
        {({ filmers, spots }) => (
          <>
            {filmers.length + spots.length === 0 && (
              <EmptyState icon={Users} title={t.followsNone} body={t.followsNoneBody} />
            )}
            {filmers.length > 0 && (
              <Section title={t.filmers}>
                {filmers.map(({ id, handle, ...filmer }) => (
                  <Followed
                    key={id}
                    route="filmers.followFilmer"
                    id={id}
                    name={nameOf(filmer)}
                    onOpen={handle ? () => openFilmerPage(handle) : undefined}
                  />
                ))}
              </Section>
            )}
            {spots.length > 0 && (
              <Section title={t.spots}>
                {spots.map((spot) => (
                  <Followed
                    key={spot.id}
                    route="filmers.followSpot"
                    id={spot.id}
                    name={spotName(spot, locale)}
                    onOpen={() => router.push(`/spots/${spot.id}`)}
                  />
                ))}
              </Section>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
