import { GOODS_LINK_DAYS } from '@surf/core/studio';
import { defineStrings } from '@/platform/i18n';

export const strings = defineStrings({
  en: {
    makeGoods: 'Make goods',
    how: `Opens an outside store, with prices and shipping. It can fetch this one picture for ${GOODS_LINK_DAYS} days.`,
    sending: 'Sending the picture to Saved frames. You can close this and make goods from there later.',
    noStore: 'No goods store is set up. Any print shop can use the saved picture.',
    printsTo: (paper: string) => `Prints sharp up to ${paper}`,
    printsSmall: 'Best for stickers and screens',
  },
  ja: {
    makeGoods: 'グッズを作る',
    how: `外部ストアが開きます。価格と送料はストアでご確認ください。ストアはこの画像だけを${GOODS_LINK_DAYS}日間取得できます。`,
    sending: '画像を「保存した写真」に送信中です。この画面を閉じて、あとからグッズを作ることもできます。',
    noStore: 'グッズストアは現在ご利用いただけません。保存した画像は、お好きなプリントサービスで使えます。',
    printsTo: (paper) => `${paper}サイズまできれいに印刷できます`,
    printsSmall: 'ステッカーや画面向きのサイズです',
  },
});
