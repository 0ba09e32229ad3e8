import type { ReactNode } from 'react';
import { openPage } from '@/platform/browser';
import { useStrings } from '@/platform/i18n';
import { TextLink } from '@/ui/text-link';
import { strings } from './strings';

const CREDIT_PAGES = {
  'met-norway': 'https://api.met.no/doc/License',
  'open-meteo': 'https://open-meteo.com/',
};

/** Their licences ask for this wherever their data shows. */
export function ForecastCredit({ origin }: { origin: keyof typeof CREDIT_PAGES }): ReactNode {
  return (
    <TextLink
      label={useStrings(strings).credits[origin]}
      onPress={() => void openPage(CREDIT_PAGES[origin])}
    />
  );
}
