import { isForSale, type Offer } from '@surf/core/matches';
import { bySessionPrice, savingJpy } from '@surf/core/purchases';
import Tags from 'lucide-react-native/icons/tags';
import { useMemo, type ReactNode } from 'react';
import { useFormat } from '@/platform/format';
import { defineStrings, useStrings } from '@/platform/i18n';
import { Notice } from '@/ui/feedback';
import { useFilmerName } from '@/ui/filmer-name';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space, useColors } from '@/ui/theme';

const strings = defineStrings({
  en: {
    offer: (count: number, price: string) => `Up to ${count} clips for ${price}`,
    saveUpTo: (saving: string) => `save up to ${saving}`,
    saving: (saving: string) => `You save ${saving}`,
    room: (count: number) => `Add ${count} more from this outing at no extra cost.`,
  },
  ja: {
    offer: (count, price) => `${count}本までまとめて${price}`,
    saveUpTo: (saving) => `最大${saving}お得`,
    saving: (saving) => `${saving}お得`,
    room: (count) => `同じ撮影からあと${count}本、追加料金なしで選べます。`,
  },
});

/** Above the grid: the session prices that would make these clips cheaper. */
export function SessionPriceStrip({ clips }: { clips: Offer[] | undefined }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const nameOf = useFilmerName();
  const { accent } = useColors();
  const offers = useMemo(
    () =>
      bySessionPrice(clips?.filter(isForSale) ?? [])
        .map((offer) => ({ ...offer, saving: savingJpy(offer.clips) }))
        .filter(({ saving }) => saving > 0),
    [clips],
  );
  if (offers.length === 0) return null;
  const words = offers.map(({ maxClips, priceJpy, saving, clips: [first] }) =>
    [
      t.offer(maxClips, format.yen(priceJpy)),
      offers.length === 1 && t.saveUpTo(format.yen(saving)),
      first && nameOf(first.filmer),
    ]
      .filter(Boolean)
      .join(' · '),
  );
  return (
    <Row gap="sm" style={{ paddingHorizontal: space.lg, paddingBottom: space.sm }}>
      <Tags size={16} color={accent} />
      <Text kind="small" numberOfLines={2} style={{ flex: 1 }}>
        {words.join('\n')}
      </Text>
    </Row>
  );
}

/** Null when no session price applies. */
export function useSavingLabel(clips: Offer[]): string | null {
  const t = useStrings(strings);
  const format = useFormat();
  const saving = savingJpy(clips);
  return saving > 0 ? t.saving(format.yen(saving)) : null;
}

/** In the basket: each session price that applies, and the room that is left in it. */
export function Savings({ clips }: { clips: Offer[] }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  return bySessionPrice(clips).map(({ key, maxClips, priceJpy, clips: own }) => {
    const [saving, room] = [savingJpy(own), maxClips - own.length];
    const offer = t.offer(maxClips, format.yen(priceJpy));
    return (
      <Notice
        key={key}
        icon={Tags}
        tone={saving > 0 ? 'good' : 'sea'}
        title={saving > 0 ? t.saving(format.yen(saving)) : undefined}
        text={saving > 0 && room > 0 ? `${offer}\n${t.room(room)}` : offer}
      />
    );
  });
}
