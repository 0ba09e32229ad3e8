import type { Purchase } from '@surf/core/purchases';
import type { ReactNode } from 'react';
import { useSpot } from '@/features/spots';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { ListRow } from '@/ui/list-row';
import { SignedImage } from '@/ui/signed-image';
import { radius } from '@/ui/theme';
import { strings } from './strings';

export function PurchaseRow({ purchase, trailing }: { purchase: Purchase; trailing?: ReactNode }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const spot = useSpot(purchase.spotId);
  const { thumbUrl, recordedStart, refundReason } = purchase;
  const details = [
    format.dayAndTime(recordedStart, spot?.timeZone),
    refundReason && t.refunded[refundReason],
  ];
  return (
    <ListRow
      leading={<SignedImage url={thumbUrl} style={{ width: 80, height: 56, borderRadius: radius.sm }} />}
      title={spot?.label ?? ''}
      detail={details.filter(Boolean).join('\n')}
      trailing={trailing}
    />
  );
}
