import { MINUTE_MS } from '@surf/core/common';
import { isUnderWay, type Plan } from '@surf/core/filmers';
import { spotName } from '@surf/core/spots';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { useFormat } from '@/platform/format';
import { useLocale, useStrings } from '@/platform/i18n';
import { useNow } from '@/platform/use-now';
import { Badge } from '@/ui/feedback';
import { openFilmerPage } from '@/ui/filmer-link';
import { useFilmerName } from '@/ui/filmer-name';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { strings } from './strings';

interface Props {
  plan: Plan;
  /** What the screen does not already say. The row leads to the filmer, or to the spot when it names only that. */
  names: 'filmer' | 'spot' | 'both';
  /** In place of leading anywhere. */
  action?: ReactNode;
}

export function PlanRow({ plan, names, action }: Props): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const { filmer, spot, startAt, endAt } = plan;
  const [who, where] = [useFilmerName()(filmer), spotName(spot, useLocale())];
  const now = useNow(MINUTE_MS);
  if (new Date(endAt) <= now) return null;
  const live = isUnderWay(plan, now);
  const end = format.time(endAt, spot.timeZone);
  const open = (): void =>
    names !== 'spot' && filmer.handle ? openFilmerPage(filmer.handle) : router.push(`/spots/${spot.id}`);
  return (
    <ListRow
      icon={live ? Video : CalendarClock}
      title={{ filmer: who, spot: where, both: `${where} · ${who}` }[names]}
      detail={live ? t.until(end) : `${format.dayAndTime(startAt, spot.timeZone)} – ${end}`}
      trailing={
        <>
          {live && (
            <Column>
              <Badge tone="good" label={t.filmingNow} />
            </Column>
          )}
          {action}
        </>
      }
      onPress={action ? undefined : open}
    />
  );
}
