import type { Outing } from '@surf/core/outings';
import { useSpot } from '@/features/spots';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { useTimeSpan } from './editor/use-time-span';
import { strings } from './strings';

/** When an outing was filmed. While all of its clips wait for a time, its own is only a placeholder. */
export function useWhen({ spotId, startAt, endAt, counts, clipCount }: Outing): string {
  const t = useStrings(strings);
  const format = useFormat();
  const span = useTimeSpan();
  const timeZone = useSpot(spotId)?.timeZone;
  if (counts.held > 0 && counts.held + counts.removed === clipCount) return t.noTime;
  return `${format.day(startAt, timeZone)} · ${span(startAt, endAt, timeZone)}`;
}
