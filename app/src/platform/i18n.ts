import type { Locale } from '@surf/core/common';
import { getLocales } from 'expo-localization';
import { deviceStore } from './store';

const useLanguage = deviceStore<{ chosen: Locale | null }>('language', { chosen: null });
const deviceLocale: Locale = getLocales()[0].languageCode === 'ja' ? 'ja' : 'en';

export const currentLocale = (): Locale => useLanguage.getState().chosen ?? deviceLocale;
export const useLocale = (): Locale => useLanguage((state) => state.chosen) ?? deviceLocale;

/** Null follows the device. */
export const useChosenLocale = (): Locale | null => useLanguage((state) => state.chosen);
export const chooseLocale = (chosen: Locale | null): void => useLanguage.setState({ chosen });

export type Strings<Table> = Record<Locale, Table>;

/** A feature's words. The Japanese table must have every entry of the English one, or the type check fails. */
export const defineStrings = <Table>(tables: { en: Table; ja: NoInfer<Table> }): Strings<Table> => tables;

export const useStrings = <Table>(strings: Strings<Table>): Table => strings[useLocale()];
