import { legalPageSchema } from '@surf/core/legal';
import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { queries } from '@/platform/api';
import { defineStrings, useLocale, useStrings } from '@/platform/i18n';
import { Segmented } from '@/ui/choices';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';

const strings = defineStrings({
  en: {
    legal: 'Legal',
    titles: { notice: 'Seller’s legal notice', terms: 'Terms of use', privacy: 'Privacy policy' },
    tabs: { notice: 'Notice', terms: 'Terms', privacy: 'Privacy' },
  },
  ja: {
    legal: '法的情報',
    titles: { notice: '特定商取引法に基づく表記', terms: '利用規約', privacy: 'プライバシーポリシー' },
    tabs: { notice: '特商法表記', terms: '利用規約', privacy: 'プライバシー' },
  },
});

export function LegalScreen(): ReactNode {
  const t = useStrings(strings);
  const page = legalPageSchema.catch('notice').parse(useLocalSearchParams().page);
  const text = useQuery(queries.legal.page.queryOptions({ input: { page, locale: useLocale() } }));
  return (
    <Screen title={t.titles[page]}>
      <Segmented
        label={t.legal}
        value={page}
        onChange={(chosen) => router.setParams({ page: chosen })}
        options={legalPageSchema.options.map((value) => ({ value, label: t.tabs[value] }))}
      />
      <Loaded query={text}>
        {({ sections }) =>
          sections.map((section) => (
            <Column key={section.heading} gap="xs">
              <Text kind="strong" role="heading" aria-level={2}>
                {section.heading}
              </Text>
              <Text color="muted" selectable>
                {section.text}
              </Text>
            </Column>
          ))
        }
      </Loaded>
    </Screen>
  );
}
