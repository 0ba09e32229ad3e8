import { localDay, MINUTE_MS } from '@surf/core/common';
import { weeklyStreak } from '@surf/core/log';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Flame from 'lucide-react-native/icons/flame';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState, type ReactNode } from 'react';
import { useSurfDays } from '@/features/sessions';
import { useStrings } from '@/platform/i18n';
import { deviceTimeZone } from '@/platform/time-zone';
import { useNow } from '@/platform/use-now';
import { Chip } from '@/ui/choices';
import { Card, Column, Row } from '@/ui/layout';
import { Bone } from '@/ui/skeleton';
import { Text } from '@/ui/text';
import { space, typeScale, useColors, useIsCramped, useIsWide } from '@/ui/theme';
import { Calendar } from './calendar';
import { strings } from './strings';

interface Props {
  day: string | undefined;
  onChooseDay: (day: string | undefined) => void;
}

/** The streak and the calendar. A day with sessions filters the log, and one without starts a new session. */
export function LogSummary({ day, onChooseDay }: Props): ReactNode {
  const t = useStrings(strings);
  const colors = useColors();
  const wide = useIsWide();
  const cramped = useIsCramped();
  const { days, known } = useSurfDays();
  const today = localDay(useNow(MINUTE_MS), deviceTimeZone());
  const [open, setOpen] = useState(false);
  const { weeks, surfedThisWeek } = weeklyStreak(days, today);
  const encouragement = surfedThisWeek ? t.streakSafe : weeks > 0 ? t.streakWaiting : t.streakNone;
  const lastYear = (days.reduce((last, each) => (each > last ? each : last), '') || today).slice(0, 4);
  const choose = (chosen: string): void =>
    days.includes(chosen)
      ? onChooseDay(chosen === day ? undefined : chosen)
      : router.push({ pathname: '/sessions/new', params: { day: chosen } });
  return (
    <Column gap="sm">
      <Card gap="sm" style={{ paddingHorizontal: space.sm, paddingBottom: space.sm }}>
        <Row gap="md" style={{ paddingHorizontal: space.sm }}>
          <Column grow>
            <Text kind="label" color="muted">
              {t.streak}
            </Text>
            {known ? (
              <Text kind="figure">
                {weeks} <Text kind="title">{t.weeks(weeks)}</Text>
              </Text>
            ) : (
              <Column justify="center" style={{ height: typeScale.figure.lineHeight }}>
                <Bone width={96} height={34} />
              </Column>
            )}
            <Text kind="small" color="muted">
              {known ? encouragement : t.streakUnknown}
            </Text>
          </Column>
          {!cramped && (
            <Flame
              size={52}
              strokeWidth={1.4}
              color={weeks > 0 ? colors.accent : colors.line}
              fill={surfedThisWeek ? colors.accent : 'none'}
            />
          )}
        </Row>
        <Calendar
          known={known}
          days={days}
          today={today}
          chosen={day}
          open={open || wide}
          onChoose={choose}
        />
      </Card>
      <Row wrap>
        {!wide && (
          <Chip icon={CalendarDays} label={t.calendar} selected={open} onPress={() => setOpen(!open)} />
        )}
        <Chip icon={Trophy} label={t.yearInReview} onPress={() => router.push(`/year/${lastYear}`)} />
      </Row>
    </Column>
  );
}
