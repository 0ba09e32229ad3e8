import { counted } from '@/platform/counted';
import { defineStrings } from '@/platform/i18n';

export const strings = defineStrings({
  en: {
    dropTitle: 'Drop a folder or a whole card',
    phoneTitle: "Publish today's rides",
    pitch:
      'Your clips reach the surfers who were out at the time. Each can be 2 seconds to 10 minutes long, and up to 2 GB.',
    dropNow: 'Drop to add',
    chooseVideos: 'Choose videos',
    chooseFolder: 'Choose a folder',
    record: 'Record',
    noVideos: 'There were no videos among those files.',
    resumed: (count: number) => `Resuming ${counted(count, 'upload')}`,
    noCamera: 'Allow the camera in Settings to record here.',
  },
  ja: {
    dropTitle: 'フォルダやカードごとドロップ',
    phoneTitle: '今日のライディングを公開',
    pitch: 'その時間に海にいたサーファーに届きます。1本あたり2秒〜10分、2GBまで。',
    dropNow: 'ドロップで追加',
    chooseVideos: '動画を選ぶ',
    chooseFolder: 'フォルダを選ぶ',
    record: '撮影する',
    noVideos: '選んだファイルの中に動画がありませんでした。',
    resumed: (count) => `${count}本のアップロードを再開します`,
    noCamera: 'ここで撮影するには、設定でカメラを許可してください。',
  },
});
