import { isDailySummary, type WindRule } from '@surf/core/alerts';
import type { Locale } from '@surf/core/common';
import { compassName } from '@surf/core/forecasts';
import { strings } from './strings';

export function describeRule(rule: WindRule, locale: Locale): string {
  const t = strings[locale];
  const { minWindKt, maxWindKt, windFrom } = rule;
  if (isDailySummary(rule)) return t.summary;
  return [
    (minWindKt ?? maxWindKt) !== null && t.wind(minWindKt, maxWindKt),
    windFrom.length > 0 && t.windFrom(windFrom.map((point) => compassName(point)[locale])),
  ]
    .filter(Boolean)
    .join(' · ');
}
