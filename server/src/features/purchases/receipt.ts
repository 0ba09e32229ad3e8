import { pagePath } from '@surf/core/accounts';
import { formatYen, JST, localDay, type Locale } from '@surf/core/common';
import { and, eq, inArray } from 'drizzle-orm';
import { onlyRow } from '../../platform/database/index.ts';
import { orNotFound } from '../../platform/refusal.ts';
import { users } from '../accounts/index.ts';
import type { Context } from '../context.ts';
import { ledgerEntries, total } from '../payments/ledger/index.ts';
import { lineName, readLines, type Line } from './lines.ts';
import { checkouts, purchases } from './tables.ts';

const words = {
  en: {
    title: 'Receipt',
    subject: 'Your Surf Clips receipt',
    to: (name: string) => `Issued to ${name}`,
    total: 'Total paid for video clips, tax included',
    refunded: 'Refunded',
    chargedBack: 'Charged back',
    filmedBy: (name: string) => `filmed by ${name}`,
    moreBy: (name: string) => `More clips by ${name}`,
    sessionPrice: (own: string) => `session price, usually ${own}`,
    paidOn: 'Paid on',
    number: 'Receipt number',
    seller: 'Issued by',
    back: '‹ Back to Surf Clips',
    download: 'Download your clips again at any time:',
  },
  ja: {
    title: '領収書',
    subject: 'Surf Clips 領収書',
    to: (name: string) => `${name} 様`,
    total: '動画クリップ代として（税込）',
    refunded: '返金済み',
    chargedBack: 'チャージバック',
    filmedBy: (name: string) => `撮影：${name}`,
    moreBy: (name: string) => `${name}の撮影者ページ`,
    sessionPrice: (own: string) => `まとめ買い価格（通常${own}）`,
    paidOn: 'お支払い日',
    number: '領収書番号',
    seller: '発行者',
    back: '‹ Surf Clipsに戻る',
    download: 'クリップはいつでも再ダウンロードできます：',
  },
};

export interface Receipt {
  t: (typeof words)[Locale];
  email: string | null;
  addressee: string | null;
  amountJpy: number;
  lines: { name: string; amountJpy: number }[];
  /** Those of its filmers who have a page. */
  filmers: { credit: string; url: string }[];
  facts: [name: string, value: string][];
  seller: string[];
}

function presentLine(line: Line, locale: Locale): Receipt['lines'][number] {
  const t = words[locale];
  const { amountJpy, listPriceJpy, refundReason } = line.purchase;
  const parts = [
    lineName(line, locale),
    line.filmerName && t.filmedBy(line.filmerName),
    listPriceJpy && t.sessionPrice(formatYen(listPriceJpy)),
    refundReason && (refundReason === 'dispute' ? t.chargedBack : t.refunded),
  ];
  return { name: parts.filter(Boolean).join(' · '), amountJpy };
}

/** Without a locale, it is in the language of the checkout. */
export async function readReceipt(
  { db, settings, publicUrl }: Context,
  checkoutId: string,
  wanted?: Locale,
): Promise<Receipt> {
  const [found] = await db
    .select({ checkout: checkouts, buyer: users })
    .from(checkouts)
    .innerJoin(users, eq(users.id, checkouts.buyerId))
    .where(eq(checkouts.id, checkoutId));
  const { checkout, buyer } = orNotFound(found);
  const locale = wanted ?? checkout.locale;
  const t = words[locale];
  const repaid = inArray(ledgerEntries.kind, ['repayment', 'repayment_failed']);
  const { cashJpy } = onlyRow(
    await db
      .select({ cashJpy: total(ledgerEntries.cashJpy) })
      .from(ledgerEntries)
      .where(and(eq(ledgerEntries.checkoutId, checkoutId), repaid)),
  );
  const facts: Receipt['facts'] = [
    [t.paidOn, localDay(orNotFound(checkout.paidAt), JST)],
    [t.number, checkoutId],
  ];
  if (cashJpy < 0) facts.push([t.refunded, formatYen(-cashJpy)]);
  const lines = await readLines(db, eq(purchases.checkoutId, checkoutId));
  const pages = new Map(
    lines.flatMap(({ filmerHandle, filmerName }) => (filmerHandle ? [[filmerHandle, filmerName]] : [])),
  );
  return {
    t,
    email: buyer.email,
    addressee: buyer.displayName ? t.to(buyer.displayName) : null,
    amountJpy: checkout.amountJpy,
    lines: lines.map((line) => presentLine(line, locale)),
    filmers: [...pages].map(([handle, name]) => ({
      credit: t.moreBy(name || `@${handle}`),
      url: publicUrl + pagePath(handle),
    })),
    facts,
    seller: [
      settings.OPERATOR_NAME ?? 'Surf Clips',
      settings.OPERATOR_ADDRESS,
      settings.OPERATOR_EMAIL,
    ].filter((line) => line !== undefined),
  };
}
