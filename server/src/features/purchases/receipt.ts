import type { Router } from '@koa/router';
import { formatYen, JST, localDay, type Locale } from '@surf/core/common';
import { and, eq, inArray } from 'drizzle-orm';
import { amountTable } from '../../platform/amount-table.ts';
import { onlyRow } from '../../platform/database/index.ts';
import { html, renderPage } from '../../platform/html.ts';
import { orNotFound } from '../../platform/refusal.ts';
import { users } from '../accounts/index.ts';
import type { Context } from '../context.ts';
import type { Job } from '../feature.ts';
import { ledgerEntries, total } from '../ledger/index.ts';
import { namedLines } from './lines.ts';
import { checkouts } from './tables.ts';

const words = {
  en: {
    title: 'Receipt',
    subject: 'Your Surf Clips receipt',
    to: (name: string) => `Issued to ${name}`,
    total: 'Total paid for video clips, tax included',
    refunded: 'Refunded',
    paidOn: 'Paid on',
    number: 'Receipt number',
    download: 'Download your clips again at any time:',
  },
  ja: {
    title: '領収書',
    subject: 'Surf Clips 領収書',
    to: (name: string) => `${name} 様`,
    total: '動画クリップ代として（税込）',
    refunded: '返金済み',
    paidOn: 'お支払い日',
    number: '領収書番号',
    download: 'クリップはいつでも再ダウンロードできます：',
  },
};

interface Receipt {
  t: (typeof words)[Locale];
  email: string | null;
  addressee: string | null;
  amountJpy: number;
  lines: { name: string; amountJpy: number }[];
  facts: string[];
}

/** Without a locale, it is in the language of the checkout. */
async function readReceipt({ db, settings }: Context, checkoutId: string, wanted?: Locale): Promise<Receipt> {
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
  return {
    t,
    email: buyer.email,
    addressee: buyer.displayName ? t.to(buyer.displayName) : null,
    amountJpy: checkout.amountJpy,
    lines: await namedLines(db, checkoutId, locale),
    facts: [
      `${t.paidOn}: ${localDay(orNotFound(checkout.paidAt), JST)}`,
      cashJpy < 0 && `${t.refunded}: ${formatYen(-cashJpy)}`,
      `${t.number}: ${checkoutId}`,
      settings.OPERATOR_NAME ?? 'Surf Clips',
      settings.OPERATOR_ADDRESS,
      settings.OPERATOR_EMAIL,
    ].filter((fact) => typeof fact === 'string'),
  };
}

export const receiptUrl = (ctx: Context, checkoutId: string, locale: Locale): string =>
  ctx.links.sign(`/receipts/${checkoutId}?locale=${locale}`);

export function mountReceipts(router: Router, ctx: Context): void {
  router.get('/receipts/:id', async (http) => {
    ctx.links.check(http.url);
    const locale = http.query.locale === 'ja' ? 'ja' : 'en';
    const { t, addressee, amountJpy, lines, facts } = await readReceipt(ctx, String(http.params.id), locale);
    http.set('Cache-Control', 'no-store');
    http.body = renderPage(
      locale,
      t.title,
      html`<h1>${t.title}</h1>
        <p>${addressee}</p>
        <p style="margin-bottom: 0">${t.total}</p>
        <p class="figure">${formatYen(amountJpy)}</p>
        ${amountTable(lines)}
        <p style="font-size: 14px">${facts.map((fact) => html`${fact}<br />`)}</p>`,
    );
  });
}

export const mailReceipt: Job<{ checkoutId: string }> = {
  name: 'mail-receipt',
  async run(ctx, { checkoutId }) {
    const { t, email, addressee, amountJpy, lines, facts } = await readReceipt(ctx, checkoutId);
    if (!email) return;
    const paragraphs = [
      addressee,
      lines.map((line) => `${line.name}  ${formatYen(line.amountJpy)}`).join('\n'),
      `${t.total}: ${formatYen(amountJpy)}`,
      `${t.download}\n${ctx.publicUrl}/clips?show=mine`,
      facts.join('\n'),
    ];
    await ctx.mail.send({ to: email, subject: t.subject, text: paragraphs.filter(Boolean).join('\n\n') });
  },
};
