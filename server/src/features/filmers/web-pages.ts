import type { Router } from '@koa/router';
import { pagePath } from '@surf/core/accounts';
import type { Locale } from '@surf/core/common';
import type { FilmerPage } from '@surf/core/filmers';
import { spotName } from '@surf/core/spots';
import { keepUnlisted, sendAppPage, type PublicPage } from '../../platform/app-page.ts';
import { orNotFound } from '../../platform/refusal.ts';
import type { Context } from '../context.ts';
import { renderCard } from '../outings/sharing/index.ts';
import { findFilmer, pageLink, storedPage, visitPage, type PageFilmer } from './page.ts';

const FIRST_PICTURES = 6;

const nameOf = ({ name, handle }: FilmerPage['filmer']): string => name || `@${handle}`;

const words: Record<Locale, Record<'title' | 'description', (text: string) => string>> = {
  en: {
    title: (name) => `Surf clips by ${name}`,
    description: (spots) =>
      `${spots && `Films at ${spots}. `}Find your ride. Watching is free and needs no account.`,
  },
  ja: {
    title: (name) => `${name}のサーフィン動画`,
    description: (spots) =>
      `${spots && `${spots}で撮影中。`}自分のライディングを探しましょう。登録なしで無料で見られます。`,
  },
};

/** The tags are in the filmer's language, since messengers' crawlers name none. */
async function publicPage(ctx: Context, filmer: PageFilmer): Promise<PublicPage> {
  const { about, homeSpots, pictureUrl, outings } = await visitPage(ctx, filmer, null);
  const t = words[filmer.locale];
  const url = ctx.publicUrl + pagePath(filmer.handle);
  const homes = homeSpots.map((spot) => spotName(spot, filmer.locale)).join(', ');
  const latestCover = outings[0] ? `/o/${outings[0].token}/cover.jpg` : '/icon-512.png';
  return {
    tags: {
      url,
      title: t.title(nameOf(filmer)),
      description: about.replace(/\s+/g, ' ') || t.description(homes),
      imageUrl: pictureUrl ? `${url}/picture.jpg` : ctx.publicUrl + latestCover,
    },
    opening: {
      heading: nameOf(filmer),
      lines: [about],
      portraitUrl: pictureUrl,
      pictureUrls: outings
        .flatMap(({ clips }) => clips.map(({ thumbUrl }) => thumbUrl))
        .slice(0, FIRST_PICTURES),
    },
  };
}

export function mountFilmerPages(router: Router, ctx: Context): void {
  // Some messengers escape the @.
  router.get(['/@:handle', '/%40:handle'], async (http) => {
    const filmer = await findFilmer(ctx.db, http.params.handle);
    await sendAppPage(http, filmer && (await publicPage(ctx, filmer)));
  });
  router.get('/@:handle/picture.jpg', async (http) => {
    keepUnlisted(http);
    const { id } = orNotFound(await findFilmer(ctx.db, http.params.handle));
    http.body = await ctx.storage.get(orNotFound((await storedPage(ctx.db, id)).pictureKey));
    http.type = 'jpg';
  });
  // Outside /@, which phones hand to the app.
  router.get('/cards/:handle', async (http) => {
    keepUnlisted(http);
    const filmer = orNotFound(await findFilmer(ctx.db, http.params.handle));
    const { locale, handle } = filmer;
    const heading = nameOf(filmer);
    http.body = renderCard(
      { locale, title: words[locale].title(heading), heading, byline: `@${handle}` },
      pageLink(ctx, handle),
    );
  });
}
