import { defineStrings } from '@/platform/i18n';

export const strings = defineStrings({
  en: {
    film: 'Film',
    dropTitle: 'Drop a folder or a whole card',
    phoneTitle: "Publish today's rides",
    pitch:
      'Everyone who was in the water then gets to see them. From 2 seconds to 10 minutes, up to 2 GB each.',
    dropNow: 'Drop to add these clips',
    chooseVideos: 'Choose videos',
    chooseFolder: 'Choose a folder',
    record: 'Record',
    reading: (done: number, total: number) => `Reading ${done} of ${total}`,
    noVideos: 'There were no videos among those files.',
    resumed: (count: number) => (count === 1 ? 'Resuming 1 upload' : `Resuming ${count} uploads`),
    noCamera: 'Allow the camera in Settings to record here.',
    wifiOnly: 'Upload on Wi-Fi only',
  },
  ja: {
    film: '撮影',
    dropTitle: 'フォルダやカードごとドロップ',
    phoneTitle: '今日のライディングを公開',
    pitch: 'その時間に海にいたサーファーに届きます。1本あたり2秒〜10分、2GBまで。',
    dropNow: 'ドロップしてクリップを追加',
    chooseVideos: '動画を選ぶ',
    chooseFolder: 'フォルダを選ぶ',
    record: '撮影する',
    reading: (done, total) => `読み込み中 ${done} / ${total}`,
    noVideos: '選んだファイルの中に動画がありませんでした。',
    resumed: (count) => `${count}本のアップロードを再開します`,
    noCamera: 'ここで撮影するには、設定でカメラを許可してください。',
    wifiOnly: 'Wi-Fi接続時のみアップロード',
  },
});
