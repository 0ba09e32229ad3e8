import type { Position } from '@surf/core/common';
import { searchSpots, spotArea, spotName, spotRegion, spotsNear, type Spot } from '@surf/core/spots';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Search from 'lucide-react-native/icons/search';
import { useMemo, useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { Glance } from '@/features/forecasts';
import { useFormat } from '@/platform/format';
import { useLocale, useStrings } from '@/platform/i18n';
import { Button } from '@/ui/button';
import { ListRow } from '@/ui/list-row';
import { EmptyState, Loaded } from '@/ui/states';
import { space } from '@/ui/theme';
import { describeDistance } from './distance';
import { SuggestSheet } from './lazy-suggest-sheet';
import { useSpots } from './queries';
import { strings } from './strings';

export interface SpotListProps {
  search: string;
  /** Shows the distance from here. */
  from?: Position | null;
  /** Lists only the spots that pass. */
  only?: (spot: Spot) => boolean;
  /** Shows each spot's present conditions. */
  compare?: boolean;
  onChoose: (spot: Spot) => void;
}

function SpotRow({
  spot,
  from,
  compare,
  onChoose,
}: Pick<SpotListProps, 'from' | 'compare' | 'onChoose'> & { spot: Spot }): ReactNode {
  const locale = useLocale();
  const format = useFormat();
  const places = new Set([
    spotArea(spot, locale),
    (locale === 'ja' && spot.townJa) || spot.town || spotRegion(spot, locale),
  ]);
  return (
    <ListRow
      title={spotName(spot, locale)}
      detail={[...places, ...(from ? [describeDistance(format, from, spot)] : [])].join(' · ')}
      trailing={compare && <Glance spot={spot} />}
      onPress={() => onChoose(spot)}
    />
  );
}

/** The spots that match a search: nearest first, or with no position Japan's first. */
export function SpotList({ search, from, only, compare, onChoose }: SpotListProps): ReactNode {
  const t = useStrings(strings);
  const spots = useSpots();
  const [suggesting, setSuggesting] = useState(false);
  const ordered = useMemo(() => {
    const all = spots.data?.filter((spot) => !only || only(spot)) ?? [];
    const abroad = (spot: Spot): number => Number(spot.countryCode !== 'JP');
    return from ? spotsNear(all, from, Infinity) : all.sort((a, b) => abroad(a) - abroad(b));
  }, [spots.data, from, only]);
  const found = useMemo(() => searchSpots(ordered, search), [ordered, search]);
  return (
    <Loaded query={spots}>
      {() => (
        <>
          <FlatList
            data={found}
            initialNumToRender={14}
            windowSize={5}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            renderItem={({ item }) => (
              <SpotRow spot={item} from={from} compare={compare} onChoose={onChoose} />
            )}
            ListEmptyComponent={<EmptyState icon={Search} title={t.noMatch} body={t.noMatchBody} />}
            ListFooterComponent={
              <Button
                kind="plain"
                icon={MapPinPlus}
                label={t.suggestSpot}
                onPress={() => setSuggesting(true)}
                style={{ marginVertical: space.sm }}
              />
            }
          />
          {suggesting && (
            <SuggestSheet name={found.length > 0 ? '' : search} onClose={() => setSuggesting(false)} />
          )}
        </>
      )}
    </Loaded>
  );
}
