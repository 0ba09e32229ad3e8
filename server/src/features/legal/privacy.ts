import type { Settings } from '../../settings.ts';
import { contact, type Section } from './section.ts';

export const privacy = (settings: Settings): Section[] => [
  {
    heading: { en: 'What we keep, and why', ja: '取得する情報と利用目的' },
    text: {
      en: 'Your e-mail address or sign-in identity, your name, your sessions (spot, time, board and notes), the watch tracks you import, the clips you upload or buy, your saved frames, your alerts and your device’s push token. We use them to match clips, deliver purchases, pay filmers, notify you and keep the service safe.',
      ja: 'メールアドレスまたはログイン情報、表示名、セッション（ポイント、時刻、ボード、メモ）、取り込んだウォッチの記録、アップロード・購入したクリップ、保存した写真、アラート、端末のプッシュ通知用トークンを取得します。クリップの照合、商品の提供、撮影者への支払い、通知、不正利用の防止に利用します。',
    },
  },
  {
    heading: { en: 'What we do not keep', ja: '保存しない情報' },
    text: {
      en: 'Your position is checked when you check in or send a clean-up photo, and is not stored. A clean-up photo is checked and then discarded. Card and bank numbers go to the payment provider and never reach us.',
      ja: '位置情報はチェックインとビーチクリーンの際の確認にのみ使い、保存しません。ビーチクリーンの写真は判定後に破棄します。カード番号や口座番号は決済事業者が扱い、運営者には届きません。',
    },
  },
  {
    heading: { en: 'Filmers’ pages and following', ja: '撮影者ページとフォロー' },
    text: {
      en: 'Anyone with its address can see a filmer’s page and plans. We keep whom you follow and where you asked for a filmer; filmers see only counts. After deletion a hash of your page’s address stays, so that it never leads to someone else.',
      ja: '撮影者ページと撮影予定は、リンクを知っている人なら誰でも見られます。フォローと撮影のリクエストは保存しますが、撮影者に伝わるのは人数だけです。退会後も、同じURLがほかの人に渡らないよう、IDのハッシュ値を保持します。',
    },
  },
  {
    heading: { en: 'Watch tracks', ja: 'ウォッチの記録' },
    text: {
      en: 'When you import a track, from a file, Apple Health or Health Connect, we keep only the positions and times of its part in the water, and the waves found in it. The file itself, the way to and from the beach, your heart rate and all other health data are not kept. A track is used only to fill your log and to put your clips first. Nobody else sees it, and it is never used for advertising. It is included in your export, and is deleted when you delete the track, its session or your account.',
      ja: 'ファイル、Appleヘルスケア、ヘルスコネクトから記録を取り込むと、海に入っていた部分の位置と時刻、そこから検出した波だけを保存します。ファイルそのもの、海への行き帰りの経路、心拍数などの健康データは保存しません。記録はログの作成とクリップの並べ替えにのみ使い、ほかの利用者に表示したり、広告に利用したりすることはありません。データの書き出しに含まれ、記録・セッション・アカウントのいずれかを削除すると消去されます。',
    },
  },
  {
    heading: { en: 'How clips are put in order', ja: 'クリップの並べ替え' },
    text: {
      en: 'For each ride in a clip we keep a description of the wetsuit, the board, the build and the stance. It leaves out the head, and we use no face recognition. We compare it with the clips that you marked or bought only to order your own list. Nobody else is shown which clips are of one person, unless their filmer groups them. The description is deleted with its clip.',
      ja: 'クリップ内のライディングごとに、ウェットスーツ、ボード、体格、スタンスの特徴を保存します。頭部は対象外で、顔認識は行いません。この特徴は、お客様が印を付けたクリップや購入したクリップと比べて、お客様自身の一覧を並べ替えるためにのみ使います。撮影者がまとめた場合を除き、どのクリップが同じ人物かをほかの利用者に示すことはありません。特徴はクリップの削除とともに消去されます。',
    },
  },
  {
    heading: { en: 'What others see', ja: 'ほかの利用者に表示される情報' },
    text: {
      en: 'Nobody is told that you were in the water or that you bought a clip; filmers see only counts. A filmer’s name, and each clip’s spot, time and silent preview, are shown to surfers and to anyone with a shared link. Buyers receive the original file, with its sound and whatever the camera recorded in it, such as its position.',
      ja: 'あなたが海に入っていたことやクリップを購入したことは、ほかの利用者には知らされません。撮影者に表示されるのは人数や件数のみです。撮影者の表示名と、クリップのポイント・時刻・無音のプレビューは、サーファーと共有リンクを知っている方に表示されます。購入者には、音声や撮影位置などカメラが記録した情報を含むオリジナルファイルを提供します。',
    },
  },
  {
    heading: { en: 'Services we use', ja: '外部サービス' },
    text: {
      en: 'Payment, mail, push, map and hosting providers, some outside Japan, receive what they need to do their part. A goods store receives a picture only when you choose Make goods. We do not sell your data.',
      ja: '決済、メール、プッシュ通知、地図、ホスティングの各事業者（国外の事業者を含みます）に、業務に必要な範囲で情報を提供します。グッズのストアに画像が渡るのは、お客様がグッズ作成を選んだときだけです。個人情報を販売することはありません。',
    },
  },
  {
    heading: { en: 'Your data', ja: '開示・訂正・削除' },
    text: {
      en: 'In Profile you can export your data or delete your account. Deletion removes your sessions, tracks, frames and unsold clips. Sales records are kept without your name or address, and buyers keep the clips they bought. For anything else, write to us.',
      ja: 'マイページからデータの書き出しとアカウントの削除ができます。削除すると、セッション、ウォッチの記録、保存した写真、未販売のクリップは消去されます。販売記録は氏名やメールアドレスを除いて保管し、購入済みのクリップは購入者が引き続き利用できます。その他のご請求は下記までご連絡ください。',
    },
  },
  contact(settings),
];
