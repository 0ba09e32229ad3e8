import { spotName, type Spot } from '@surf/core/spots';
import { currentLocale } from '@/platform/i18n';
import { sendLink } from '@/platform/send-link';
import { serverUrl } from '@/platform/server-url';
import { strings } from './strings';

export function inviteFilmer(spot: Spot): void {
  const locale = currentLocale();
  sendLink(`${strings[locale].invitation(spotName(spot, locale))} ${serverUrl}/film`);
}
