import { defineStrings } from '@/platform/i18n';

export const strings = defineStrings({
  en: {
    buy: (count: number, price: string) =>
      count === 1 ? `Buy for ${price}` : `Buy ${count} clips for ${price}`,
    purchase: 'Your purchase',
    waiting: 'Waiting for your payment',
    waitingBody: 'Your clips are saved as soon as it is confirmed.',
    backToPayment: 'Back to the payment page',
    failed: 'The payment did not go through',
    failedBody: 'You were not charged.',
    backToClips: 'Back to clips',
    paid: (count: number) => (count === 1 ? 'It’s yours' : `All ${count} are yours`),
    openMyClips: 'Open My clips',
    download: 'Download original',
    downloading: 'Downloading',
    saved: 'Saved to your camera roll',
    downloaded: 'Sent to your downloads',
    denied:
      'The clip is safe in the app. To put it in your camera roll, allow Surf Clips to add photos in Settings.',
    settings: 'Open Settings',
    notSaved:
      'The clip is safe in the app, but the camera roll did not take it. Free some space and try again.',
    notDownloaded: 'The download stopped. The clip is still yours.',
    retry: 'Try again',
    empty: 'No clips of your own yet',
    emptyBody: 'Clips you buy stay here, in full quality, to download again or turn into art.',
  },
  ja: {
    buy: (count: number, price: string) => (count === 1 ? `${price}で購入` : `${count}本を${price}で購入`),
    purchase: 'ご購入',
    waiting: 'お支払いを確認しています',
    waitingBody: '確認でき次第、クリップを保存します。',
    backToPayment: 'お支払いページに戻る',
    failed: 'お支払いが完了しませんでした',
    failedBody: '料金は請求されていません。',
    backToClips: 'クリップに戻る',
    paid: (count: number) => (count === 1 ? '購入しました' : `${count}本を購入しました`),
    openMyClips: 'マイクリップを開く',
    download: 'オリジナルを保存',
    downloading: 'ダウンロード中',
    saved: 'カメラロールに保存しました',
    downloaded: 'ダウンロードを開始しました',
    denied:
      'クリップはアプリ内に保存されています。カメラロールに入れるには、設定で写真の追加を許可してください。',
    settings: '設定を開く',
    notSaved:
      'クリップはアプリ内に保存されていますが、カメラロールに追加できませんでした。空き容量を確認して、もう一度お試しください。',
    notDownloaded: 'ダウンロードが中断されました。クリップはいつでも再ダウンロードできます。',
    retry: 'もう一度',
    empty: '購入したクリップはまだありません',
    emptyBody: '購入したクリップは元の画質でここに残り、いつでも再ダウンロードやアート作成ができます。',
  },
});
