import type { Router, RouterContext } from '@koa/router';
import { id } from '@surf/core/common';
import { shareTokenSchema } from '@surf/core/outings';
import { and, eq } from 'drizzle-orm';
import { keepUnlisted, sendAppPage, type PublicPage } from '../../../platform/app-page.ts';
import { orNotFound } from '../../../platform/refusal.ts';
import { requestLocale } from '../../../platform/request-locale.ts';
import { clips } from '../../clips/index.ts';
import type { Context } from '../../context.ts';
import { shownTo } from '../../matches/index.ts';
import { renderCard } from './card.ts';
import {
  findLiveLink,
  inOuting,
  pageUrl,
  presentShare,
  summarise,
  type LiveLink,
  type OutingSummary,
} from './links.ts';
import { outingWords } from './words.ts';

const FIRST_PICTURES = 6;

interface Shared {
  link: LiveLink;
  outing: OutingSummary;
  /** The one clip that the address names, if it is on show. */
  clipId?: string;
  thumbKeys: string[];
}

async function openShared(ctx: Context, http: RouterContext): Promise<Shared | undefined> {
  keepUnlisted(http);
  const token = shareTokenSchema.safeParse(http.params.token).data;
  const link = token === undefined ? undefined : await findLiveLink(ctx.db, token);
  const outing = link && (await summarise(ctx.db, link, null));
  if (!link || !outing) return undefined;
  const thumbsOf = async (clipId?: string): Promise<string[]> => {
    const rows = await ctx.db
      .select({ key: clips.thumbKey })
      .from(clips)
      .where(and(inOuting(link), shownTo(null), clipId ? eq(clips.id, clipId) : undefined))
      .orderBy(clips.recordedStart, clips.id)
      .limit(FIRST_PICTURES);
    return rows.flatMap(({ key }) => key ?? []);
  };
  const clipId = id.safeParse(http.params.clipId).data;
  const named = clipId ? await thumbsOf(clipId) : [];
  return named.length > 0
    ? { link, outing, clipId, thumbKeys: named }
    : { link, outing, thumbKeys: await thumbsOf() };
}

/** The tags are in the filmer's language, since messengers' crawlers name none. */
async function publicPage(ctx: Context, http: RouterContext, shared: Shared): Promise<PublicPage> {
  const { link, outing, clipId, thumbKeys } = shared;
  const url = [pageUrl(ctx, link), clipId].filter(Boolean).join('/');
  const { title, oneClip, description } = outingWords(outing, outing.filmerLocale);
  const shown = outingWords(outing, requestLocale(http));
  return {
    tags: { title: clipId ? oneClip : title, description, url, imageUrl: `${url}/cover.jpg` },
    opening: {
      heading: shown.spot,
      lines: [shown.byline],
      pictureUrls: await Promise.all(thumbKeys.map((key) => ctx.storage.signedUrl(key))),
    },
  };
}

export function mountSharedPages(router: Router, ctx: Context): void {
  router.get(['/o/:token/cover.jpg', '/o/:token/:clipId/cover.jpg'], async (http) => {
    const { thumbKeys } = orNotFound(await openShared(ctx, http));
    http.body = await ctx.storage.get(orNotFound(thumbKeys[0]));
    http.type = 'jpg';
    http.set('Cross-Origin-Resource-Policy', 'cross-origin');
  });
  // Outside /o/, which phones hand to the app.
  router.get('/card/:token', async (http) => {
    const shared = await openShared(ctx, http);
    if (!shared) return http.redirect(`/o/${encodeURIComponent(http.params.token ?? '')}`);
    const locale = shared.outing.filmerLocale;
    const { title, spot, byline } = outingWords(shared.outing, locale);
    http.body = renderCard({ locale, title, heading: spot, byline }, presentShare(ctx, shared.link));
  });
  router.get(['/o/:token', '/o/:token/:clipId'], async (http) => {
    const shared = await openShared(ctx, http);
    await sendAppPage(http, shared && (await publicPage(ctx, http, shared)));
  });
}
