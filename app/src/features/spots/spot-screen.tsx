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
import { SpotForecast, SpotTides } from '@/features/forecasts';
import { queries } from '@/platform/api';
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

function RecentClips({ spotId }: { spotId: string }): ReactNode {
  const t = useStrings(strings);
  const { data } = useQuery(queries.log.recentClips.queryOptions({ input: { id: spotId } }));
  const browse = (): void => router.push(`/spots/${spotId}/clips`);
  return (
    <Section title={t.recentClips}>
      {data && <ThumbRow sample={data} label={t.recentClips} onPress={browse} />}
      <ListRow
        icon={Clapperboard}
        title={data ? t.clipCount(data.clipCount) : t.browseClips}
        detail={data && t.browseClips}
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
        <SpotForecast spot={spot} />
{spot.countryCode === 'JP' && <SpotTides spot={spot} />}
        <SpotAlertToggle spotId={spot.id} />
      </>
      <Column>
        <RecentClips spotId={spot.id} />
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
