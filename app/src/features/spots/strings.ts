import { defineStrings } from '@/platform/i18n';

export const strings = defineStrings({
  en: { spot: 'Spot', choose: 'Choose a spot', search: 'Search by name or region' },
  ja: { spot: 'ポイント', choose: 'ポイントを選ぶ', search: 'ポイント名・地域で検索' },
});
