import { formatYen } from '@surf/core/common';
import { html, type Html } from './html.ts';

/** Named amounts, one a line, for receipts and payment pages. */
export const amountTable = (lines: { name: string; amountJpy: number }[]): Html =>
  html`<table style="width: 100%; border-collapse: collapse; font-size: 15px">
    ${lines.map(
      ({ name, amountJpy }) =>
        html`<tr style="border-bottom: 1px solid #8885">
          <td style="padding: 8px 12px 8px 0; overflow-wrap: anywhere">${name}</td>
          <td style="text-align: right; white-space: nowrap">${formatYen(amountJpy)}</td>
        </tr>`,
    )}
  </table>`;
