import { id, instant } from '@surf/core/common';
import { logDay } from '@surf/core/log';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useSpot, useSpots } from '@/features/spots';
import { useStrings } from '@/platform/i18n';
import { dismissRefused } from '@/platform/outbox';
import { deviceTimeZone } from '@/platform/time-zone';
import { Screen } from '@/ui/screen';
import { Loaded, Loading } from '@/ui/states';
import { guessTimes } from './guess-times';
import { useSessions } from './queries';
import { SessionForm } from './session-form';
import { strings } from './strings';
import { addSession } from './writes';

const optional = <Value,>(schema: z.ZodType<Value>): z.ZodType<Value | undefined> =>
  schema.optional().catch(undefined);

/** What a link may fill in. `replaces` lists the refused writes that saving makes good. */
const linkSchema = z.object({
  spotId: optional(id),
  day: optional(logDay),
  startAt: optional(instant),
  endAt: optional(instant),
  board: optional(z.string()),
  note: optional(z.string()),
  replaces: optional(z.string()),
});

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
      initial={{
        spotId,
        times: guessTimes(link, timeZone),
        rating: null,
        board: link.board ?? '',
        note: link.note ?? '',
      }}
      onSave={(session) => {
        addSession(session);
        link.replaces?.split(',').forEach(dismissRefused);
      }}
    />
  );
}
