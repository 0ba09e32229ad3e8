import { sessionPriceSchema } from '@surf/core/clips';
import type { Outing } from '@surf/core/outings';
import { filmerAmountJpy } from '@surf/core/purchases';
import { parseWhole } from '@surf/core/uploads';
import { useMutation } from '@tanstack/react-query';
import Tags from 'lucide-react-native/icons/tags';
import { useState, type ReactNode } from 'react';
import { api, queries } from '@/platform/api';
import { useFormat } from '@/platform/format';
import { defineStrings, useStrings } from '@/platform/i18n';
import { queryClient } from '@/platform/query-client';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/choices';
import { TextField } from '@/ui/field';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useRateBp } from './queries';

const strings = defineStrings({
  en: {
    title: 'Session price',
    offer: (count: number, price: string) => `Up to ${count} for ${price}`,
    body: 'One price for all of a surfer’s waves. It applies by itself whenever it is cheaper, and your next outings start with it.',
    maxClips: 'Up to this many clips',
    price: 'For this price (¥)',
    countRange: 'Enter a number from 2 to 1,000.',
    priceRange: 'Enter a price from ¥300 to ¥1,000,000.',
    youKeep: (share: string) => `You keep about ${share}.`,
    save: 'Save',
    remove: 'Remove the session price',
  },
  ja: {
    title: 'まとめ買い価格',
    offer: (count, price) => `${count}本まで${price}`,
    body: 'その日のライディングをまとめて買える価格です。単品の合計より安いときに自動で適用され、次回以降の撮影にも引き継がれます。',
    maxClips: '本数の上限',
    price: '価格（円）',
    countRange: '2〜1,000の数字を入力してください。',
    priceRange: '¥300〜¥1,000,000で入力してください。',
    youKeep: (share) => `あなたの収益は約${share}です。`,
    save: '保存',
    remove: 'まとめ買い価格をやめる',
  },
});

function SessionPriceSheet({ outing, onClose }: { outing: Outing; onClose: () => void }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const rateBp = useRateBp();
  const [count, setCount] = useState(String(outing.sessionPrice?.maxClips ?? 10));
  const [price, setPrice] = useState(String(outing.sessionPrice?.priceJpy ?? 4000));
  const maxClips = parseWhole(count, sessionPriceSchema.shape.maxClips);
  const priceJpy = parseWhole(price, sessionPriceSchema.shape.priceJpy);
  const save = useMutation({
    async mutationFn(sessionPrice: Outing['sessionPrice']) {
      await api.outings.update({ id: outing.id, sessionPrice });
      await queryClient.invalidateQueries({ queryKey: queries.outings.key() });
    },
    onSuccess: onClose,
  });
  const numeric = { inputMode: 'numeric', maxLength: 10, selectTextOnFocus: true } as const;
  return (
    <Sheet title={t.title} onClose={onClose}>
      <Text color="muted">{t.body}</Text>
      <TextField
        {...numeric}
        label={t.maxClips}
        value={count}
        onChangeText={setCount}
        error={maxClips ? null : t.countRange}
      />
      <TextField
        {...numeric}
        label={t.price}
        value={price}
        onChangeText={setPrice}
        error={priceJpy ? null : t.priceRange}
        hint={t.youKeep(format.yen(filmerAmountJpy(priceJpy ?? 0, rateBp)))}
      />
      <Button
        label={t.save}
        disabled={!maxClips || !priceJpy}
        busy={save.isPending && save.variables !== null}
        onPress={() => maxClips && priceJpy && save.mutate({ maxClips, priceJpy })}
      />
      {outing.sessionPrice && (
        <Button
          kind="plain"
          label={t.remove}
          busy={save.isPending && save.variables === null}
          onPress={() => save.mutate(null)}
        />
      )}
    </Sheet>
  );
}

/** Shows the outing's session price, and opens its form. */
export function SessionPriceChip({ outing }: { outing: Outing }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const { sessionPrice } = outing;
  const label = sessionPrice ? t.offer(sessionPrice.maxClips, format.yen(sessionPrice.priceJpy)) : t.title;
  return (
    <>
      <Chip icon={Tags} label={label} onPress={() => setOpen(true)} />
      {open && <SessionPriceSheet outing={outing} onClose={() => setOpen(false)} />}
    </>
  );
}
