import { FIRST_LOG_YEAR, yearAfter, type YearInReview } from '@surf/core/log';
import { useMutation, useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Share from 'lucide-react-native/icons/share';
import Waves from 'lucide-react-native/icons/waves';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import type Svg from 'react-native-svg';
import { useSurfDays, useUnsentChange } from '@/features/sessions';
import { useSpot } from '@/features/spots';
import { WaveStats } from '@/features/waves';
import { api } from '@/platform/api';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { shareFile } from '@/platform/share-file';
import { showToast } from '@/platform/toast';
import { Button, IconButton } from '@/ui/button';
import { Stat } from '@/ui/feedback';
import { Column, Row, Section, Split } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { EmptyState, Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { radius } from '@/ui/theme';
import { MonthChart } from './month-chart';
import { OwnPictures } from './own-pictures';
import { strings } from './strings';
import { svgToPng } from './svg-to-png';
import { CARD, YearCard } from './year-card';

function TopSpot({
  rank,
  spotId,
  sessions,
  hours,
}: YearInReview['topSpots'][number] & { rank: number }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  return (
    <ListRow
      leading={
        <Text kind="title" color="sea" center style={{ minWidth: 24 }}>
          {rank}
        </Text>
      }
      title={useSpot(spotId)?.label ?? ''}
      detail={`${t.sessionCount(sessions)} · ${t.hourCount(format.number(hours, 1))}`}
      onPress={() => router.push(`/spots/${spotId}`)}
    />
  );
}

function ShareCard({ review }: { review: YearInReview }): ReactNode {
  const t = useStrings(strings);
  const card = useRef<Svg>(null);
  const share = useMutation({
    async mutationFn() {
      if (card.current)
        await shareFile(`surf-${review.year}.png`, 'image/png', await svgToPng(card.current, CARD));
    },
    meta: { showsOwnError: true },
    onError: () => showToast(t.shareFailed),
  });
  return (
    <Column gap="md">
      <View
        role="img"
        aria-label={`${t.cardTitle}: ${t.sessionCount(review.sessions)}, ${t.hourCount(review.hours.toFixed(0))}`}
        style={{ aspectRatio: CARD.width / CARD.height, borderRadius: radius.lg, overflow: 'hidden' }}
      >
        <YearCard ref={card} review={review} />
      </View>
      <Button icon={Share} label={t.share} busy={share.isPending} onPress={() => share.mutate()} />
    </Column>
  );
}

function Review({ review }: { review: YearInReview }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  if (review.sessions === 0)
    return (
      <EmptyState icon={Waves} title={t.emptyYear(review.year)} body={t.emptyYearBody}>
        <Button label={t.addSession} onPress={() => router.push('/sessions/new')} />
      </EmptyState>
    );
  return (
    <Split shares={[2, 3]}>
      <ShareCard review={review} />
      <>
        {review.waveTotals && <WaveStats large totals={review.waveTotals} />}
        <Row wrap gap="lg" justify="space-between">
          <Stat label={t.days} value={format.number(review.days)} />
          <Stat label={t.longestStreak} value={t.weekCount(review.longestStreak)} />
          <Stat label={t.clipsBought} value={format.number(review.clipsBought)} />
        </Row>
        {review.clips.length > 0 && (
          <Section title={t.yourRides}>
            {[0, 3, 6].map((first) => (
              <OwnPictures key={first} clips={review.clips.slice(first, first + 3)} />
            ))}
          </Section>
        )}
        <MonthChart key={review.year} months={review.months} />
        <Section title={t.topSpots}>
          <View>
            {review.topSpots.map((spot, index) => (
              <TopSpot key={spot.spotId} rank={index + 1} {...spot} />
            ))}
          </View>
        </Section>
      </>
    </Split>
  );
}

export function YearScreen(): ReactNode {
  const t = useStrings(strings);
  const thisYear = new Date().getFullYear();
  const asked = Math.round(Number(useLocalSearchParams<{ year: string }>().year));
  const year = asked >= FIRST_LOG_YEAR && asked <= thisYear + 1 ? asked : thisYear;
  const review = useQuery({
    queryKey: [['sessions', 'year'], { year }],
    queryFn: ({ signal }) => api.log.year({ year }, { signal }),
  });
  const [{ days }, change] = [useSurfDays(), useUnsentChange()];
  const show = (other: number): void => router.setParams({ year: String(other) });
  return (
    <Screen
      title={t.yearTitle(year)}
      width="split"
      actions={
        <>
          <IconButton
            icon={ChevronLeft}
            label={t.earlierYear}
            disabled={year <= FIRST_LOG_YEAR}
            onPress={() => show(year - 1)}
          />
          <IconButton
            icon={ChevronRight}
            label={t.laterYear}
            disabled={year >= thisYear}
            onPress={() => show(year + 1)}
          />
        </>
      }
    >
      <Loaded query={review}>{(data) => <Review review={yearAfter(data, days, change)} />}</Loaded>
    </Screen>
  );
}
