import { formatYen, type Localized } from '@surf/core/common';
import type { PayoutProblem } from '@surf/core/earnings';
import type { Db } from '../../platform/database/index.ts';
import type { Context } from '../context.ts';
import { notify } from '../notifications/index.ts';
import type { PayoutRow } from './tables.ts';

const because: Record<PayoutProblem, Localized> = {
  refund: {
    en: 'A sale was refunded or disputed after you asked.',
    ja: '申請の後に、返金または異議申し立てがありました。',
  },
  already_paid: {
    en: 'An earlier payout had already sent this money.',
    ja: 'この収益は以前の振込でお支払い済みです。',
  },
  account: {
    en: 'Check your payout account and request it again.',
    ja: '振込先口座を確認して、もう一度申請してください。',
  },
  platform: {
    en: 'The fault is ours, and your account is fine. Please request it again.',
    ja: '運営側の都合によるもので、口座に問題はありません。お手数ですが、もう一度申請してください。',
  },
  returned: { en: 'It came back after it was sent.', ja: '送金後に組戻しとなりました。' },
};

const notices = {
  sent: (yen: string) => ({
    title: { en: 'Your payout is on its way', ja: '振込手続きが完了しました' },
    body: { en: `${yen} was sent to your payout account.`, ja: `${yen}を振込先口座へ送金しました。` },
  }),
  reduced: (yen: string) => ({
    title: { en: 'Your payout has changed', ja: '振込額が変わりました' },
    body: { en: `${yen} goes out with the next run.`, ja: `次回の振込で${yen}をお支払いします。` },
  }),
  cancelled: (yen: string) => ({
    title: { en: 'Your payout was cancelled', ja: '振込の申請を取り消しました' },
    body: {
      en: `Nothing is left of the ${yen}.`,
      ja: `申請額${yen}のうち、お支払いできる残高がなくなりました。`,
    },
  }),
  back: (yen: string) => ({
    title: { en: 'Your payout did not go through', ja: '振込できませんでした' },
    body: { en: `${yen} is back in your balance.`, ja: `${yen}を残高に戻しました。` },
  }),
};

/** Says what became of `amountJpy` and, where that is not what was asked for, why. */
export function tellFilmer(
  ctx: Context,
  tx: Db,
  news: keyof typeof notices,
  { filmerId, amountJpy, problem }: Pick<PayoutRow, 'filmerId' | 'amountJpy' | 'problem'>,
): Promise<void> {
  const { title, body } = notices[news](formatYen(amountJpy));
  return notify(ctx, tx, {
    userId: filmerId,
    kind: 'payout',
    title,
    body: problem ? { en: `${body.en} ${because[problem].en}`, ja: body.ja + because[problem].ja } : body,
    path: '/earnings',
  });
}
