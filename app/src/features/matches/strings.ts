import { defineStrings } from '@/platform/i18n';

export const strings = defineStrings({
  en: {
    clips: 'Clips',
    mightBeYou: 'Might be you',
    myClips: 'My clips',
    preview: 'Preview',
    empty: 'No clips yet',
    emptyBody: 'Check in when you paddle out. Clips filmed there while you surf appear here.',
  },
  ja: {
    clips: 'クリップ',
    mightBeYou: 'あなたかも',
    myClips: 'マイクリップ',
    preview: 'プレビュー',
    empty: 'クリップはまだありません',
    emptyBody: '海に入る前にチェックインすると、その時間に撮影されたクリップがここに届きます。',
  },
});
