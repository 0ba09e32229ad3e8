import { MINUTE_MS } from '@surf/core/common';
import { sessionLengthMs, type Session } from '@surf/core/sessions';
import { useSpot } from '@/features/spots';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { strings } from './strings';

/** `Wed, Jan 6 · 7:00–8:30` on the spot's clock, and `1h 30m`. */
export function useSessionTimes(session: Session): { when: string; length: string } {
  const t = useStrings(strings);
  const format = useFormat();
  const timeZone = useSpot(session.spotId)?.timeZone;
  const { startAt, endAt } = session;
  const minutes = Math.round(sessionLengthMs(session, new Date()) / MINUTE_MS);
  return {
    when: `${format.day(startAt, timeZone)} · ${format.time(startAt, timeZone)}–${endAt ? format.time(endAt, timeZone) : ''}`,
    length: t.length(Math.floor(minutes / 60), minutes % 60),
  };
}
