import { isDailySummary, type SpotAlert } from '@surf/core/alerts';
import { compassName, windIn } from '@surf/core/forecasts';
import { useForecast, useWindUnit } from '@/features/forecasts';
import { useLocale, useStrings } from '@/platform/i18n';
import { strings } from './strings';

/** Samples and old data never fire an alert, so none may be promised on them. */
export function useIsSilent(spotId: string): boolean {
  const state = useForecast(spotId).data?.state;
  return state !== undefined && state !== 'fresh';
}

export function useRuleWords(rule: SpotAlert): string {
  const [t, locale, unit] = [useStrings(strings), useLocale(), useWindUnit()];
  const { minWindKt, maxWindKt, windFrom } = rule;
  const shown = (knots: number | null): number | null => (knots === null ? null : windIn(unit, knots));
  if (isDailySummary(rule)) return t.summary;
  return [
    (minWindKt ?? maxWindKt) !== null && t.wind(shown(minWindKt), shown(maxWindKt), unit),
    windFrom.length > 0 && t.windFrom(windFrom.map((point) => compassName(point)[locale])),
  ]
    .filter(Boolean)
    .join(' · ');
}
