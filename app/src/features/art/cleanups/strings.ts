import { defineStrings } from '@/platform/i18n';

export const cleanupStrings = defineStrings({
  en: {
    title: 'Beach clean-up',
    pitch: (tries: number) => `Pick up litter,\nearn ${tries} AI art tries`,
    steps: [
      'Gather litter from the shore. Leave anything sharp or unknown.',
      'Put it on the ground and photograph it from close above.',
      'Take it to a bin, or home. One photo counts each day.',
    ],
    privacy: 'The photo is checked automatically, then discarded. It is never stored.',
    takePhoto: 'Take a photo',
    checking: 'Checking…',
    notAccepted: 'Not accepted',
    sendAgain: 'Send again',
    denied: 'Allow the camera in Settings to photograph your litter.',
    unreadable: 'That photo could not be opened. Take another.',
    doneToday: 'Done for today',
    thanks: 'Thank you for leaving the beach cleaner.',
    next: (time: string) => `Join in again from ${time}.`,
    done: 'Done',
  },
  ja: {
    title: 'ビーチクリーン',
    pitch: (tries) => `ごみを拾うと、\nAIアートが${tries}回無料に`,
    steps: [
      '浜のごみを集めます。鋭いものや正体のわからないものには触れないでください。',
      '地面に置いて、真上から近づいて撮影します。',
      'ごみ箱に捨てるか、持ち帰りましょう。参加は1日1回までです。',
    ],
    privacy: '写真は自動で確認したあと、すぐに破棄されます。保存されることはありません。',
    takePhoto: '写真を撮る',
    checking: '確認しています…',
    notAccepted: 'この写真は受け付けられませんでした',
    sendAgain: 'もう一度送信',
    denied: 'ごみを撮影するには、設定でカメラへのアクセスを許可してください。',
    unreadable: '写真を開けませんでした。もう一度撮影してください。',
    doneToday: '今日の分は完了です',
    thanks: 'ビーチをきれいにしてくれて、ありがとうございます。',
    next: (time) => `次は${time}から参加できます。`,
    done: '完了',
  },
});
