import { localDay } from '@surf/core/common';
import { basketOf, daySchema } from '@surf/core/matches';
import type { Spot } from '@surf/core/spots';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSpot } from '@/features/spots';
import { api, queries } from '@/platform/api';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/choices';
import { ClockField } from '@/ui/clock-field';
import { Screen } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { EmptyState, Loaded } from '@/ui/states';
import { space } from '@/ui/theme';
import { GridSkeleton } from './grid/skeleton';
import { Gallery, preloadViewers } from './lazy';
import { useOfferList } from './offers';
import { useDigests } from './standings';
import { strings } from './strings';
import { WasThereSheet } from './was-there-sheet';

function DayChips({
  days,
  day,
  onChange,
}: {
  days: string[];
  day: string;
  onChange: (day: string) => void;
}): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const [typed, setTyped] = useState<string | null>(null);
  const choose = (): void => {
    if (typed) onChange(typed);
    setTyped(null);
  };
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.days}
        contentContainerStyle={styles.chips}
      >
        {(days.includes(day) ? days : [day, ...days]).map((each) => (
          <Chip
            key={each}
            label={format.day(each, 'UTC')}
            selected={each === day}
            onPress={() => onChange(each)}
          />
        ))}
        <Chip icon={CalendarDays} label={t.otherDay} onPress={() => setTyped(day)} />
      </ScrollView>
      {typed !== null && (
        <Sheet title={t.otherDay} onClose={() => setTyped(null)}>
          <ClockField mode="date" label={t.day} value={typed} onChange={setTyped} />
          <Button label={t.showDay} disabled={!daySchema.safeParse(typed).success} onPress={choose} />
        </Sheet>
      )}
    </>
  );
}

function DayClips({ spot, day }: { spot: Spot; day: string }): ReactNode {
  const t = useStrings(strings);
  const [adding, setAdding] = useState(false);
  const list = useOfferList({
    key: queries.matches.spotClips.key({ input: { id: spot.id, day } }),
    fetchPage: (page) => api.matches.spotClips({ ...page, id: spot.id, day }),
    version: useDigests(useIsFocused()).marks,
  });
  const groups = useMemo(
    () => [{ key: day, timeZone: spot.timeZone, clips: list.data ?? [] }],
    [day, spot.timeZone, list.data],
  );
  return (
    <>
      <Loaded query={list} skeleton={<GridSkeleton />}>
        {() => (
          <Gallery
            groups={groups}
            loadMore={list.loadMore}
            empty={<EmptyState icon={VideoOff} title={t.noClipsThatDay} body={t.noClipsBody} />}
          />
        )}
      </Loaded>
      <Button
        kind={list.data && basketOf(list.data).length > 0 ? 'secondary' : 'primary'}
        label={t.wasThere}
        onPress={() => setAdding(true)}
        style={styles.wasThere}
      />
      {adding && (
        <WasThereSheet spot={spot} day={day} first={list.data?.[0]} onClose={() => setAdding(false)} />
      )}
    </>
  );
}

export function SpotClipsScreen(): ReactNode {
  const t = useStrings(strings);
  const { id, day: linked } = useLocalSearchParams<{ id: string; day?: string }>();
  const spot = useSpot(id);
  const listed = useQuery(
    queries.matches.spotDays.queryOptions({ input: { id }, meta: { transient: true } }),
  );
  const [chosen, setChosen] = useState<string | null>(null);
  useEffect(preloadViewers, []);
  return (
    <Screen fill width="wide" title={spot?.label ?? t.clips} subtitle={t.spotClips}>
      <Loaded query={listed} skeleton={<GridSkeleton />}>
        {({ days }) => {
          if (!spot) return <GridSkeleton />;
          const day =
            chosen ?? daySchema.safeParse(linked).data ?? days[0] ?? localDay(new Date(), spot.timeZone);
          return (
            <>
              <DayChips days={days} day={day} onChange={setChosen} />
              <DayClips key={day} spot={spot} day={day} />
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  days: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
  wasThere: { width: '92%', maxWidth: 440, alignSelf: 'center', marginVertical: space.md },
});
