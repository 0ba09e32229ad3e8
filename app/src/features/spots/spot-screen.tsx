import { localDay, MINUTE_MS } from '@surf/core/common';
import { spotRegion } from '@surf/core/spots';
import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import MapPinPen from 'lucide-react-native/icons/map-pin-pen';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState, type ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { SpotAlertToggle } from '@/features/alerts';
import { SpotFilming, SpotPlans } from '@/features/filmers';
import { SpotForecast, SpotTides } from '@/features/forecasts';
import { queries } from '@/platform/api';
import { useFormat } from '@/platform/format';
import { useLocale, useStrings } from '@/platform/i18n';
import { Column, Section, Split } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { ThumbRow } from '@/ui/thumb-row';
import { SuggestSheet } from './lazy-suggest-sheet';
import { useSpot, type NamedSpot } from './queries';
import { strings } from './strings';

const directionsUrl = ({ lat, lon }: NamedSpot): string =>
  Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${lat},${lon}`
    : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lon}`;

/** Today's clips show the waves better than any forecast, so they lead the page. Older ones wait below it. */
function SpotClips({ spot, leading = false }: { spot: NamedSpot; leading?: boolean }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const { data } = useQuery(
    queries.log.recentClips.queryOptions({ input: { id: spot.id }, refetchInterval: MINUTE_MS }),
  );
  const dayAt = (time: Date | string): string => localDay(time, spot.timeZone);
  const today = data?.today && dayAt(data.today.lastAt) === dayAt(new Date()) ? data.today : null;
  if (leading !== Boolean(today)) return null;
  const browse = (): void => router.push(`/spots/${spot.id}/clips`);
  const title = today ? t.todaysWaves : t.recentClips;
  const count = today
    ? t.todayCount(today.clipCount, format.time(today.lastAt, spot.timeZone))
    : data && t.clipCount(data.clipCount);
  return (
    <Section title={title}>
      {data && <ThumbRow sample={{ ...data, ...today }} label={title} onPress={browse} />}
      <ListRow
        icon={Clapperboard}
        title={count ?? t.browseClips}
        detail={count && t.browseClips}
        onPress={browse}
      />
    </Section>
  );
}

function SpotDetail({ spot }: { spot: NamedSpot }): ReactNode {
  const t = useStrings(strings);
  const [suggesting, setSuggesting] = useState(false);
  return (
    <Split shares={[3, 2]}>
      <>
        <SpotClips spot={spot} leading />
        <SpotPlans spot={spot} />
        <SpotForecast spot={spot} />
        {spot.countryCode === 'JP' && <SpotTides spot={spot} />}
        <SpotAlertToggle spotId={spot.id} />
      </>
      <>
        <SpotFilming spot={spot} />
        <Column>
          <SpotClips spot={spot} />
          <ListRow
            icon={CalendarPlus}
            title={t.addSession}
            onPress={() => router.push({ pathname: '/sessions/new', params: { spotId: spot.id } })}
          />
          <ListRow
            icon={Navigation}
            title={t.directions}
            onPress={() => void Linking.openURL(directionsUrl(spot))}
          />
          <ListRow icon={MapPinPen} title={t.suggestPin} onPress={() => setSuggesting(true)} />
          {suggesting && (
            <SuggestSheet spotId={spot.id} name={spot.name} onClose={() => setSuggesting(false)} />
          )}
        </Column>
      </>
    </Split>
  );
}

export function SpotScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const t = useStrings(strings);
  const locale = useLocale();
  const spot = useSpot(id);
  const lookup = useQuery(queries.spots.get.queryOptions({ input: { id }, enabled: !spot }));
  return (
    <Screen width="split" title={spot?.label ?? t.spot} subtitle={spot && spotRegion(spot, locale)}>
      <Loaded query={{ ...lookup, data: spot }}>{(found) => <SpotDetail spot={found} />}</Loaded>
    </Screen>
  );
}
