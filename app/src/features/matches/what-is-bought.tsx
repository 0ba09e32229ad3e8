import type { Offer } from '@surf/core/matches';
import type { ReactNode } from 'react';
import { defineStrings, useStrings } from '@/platform/i18n';
import { Column } from '@/ui/layout';
import { SignedImage } from '@/ui/signed-image';
import { Text } from '@/ui/text';
import { radius } from '@/ui/theme';

const strings = defineStrings({
  en: {
    short: 'You buy the whole frame, with no watermark.',
    title: 'You get the whole frame',
    body: 'The close-up is there to help you find yourself. Each clip comes as it was filmed, at full length and quality, with no watermark.',
  },
  ja: {
    short: '購入すると、全体が映った動画が透かしなしで届きます。',
    title: '届くのは撮影したままの動画です',
    body: 'アップ映像は自分を見つけるためのプレビューです。購入すると、撮影したままの長さと画質の動画が透かしなしで届きます。',
  },
});

/** One line to go with a button that buys a clip seen in close-up. */
export function WholeFrameLine(): ReactNode {
  return (
    <Text kind="small" center>
      {useStrings(strings).short}
    </Text>
  );
}

/** Shows and says, before paying, that close-ups are not what is delivered. */
export function WhatIsBought({ clips }: { clips: Offer[] }): ReactNode {
  const t = useStrings(strings);
  const example = clips.find(({ closeUp }) => closeUp)?.closeUp;
  if (!example) return null;
  return (
    <Column gap="xs">
      <SignedImage
        url={example.frameUrl}
        contentFit="contain"
        style={{ height: 132, borderRadius: radius.md }}
      />
      <Text kind="strong">{t.title}</Text>
      <Text kind="small" color="muted">
        {t.body}
      </Text>
    </Column>
  );
}
