import { z } from 'zod';

export const localeSchema = z.enum(['en', 'ja']);
export type Locale = z.infer<typeof localeSchema>;

/** One message in both languages. */
export type Localized = Record<Locale, string>;

export const formatYen = (amountJpy: number): string => `¥${amountJpy.toLocaleString('en-US')}`;
