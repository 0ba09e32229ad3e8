import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Context as Http } from 'koa';
import { html, type Html } from './html.ts';
import { webAppDir } from './paths.ts';

const NO_INDEX = 'noindex, nofollow';

export interface PublicPage {
  /** For messengers' previews. */
  tags: { title: string; description: string; url: string; imageUrl: string };
  /** What the visitor sees until the app's script has arrived and replaces it. */
  opening: { heading: string; lines: string[]; portraitUrl?: string | null; pictureUrls: string[] };
}

/** Nothing is stored on the way, so that turning a link off or withdrawing a clip acts at once. */
export const keepUnlisted = (http: Pick<Http, 'set'>): void =>
  http.set({ 'X-Robots-Tag': NO_INDEX, 'Cache-Control': 'no-store' });

const previewTags = ({ title, description, url, imageUrl }: PublicPage['tags']): Html =>
  html`<title>${title}</title>
    <meta name="description" content="${description}" />
    <meta property="og:type" content="website" />
    <meta property="og:site_name" content="Surf Clips" />
    <meta property="og:title" content="${title}" />
    <meta property="og:description" content="${description}" />
    <meta property="og:url" content="${url}" />
    <meta property="og:image" content="${imageUrl}" />
    <meta name="twitter:card" content="summary_large_image" />`;

const openingOf = ({ heading, lines, portraitUrl, pictureUrls }: PublicPage['opening']): Html =>
  html`<div id="opening" aria-busy="true">
    <style>
      #opening {
        width: 100%;
        max-width: 1120px;
        margin: 0 auto;
        padding-top: calc(env(safe-area-inset-top) + 48px);
        overflow-y: auto;
        overflow-wrap: anywhere;
        font:
          16px/23px system-ui,
          sans-serif;
        color: light-dark(#0b2530, #f2ede3);
      }
      #opening > :not(div) {
        margin: 0 16px;
      }
      #opening h1 {
        font-size: 30px;
        font-weight: 800;
        line-height: 38px;
      }
      #opening p {
        white-space: pre-line;
      }
      #opening > img {
        border-radius: 50%;
      }
      #opening div {
        display: grid;
        grid-template-columns: repeat(auto-fill, minmax(min(180px, 45%), 1fr));
        gap: 2px;
        margin-top: 16px;
      }
      #opening div img {
        width: 100%;
        aspect-ratio: 1;
        object-fit: cover;
        background: light-dark(#ebe3d3, #16323f);
      }
    </style>
    ${portraitUrl ? html`<img src="${portraitUrl}" alt="" width="88" height="88" />` : null}
    <h1>${heading}</h1>
    ${lines.map((line) => html`<p>${line}</p>`)}
    <div>${pictureUrls.map((url) => html`<img src="${url}" alt="" fetchpriority="high" />`)}</div>
  </div>`;

const ROOT = '<div id="root">';

/** Messengers still get their tags from a server that has no web build. */
const appPage = async (file = path.join(webAppDir, 'index.html')): Promise<string> =>
  existsSync(file) ? readFile(file, 'utf8') : `<!doctype html><title></title>${ROOT}</div>`;

/** Answers with the web app, opened at a page that needs no account. Without a page it is a 404, which the app explains. */
export async function sendAppPage(
  http: Pick<Http, 'set' | 'status' | 'type' | 'body'>,
  page: PublicPage | undefined,
): Promise<void> {
  const head = html`<meta
      name="robots"
      content="${NO_INDEX}"
    />${page ? previewTags(page.tags) : html`<title>Surf Clips</title>`}`;
  keepUnlisted(http);
  http.status = page ? 200 : 404;
  http.type = 'html';
  // Functions, because a replacement string would expand any `$&` in a filmer's words.
  http.body = (await appPage())
    .replace(/<title>.*?<\/title>/s, () => head.markup)
    .replace(ROOT, () => ROOT + (page ? openingOf(page.opening).markup : ''));
}
