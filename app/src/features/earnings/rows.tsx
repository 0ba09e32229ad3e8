import { JST } from '@surf/core/common';
import type { OutingEarnings, Payout, Sale } from '@surf/core/earnings';
import { router } from 'expo-router';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';
import { useSpot } from '@/features/spots';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { Badge } from '@/ui/feedback';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { RowThumb } from '@/ui/row-thumb';
import { Text } from '@/ui/text';
import { strings } from './strings';

export function SaleRow({ sale }: { sale: Sale }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const spot = useSpot(sale.spotId);
  const { state } = sale;
  const reversed = state === 'refunded' || state === 'disputed';
  const holdEnds = format.custom(sale.availableAt, { month: 'short', day: 'numeric', timeZone: JST });
  return (
    <ListRow
      leading={<RowThumb url={sale.thumbUrl} />}
      title={spot?.label ?? ''}
      // A clip that is off sale has no page of its own, and is found in its outing.
      onPress={() => router.push(sale.listed ? `/preview/${sale.clipId}` : `/outings/${sale.outingId}`)}
      detail={`${format.day(sale.paidAt, JST)}\n${t.shareOf(sale.rateBp / 100, format.yen(sale.priceJpy))}`}
      trailing={
        <Column align="flex-end" gap="xs">
          <Text
            kind="strong"
            color={reversed ? 'muted' : 'ink'}
            style={reversed && { textDecorationLine: 'line-through' }}
          >
            {format.yen(sale.shareJpy)}
          </Text>
          {reversed && <Badge tone={state === 'disputed' ? 'warning' : 'muted'} label={t[state]} />}
          {state === 'on_hold' && (
            <Text kind="tiny" color="muted">
              {t.heldUntil(holdEnds)}
            </Text>
          )}
        </Column>
      }
    />
  );
}

export function OutingRow({ outing }: { outing: OutingEarnings }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const spot = useSpot(outing.spotId);
  return (
    <ListRow
      leading={<RowThumb url={outing.thumbUrl} />}
      title={spot?.label ?? ''}
      detail={`${format.day(outing.filmedAt, spot?.timeZone)}\n${t.salesCount(outing.sales)}`}
      trailing={<Text kind="strong">{format.yen(outing.earnedJpy)}</Text>}
      onPress={() => router.push(`/outings/${outing.id}`)}
    />
  );
}

const tones = { requested: 'sea', sent: 'good', failed: 'danger' } as const;

export function PayoutRow({ payout }: { payout: Payout }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const { amountJpy, createdAt, sentAt, state, requestedJpy, returnedJpy, problem } = payout;
  const cancelled = state === 'failed' && (problem === 'refund' || problem === 'already_paid');
  const details = [
    format.day(sentAt ?? createdAt, JST),
    requestedJpy && t.asked(format.yen(requestedJpy)),
    problem && t.problems[problem],
    state === 'failed'
      ? !cancelled && t.returned
      : returnedJpy > 0 && t.partReturned(format.yen(returnedJpy)),
  ];
  return (
    <ListRow
      icon={Landmark}
      title={format.yen(amountJpy)}
      detail={details.filter(Boolean).join(' · ')}
      trailing={
        <Column>
          <Badge
            tone={cancelled ? 'muted' : tones[state]}
            label={t.payoutStates[cancelled ? 'cancelled' : state]}
          />
        </Column>
      }
    />
  );
}
