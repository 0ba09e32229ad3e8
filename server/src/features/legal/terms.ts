import { formatYen } from '@surf/core/common';
import { STANDARD_RATE_BP } from '@surf/core/purchases';
import type { Settings } from '../../settings.ts';
import { contact, type Section } from './section.ts';

export function terms(settings: Settings): Section[] {
  const { EARNINGS_HOLD_DAYS: holdDays } = settings;
  const minimum = formatYen(settings.MIN_PAYOUT_JPY);
  const percent = STANDARD_RATE_BP / 100;
  return [
    {
      heading: { en: 'The service', ja: 'サービスについて' },
      text: {
        en: 'Surf Clips lets filmers offer surf videos and lets surfers find and buy them. By using it you agree to these terms. If you are under 18, ask a parent or guardian before you buy or sell.',
        ja: 'Surf Clipsは、撮影者がサーフィンの動画を出品し、サーファーが探して購入できるサービスです。ご利用により本規約に同意したものとします。18歳未満の方は、購入や販売の前に保護者の同意を得てください。',
      },
    },
    {
      heading: { en: 'Buying', ja: '購入' },
      text: {
        en: 'You may keep a clip you buy, edit it, post it and make pictures and goods from it for personal use. You may not resell it. The filmer keeps the copyright. The clip stays yours if the filmer withdraws it or leaves. A full refund or a chargeback ends your access.',
        ja: '購入したクリップは、個人利用の範囲で保存・編集・投稿でき、画像やグッズにすることもできます。転売はできません。著作権は撮影者に帰属します。撮影者が公開を停止したり退会したりしても引き続き利用できますが、全額返金またはチャージバックの後は利用できません。',
      },
    },
    {
      heading: { en: 'Selling', ja: '販売' },
      text: {
        en: 'Publish only surfing that you filmed yourself in a public place. You allow us to store your clips, show watermarked previews and deliver the originals to buyers. Do not publish anything that is sexual, harasses someone or intrudes on their privacy.',
        ja: '公開できるのは、公共の場所でご自身が撮影したサーフィンの動画に限ります。撮影者は、運営者がクリップを保管し、透かし入りのプレビューを表示し、購入者にオリジナルを提供することを許諾します。性的な内容、嫌がらせ、プライバシーを侵害する内容は禁止します。',
      },
    },
    {
      heading: { en: 'Earnings and payouts', ja: '収益と振込' },
      text: {
        en: `Filmers keep ${percent}% of each sale, rounded down to the yen, unless Earnings shows another rate. A share becomes available ${holdDays} days after the sale, and payouts start at ${minimum}. A refund or chargeback takes the share back, out of later earnings if it was already paid out. Filmers report their own taxes.`,
        ja: `撮影者の収益は販売価格の${percent}%（1円未満切り捨て）です。売上タブに別の料率が表示されている場合はそれに従います。収益は販売の${holdDays}日後に確定し、${minimum}から振込を申請できます。返金やチャージバックがあった場合は収益から差し引き、振込済みのときは以後の収益と相殺します。税務申告は撮影者ご自身で行ってください。`,
      },
    },
    {
      heading: { en: 'Reports and removal', ja: '報告と削除' },
      text: {
        en: 'Anyone shown in a clip can ask for its removal with Report. We may remove a clip that breaks these terms, and we then refund its buyers.',
        ja: 'クリップに映っている方は「報告」から削除を依頼できます。運営者は規約に反するクリップを削除することがあり、その場合は購入者に返金します。',
      },
    },
    {
      heading: { en: 'AI art tries', ja: 'AIアートの回数' },
      text: {
        en: 'Tries do not expire and cannot be exchanged for money. A generation that fails uses no try.',
        ja: '回数に有効期限はなく、換金はできません。生成に失敗した場合、回数は消費されません。',
      },
    },
    {
      heading: { en: 'Safety', ja: '安全について' },
      text: {
        en: 'Forecasts are a guide only. Judge the sea yourself, and follow local rules.',
        ja: '予報は参考情報です。海の状況はご自身で判断し、現地のルールに従ってください。',
      },
    },
    {
      heading: { en: 'Law', ja: '準拠法' },
      text: {
        en: 'Japanese law governs these terms. They do not limit your rights as a consumer.',
        ja: '本規約は日本法に準拠します。本規約は、消費者としての法律上の権利を制限するものではありません。',
      },
    },
    contact(settings),
  ];
}
