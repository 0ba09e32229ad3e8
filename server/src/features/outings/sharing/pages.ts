import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Router, RouterContext } from '@koa/router';
import { shareTokenSchema } from '@surf/core/outings';
import { html, type Html } from '../../../platform/html.ts';
import { webAppDir } from '../../../platform/paths.ts';
import { orNotFound } from '../../../platform/refusal.ts';
import type { Context } from '../../context.ts';
import { renderCard } from './card.ts';
import { findLiveLink, pageUrl, presentShare, summarise, type OutingSummary } from './links.ts';
import type { ShareLink } from './tables.ts';
import { outingWords } from './words.ts';

interface Shared {
  link: ShareLink;
  outing: OutingSummary;
}

const NO_INDEX = 'noindex, nofollow';

/** Nothing is stored on the way, so that turning a link off or withdrawing a clip acts at once. */
async function openShared(ctx: Context, http: RouterContext): Promise<Shared | undefined> {
  http.set({ 'X-Robots-Tag': NO_INDEX, 'Cache-Control': 'no-store' });
  const token = shareTokenSchema.safeParse(http.params.token).data;
  const link = token === undefined ? undefined : await findLiveLink(ctx.db, token);
  const outing = link && (await summarise(ctx.db, link, null));
  return link && outing && { link, outing };
}

function previewTags(ctx: Context, { link, outing }: Shared): Html {
  const { title, description } = outingWords(outing);
  const url = pageUrl(ctx, link);
  return html`<title>${title}</title>
    <meta name="description" content="${description}" />
    <meta property="og:type" content="website" />
    <meta property="og:site_name" content="Surf Clips" />
    <meta property="og:title" content="${title}" />
    <meta property="og:description" content="${description}" />
    <meta property="og:url" content="${url}" />
    <meta property="og:image" content="${url}/cover.jpg" />
    <meta name="twitter:card" content="summary_large_image" />`;
}

/** The web app's page. Messengers still get their tags from a server that has no web build. */
const appPage = async (file = path.join(webAppDir, 'index.html')): Promise<string> =>
  existsSync(file) ? readFile(file, 'utf8') : '<!doctype html><title></title>';

export function mountSharedPages(router: Router, ctx: Context): void {
  router.get('/o/:token/cover.jpg', async (http) => {
    const { outing } = orNotFound(await openShared(ctx, http));
    http.body = await ctx.storage.get(orNotFound(outing.coverKey));
    http.type = 'jpg';
    http.set('Cross-Origin-Resource-Policy', 'cross-origin');
  });
  // Outside /o/, which phones hand to the app.
  router.get('/card/:token', async (http) => {
    const shared = await openShared(ctx, http);
    if (shared) http.body = renderCard(shared.outing, presentShare(ctx, shared.link));
    else http.redirect(`/o/${encodeURIComponent(http.params.token ?? '')}`);
  });
  router.get(['/o/:token', '/o/:token/:clipId'], async (http) => {
    const shared = await openShared(ctx, http);
    const head = html`<meta
        name="robots"
        content="${NO_INDEX}"
      />${shared ? previewTags(ctx, shared) : html`<title>Surf Clips</title>`}`;
    http.status = shared ? 200 : 404;
    http.type = 'html';
    // A function, because a replacement string would expand any `$&` in the filmer's name.
    http.body = (await appPage()).replace(/<title>.*?<\/title>/s, () => head.markup);
  });
}
