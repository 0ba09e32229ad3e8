import { formatYen } from '@surf/core/common';
import { isMailRefused } from '../../services/mail/index.ts';
import type { Job } from '../feature.ts';
import { readReceipt } from './receipt.ts';

export const mailReceipt: Job<{ checkoutId: string }> = {
  name: 'mail-receipt',
  retries: 'forever',
  async run(ctx, { checkoutId }) {
    const { t, email, addressee, amountJpy, lines, filmers, facts, seller } = await readReceipt(
      ctx,
      checkoutId,
    );
    if (!email) return;
    const paragraphs = [
      addressee,
      lines.map((line) => `${line.name}  ${formatYen(line.amountJpy)}`).join('\n'),
      `${t.total}: ${formatYen(amountJpy)}`,
      `${t.download}\n${ctx.publicUrl}/clips?show=mine`,
      ...filmers.map(({ credit, url }) => `${credit}\n${url}`),
      facts.map((fact) => fact.join(': ')).join('\n'),
      seller.join('\n'),
    ];
    await ctx.mail
      .send({ to: email, subject: t.subject, text: paragraphs.filter(Boolean).join('\n\n') })
      .catch((error: unknown) => {
        if (!isMailRefused(error)) throw error;
      });
  },
};
