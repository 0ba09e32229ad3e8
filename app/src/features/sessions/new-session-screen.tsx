import { HOUR_MS, id, instant, MINUTE_MS, plusMs } from '@surf/core/common';
import { logDay } from '@surf/core/log';
import { toClockTimes, type ClockTimes } from '@surf/core/sessions';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useSpot, useSpots } from '@/features/spots';
import { useStrings } from '@/platform/i18n';
import { dismissRefused } from '@/platform/outbox';
import { deviceTimeZone } from '@/platform/time-zone';
import { Screen } from '@/ui/screen';
import { Loaded, Loading } from '@/ui/states';
import { useSessions } from './queries';
import { SessionForm } from './session-form';
import { strings } from './strings';
import { addSession } from './writes';

const USUAL_LENGTH_MS = 2 * HOUR_MS;
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

const optional = <Value,>(schema: z.ZodType<Value>): z.ZodType<Value | undefined> =>
  schema.optional().catch(undefined);

/** What a link may fill in. `replaces` lists the refused writes that saving makes good. */
const linkSchema = z.object({
  spotId: optional(id),
  day: optional(logDay),
  startAt: optional(instant),
  endAt: optional(instant),
  note: optional(z.string()),
  replaces: optional(z.string()),
});

/** The link's times, or else a surf that has just ended, or on an earlier day a morning one. */
function firstTimes({ day, startAt, endAt }: z.output<typeof linkSchema>, timeZone: string): ClockTimes {
  if (startAt) {
    const guess = new Date(Math.min(Date.now(), plusMs(startAt, USUAL_LENGTH_MS).getTime()));
    return toClockTimes(startAt, endAt ?? guess, timeZone);
  }
  const end = new Date(Date.now() - (Date.now() % QUARTER_HOUR_MS));
  const recent = toClockTimes(plusMs(end, -USUAL_LENGTH_MS), end, timeZone);
  return day && day !== recent.day ? { day, start: '07:00', end: '09:00' } : recent;
}

export function NewSessionScreen(): ReactNode {
  const t = useStrings(strings);
  const link = linkSchema.parse(useLocalSearchParams());
  const spots = useSpots();
  const { sessions, query } = useSessions();
  const spotId = link.spotId ?? sessions[0]?.spotId ?? null;
  const timeZone = useSpot(spotId)?.timeZone ?? deviceTimeZone();
  if (!spots.data || query.isLoading) {
    return (
      <Screen title={t.addSession}>
        <Loaded query={spots}>{() => <Loading />}</Loaded>
      </Screen>
    );
  }
  return (
    <SessionForm
      initial={{ spotId, times: firstTimes(link, timeZone), rating: null, note: link.note ?? '' }}
      onSave={(session) => {
        addSession(session);
        link.replaces?.split(',').forEach(dismissRefused);
      }}
    />
  );
}
