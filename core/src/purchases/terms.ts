import { MINUTE_MS, type Localized } from '../common/index.ts';

/** After this a purchase is `failed`, though money that arrives later is still honoured. */
export const CHECKOUT_LIFETIME_MS = 30 * MINUTE_MS;

/** What Japan's mail-order rules want on the last screen before payment, beside the quantity and total. */
export const SALE_TERMS: { heading: Localized; text: Localized }[] = [
  {
    heading: { en: 'Price', ja: '販売価格' },
    text: {
      en: 'The price shown, including tax. You pay only your own data charges on top.',
      ja: '表示価格（税込）です。このほか、通信料はお客様のご負担となります。',
    },
  },
  {
    heading: { en: 'Payment', ja: 'お支払いの時期・方法' },
    text: {
      en: 'Charged once, when you confirm, by the method you choose on the payment page.',
      ja: 'お支払いページで選んだ方法により、ご注文の確定時に1回のみお支払いいただきます。',
    },
  },
  {
    heading: { en: 'Delivery', ja: '提供時期' },
    text: {
      en: 'The original video, without a watermark, can be downloaded as soon as payment is confirmed.',
      ja: 'お支払いの確認後すぐに、透かしのないオリジナル動画をダウンロードできます。',
    },
  },
  {
    heading: { en: 'Cancellation and returns', ja: 'キャンセル・返品' },
    text: {
      en: 'Digital goods cannot be cancelled or returned after payment. A faulty file, a double payment or a clip that we remove is refunded.',
      ja: 'デジタル商品のため、お支払い後のキャンセル・返品はできません。ファイルの不具合、二重のお支払い、運営によるクリップの削除の場合は返金します。',
    },
  },
];
