import { defineStrings } from '@/platform/i18n';

export const strings = defineStrings({
  en: {
    clips: 'Clips',
    mightBeYou: 'Might be you',
    myClips: 'My clips',
  },
  ja: {
    clips: 'クリップ',
    mightBeYou: 'あなたかも',
    myClips: 'マイクリップ',
  },
});
