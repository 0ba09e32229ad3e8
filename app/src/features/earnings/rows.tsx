import { JST } from '@surf/core/common';
import type { Payout, Sale } from '@surf/core/earnings';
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

const tones = { requested: 'sea', sent: 'good', failed: 'danger' } as const;

export function PayoutRow({ payout: { amountJpy, createdAt, state } }: { payout: Payout }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  return (
    <ListRow
      icon={Landmark}
      title={format.yen(amountJpy)}
      detail={[format.day(createdAt, JST), state === 'failed' && t.returned].filter(Boolean).join(' · ')}
      trailing={
        <Column>
          <Badge tone={tones[state]} label={t.payoutStates[state]} />
        </Column>
      }
    />
  );
}
