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
    missing: 'Nothing here',
    missingBody: 'This link leads nowhere. It may be mistyped or out of date.',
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
    missing: 'ページが見つかりません',
    missingBody: 'リンクが間違っているか、古くなっている可能性があります。',
    goHome: 'ホームへ',
  },
});
