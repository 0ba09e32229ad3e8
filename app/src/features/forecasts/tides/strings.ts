import { defineStrings } from '@/platform/i18n';

export const strings = defineStrings({
  en: {
    tide: 'Tide',
    kinds: { high: 'High', low: 'Low' },
    cycles: {
      spring: 'Spring tide',
      middle: 'Middle tide',
      neap: 'Neap tide',
      long: 'Long tide',
      young: 'Young tide',
    },
    dayBefore: 'The day before',
    dayAfter: 'The day after',
    sun: (rise: string, set: string) => `Sunrise ${rise} · Sunset ${set}`,
    credit: (station: string) =>
      `Computed for the gauge at ${station}, from TICON-4 (CC BY 4.0). Not for navigation.`,
  },
  ja: {
    tide: '潮汐',
    kinds: { high: '満潮', low: '干潮' },
    cycles: { spring: '大潮', middle: '中潮', neap: '小潮', long: '長潮', young: '若潮' },
    dayBefore: '前の日',
    dayAfter: '次の日',
    sun: (rise, set) => `日の出 ${rise} ・ 日の入 ${set}`,
    credit: (station) => `${station}の推算値（TICON-4、CC BY 4.0）。航海には使えません。`,
  },
});
