import { counted } from '@/platform/counted';
import { defineStrings } from '@/platform/i18n';

export const strings = defineStrings({
  en: {
    recovered: 'Your recording is waiting in the Film tab',
    dropTitle: 'Drop a folder or a whole card',
    phoneTitle: "Publish today's rides",
    pitch:
      'Your clips reach the surfers who were out at the time. Each can be 2 seconds to 10 minutes long, and up to 2 GB. Left the camera running? Cut the rides out here.',
    dropNow: 'Drop to add',
    chooseVideos: 'Choose videos',
    chooseFolder: 'Choose a folder',
    record: 'Record',
    resumed: (count: number) => `Resuming ${counted(count, 'upload')}`,
    noCamera: 'Allow the camera in Settings to record here.',
    unsaved: (count: number) => `${counted(count, 'recording is', 'recordings are')} not in your camera roll`,
    unsavedBody: {
      inApp: 'The app keeps its own file until you save it. Deleting the app would delete that too.',
      inPage: 'A browser keeps a recording only while this page is open.',
      denied: 'Allow access to photos in Settings, then save again.',
      failed: 'The camera roll did not take it. Free some space, then save again.',
    },
    saveRecordings: 'Save to this phone',
  },
  ja: {
    recovered: '撮影した動画は「撮影」タブにあります',
    dropTitle: 'フォルダやカードごとドロップ',
    phoneTitle: '今日のライディングを公開',
    pitch:
      'その時間に海にいたサーファーに届きます。1本あたり2秒〜10分、2GBまで。回しっぱなしの動画も、ここでライドを切り出せます。',
    dropNow: 'ドロップで追加',
    chooseVideos: '動画を選ぶ',
    chooseFolder: 'フォルダを選ぶ',
    record: '撮影する',
    resumed: (count) => `${count}本のアップロードを再開します`,
    noCamera: 'ここで撮影するには、設定でカメラを許可してください。',
    unsaved: (count) => `撮影した${count}本がカメラロールに保存されていません`,
    unsavedBody: {
      inApp: '保存するまではアプリ内に残ります。アプリを削除すると一緒に消えてしまいます。',
      inPage: 'ブラウザで撮影した動画は、このページを閉じると消えてしまいます。',
      denied: '設定で写真へのアクセスを許可してから、もう一度保存してください。',
      failed: 'カメラロールに追加できませんでした。空き容量を確認して、もう一度保存してください。',
    },
    saveRecordings: 'この端末に保存',
  },
});
