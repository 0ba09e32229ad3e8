import { defineStrings } from '@/platform/i18n';

export const strings = defineStrings({
  en: {
    tabs: {
      index: 'Home',
      clips: 'Clips',
      log: 'Log',
      film: 'Film',
      earnings: 'Earnings',
      profile: 'Profile',
    },
    goHome: 'Go to Home',
  },
  ja: {
    tabs: {
      index: 'ホーム',
      clips: 'クリップ',
      log: 'ログ',
      film: '撮影',
      earnings: '売上',
      profile: 'マイページ',
    },
    goHome: 'ホームへ',
  },
});
