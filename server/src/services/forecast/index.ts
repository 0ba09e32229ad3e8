import { z } from 'zod';
import type { ServiceTools } from '../tools.ts';
import { readBundled } from './bundled.ts';
import { metNorway } from './met-norway.ts';
import { openMeteoMarine } from './open-meteo.ts';
import type { ForecastSource } from './source.ts';

export { metNorwayReply } from './met-norway.ts';
export * from './source.ts';

export const forecastSettings = {
  MET_NORWAY_CONTACT: z
    .string()
    .regex(/^[ -~]+$/, { error: 'Expected an e-mail address or a web address' })
    .optional(),
  MET_NORWAY_URL: z.url().default('https://api.met.no'),
  OPEN_METEO_KEY: z.string().optional(),
  OPEN_METEO_URL: z.url().default('https://customer-marine-api.open-meteo.com'),
};

export function chooseForecastSource(
  settings: z.output<z.ZodObject<typeof forecastSettings>>,
  { clock }: Pick<ServiceTools, 'clock'>,
): ForecastSource {
  const { MET_NORWAY_CONTACT: contact, OPEN_METEO_KEY: key } = settings;
  return {
    bundled: readBundled,
    feeds: [
      ...(contact ? [metNorway(settings.MET_NORWAY_URL, contact, clock)] : []),
      ...(key ? [openMeteoMarine(settings.OPEN_METEO_URL, key, clock)] : []),
    ],
  };
}
