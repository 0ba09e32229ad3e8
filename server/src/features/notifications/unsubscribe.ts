import type { Router, RouterContext } from '@koa/router';
import { eq } from 'drizzle-orm';
import { html, renderPage } from '../../platform/html.ts';
import { notFound } from '../../platform/refusal.ts';
import { requestLocale } from '../../platform/request-locale.ts';
import { users } from '../accounts/index.ts';
import type { Context } from '../context.ts';

const words = {
  en: {
    ask: 'Stop mail about clips and filmers?',
    stop: 'Unsubscribe',
    done: 'You are unsubscribed',
    note: 'New clips still appear in the app. You can turn these mails on again under Profile, Alerts.',
  },
  ja: {
    ask: 'クリップや撮影予定のメールを停止しますか？',
    stop: '配信を停止する',
    done: '配信を停止しました',
    note: '新着クリップは引き続きアプリに表示されます。マイページの「通知設定」からいつでも再開できます。',
  },
};

/** It never expires, since mail is read late, and all it can do is stop mail. */
export const unsubscribeUrl = (ctx: Context, userId: string): string =>
  `${ctx.publicUrl}/unsubscribe/${userId}/${ctx.signer('unsubscribe').sign(userId)}`;

/** Mail scanners open links, so only a POST unsubscribes: the page's button, or a mail client's one click. */
export function mountUnsubscribe(router: Router, ctx: Context): void {
  async function answer(http: RouterContext): Promise<void> {
    const { userId = '', signature = '' } = http.params;
    if (!ctx.signer('unsubscribe').verify(userId, signature)) throw notFound();
    const locale = requestLocale(http);
    const t = words[locale];
    const stopping = http.method === 'POST';
    if (stopping) await ctx.db.update(users).set({ mailAboutClips: false }).where(eq(users.id, userId));
    const title = stopping ? t.done : t.ask;
    const form = stopping ? null : html`<form method="post"><button>${t.stop}</button></form>`;
    http.type = 'html';
    http.body = renderPage(
      locale,
      title,
      html`<h1>${title}</h1>
        <p>${t.note}</p>
        ${form}`,
    );
  }
  router.get('/unsubscribe/:userId/:signature', answer).post('/unsubscribe/:userId/:signature', answer);
}
