import type { Locale } from '@surf/core/common';
import type { ReactNode } from 'react';
import { useAccount } from '..';
import { chooseLocale, currentLocale, useChosenLocale, useLocale, useStrings } from '@/platform/i18n';
import { queueWrite, useWaiting } from '@/platform/outbox';
import { Button } from '@/ui/button';
import { Segmented } from '@/ui/choices';
import { Notice } from '@/ui/feedback';
import { strings } from './strings';

function mailInAppLanguage(): void {
  const locale = currentLocale();
  queueWrite('accounts.update', { locale }, { label: strings[locale].language, refresh: ['accounts'] });
}

/** Mail and pushes follow a choice that is made here, and never the device that the account is opened on. */
export function LanguageChoice(): ReactNode {
  const t = useStrings(strings);
  const shown = useLocale();
  const saved = useAccount().data?.locale;
  const mailed = useWaiting('accounts.update').findLast(({ locale }) => locale)?.locale ?? saved;
  return (
    <>
      <Segmented<Locale | null>
        label={t.language}
        value={useChosenLocale()}
        onChange={(chosen) => {
          chooseLocale(chosen);
          mailInAppLanguage();
        }}
        options={[
          { value: null, label: t.deviceLanguage },
          { value: 'ja', label: '日本語' },
          { value: 'en', label: 'English' },
        ]}
      />
      {mailed && mailed !== shown && (
        <Notice text={t.mailedInOther}>
          <Button kind="secondary" label={t.mailInThis} onPress={mailInAppLanguage} />
        </Notice>
      )}
    </>
  );
}
