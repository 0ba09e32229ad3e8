import type { Router } from '@koa/router';
import { formatYen, type Locale } from '@surf/core/common';
import { channelSchema } from '@surf/core/purchases';
import { amountTable } from '../../platform/amount-table.ts';
import { html, renderPage, type Html } from '../../platform/html.ts';
import type { Context } from '../context.ts';
import { readReceipt, type Receipt } from './receipt.ts';
import { returnUrl } from './return-url.ts';

export const receiptUrl = (ctx: Context, checkoutId: string, locale: Locale): string =>
  ctx.links.sign(`/receipts/${checkoutId}?locale=${locale}`);

const receiptPage = (
  { t, addressee, amountJpy, lines, filmers, facts, seller }: Receipt,
  backUrl: string,
): Html =>
  html`<style>
      dl {
        font-size: 14px;
      }
      dd {
        margin: 0 0 12px;
      }
      dt {
        font-weight: 700;
      }
      nav a {
        display: inline-block;
        padding: 12px 0;
      }
      @media print {
        nav {
          display: none;
        }
      }
    </style>
    <nav><a href="${backUrl}">${t.back}</a></nav>
    <h1>${t.title}</h1>
    <p>${addressee}</p>
    <p style="margin-bottom: 0">${t.total}</p>
    <p class="figure">${formatYen(amountJpy)}</p>
    ${amountTable(lines)} ${filmers.map(({ credit, url }) => html`<nav><a href="${url}">${credit}</a></nav>`)}
    <dl>
      ${facts.map(
        ([name, value]) =>
          html`<dt>${name}</dt>
            <dd>${value}</dd>`,
      )}
      <dt>${t.seller}</dt>
      <dd>${seller.map((line) => html`${line}<br />`)}</dd>
    </dl>`;

export function mountReceipts(router: Router, ctx: Context): void {
  router.get('/receipts/:id', async (http) => {
    // The app adds its channel after the signature. It decides only where the link back leads.
    ctx.links.check(http.url.replace(/&channel=\w+$/, ''));
    const backUrl = returnUrl(ctx, channelSchema.catch('web').parse(http.query.channel), '/purchases');
    const locale = http.query.locale === 'ja' ? 'ja' : 'en';
    const receipt = await readReceipt(ctx, String(http.params.id), locale);
    http.set('Cache-Control', 'no-store');
    http.body = renderPage(locale, receipt.t.title, receiptPage(receipt, backUrl));
  });
}
