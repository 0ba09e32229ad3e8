import type { ClipCard } from '@surf/core/clips';
import type { ReactNode } from 'react';
import { defineStrings, useStrings } from '@/platform/i18n';
import { Text } from '@/ui/text';

const strings = defineStrings({
  en: {
    note: (curve: string) =>
      `The original is ${curve} log footage: it looks flat until it is colour graded. What you see here is converted.`,
  },
  ja: {
    note: (curve) =>
      `オリジナルはLog撮影（${curve}）のため、色調整をするまでは淡く見えます。ここでは変換して表示しています。`,
  },
});

/** Tells a buyer that the file will not look like its preview. */
export function LogNote({ clip }: { clip: Pick<ClipCard, 'log'> }): ReactNode {
  const t = useStrings(strings);
  return clip.log ? (
    <Text kind="small" color="warning">
      {t.note(clip.log)}
    </Text>
  ) : null;
}
