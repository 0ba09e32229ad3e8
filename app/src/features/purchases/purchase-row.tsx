import type { Purchase } from '@surf/core/purchases';
import type { ReactNode } from 'react';
import { useSpot } from '@/features/spots';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { FilmerLink } from '@/ui/filmer-link';
import { ListRow } from '@/ui/list-row';
import { RowThumb } from '@/ui/row-thumb';
import { strings } from './strings';

export function PurchaseRow({ purchase, trailing }: { purchase: Purchase; trailing?: ReactNode }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const spot = useSpot(purchase.spotId);
  const { thumbUrl, recordedStart, refundReason, filmer, listPriceJpy } = purchase;
  const details = [
    format.dayAndTime(recordedStart, spot?.timeZone),
    listPriceJpy && t.usually(format.yen(listPriceJpy)),
    refundReason && t.refunded[refundReason],
  ];
  return (
    <ListRow
      leading={<RowThumb url={thumbUrl} />}
      title={spot?.label ?? ''}
      detail={details.filter(Boolean).join('\n')}
      trailing={trailing}
    >
      {/* A history that an earlier version stored on this device has no filmer. */}
      {filmer && <FilmerLink filmer={filmer} kind="small" color="muted" />}
    </ListRow>
  );
}
