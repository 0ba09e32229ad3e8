import { formatYen } from '@surf/core/common';
import { MAX_PRICE_JPY, MIN_PRICE_JPY } from '@surf/core/clips';
import { SALE_TERMS } from '@surf/core/purchases';
import type { Settings } from '../../settings.ts';
import { detail, type Section } from './section.ts';

const priceRange = [formatYen(MIN_PRICE_JPY), formatYen(MAX_PRICE_JPY)];

/** The notice that Japan's Act on Specified Commercial Transactions asks of a mail-order seller. */
export const notice = (settings: Settings): Section[] => [
  { heading: { en: 'Seller', ja: '販売事業者' }, text: detail(settings.OPERATOR_NAME) },
  { heading: { en: 'Person responsible', ja: '運営責任者' }, text: detail(settings.OPERATOR_REPRESENTATIVE) },
  { heading: { en: 'Address', ja: '所在地' }, text: detail(settings.OPERATOR_ADDRESS) },
  { heading: { en: 'Telephone', ja: '電話番号' }, text: detail(settings.OPERATOR_PHONE) },
  { heading: { en: 'E-mail', ja: 'メールアドレス' }, text: detail(settings.OPERATOR_EMAIL) },
  {
    heading: { en: 'What is sold', ja: '販売する商品' },
    text: {
      en: `Surf videos, priced by their filmers from ${priceRange.join(' to ')}. Packs of AI art tries are sold under the terms of the store that takes the payment.`,
      ja: `サーフィンの動画クリップ（価格は撮影者が${priceRange.join('〜')}の範囲で設定）。AIアートの回数パックは、決済を行うストアの条件に従って販売します。`,
    },
  },
  ...SALE_TERMS,
  {
    heading: { en: 'What you need', ja: '動作環境' },
    text: {
      en: 'The Surf Clips app or a current web browser, and a device that plays H.264 or HEVC video.',
      ja: 'Surf Clipsアプリまたは最新のウェブブラウザと、H.264またはHEVCの動画を再生できる端末が必要です。',
    },
  },
];
