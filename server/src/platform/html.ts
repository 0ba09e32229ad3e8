import type { Locale } from '@surf/core/common';
import escapeHtml from 'escape-html';

export interface Html {
  markup: string;
}
type Part = Html | Html[] | string | number | null;

function render(part: Part | undefined): string {
  if (part === null || part === undefined) return '';
  if (Array.isArray(part)) return part.map(render).join('');
  return typeof part === 'object' ? part.markup : escapeHtml(String(part));
}

/** A template whose values are escaped, unless they are `html` themselves. */
export const html = (strings: TemplateStringsArray, ...parts: Part[]): Html => ({
  markup: strings.map((text, index) => text + render(parts[index])).join(''),
});

/** A page that the server renders itself, in the app's colours. */
export function renderPage(locale: Locale, title: string, body: Html): string {
  return html`<!doctype html>
    <html lang="${locale}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title}</title>
        <style>
          :root {
            color-scheme: light dark;
          }
          body {
            margin: 0;
            font:
              17px/1.5 system-ui,
              sans-serif;
            background: light-dark(#f6f1e7, #07171f);
            color: light-dark(#0b2530, #f2ede3);
          }
          main {
            max-width: 26rem;
            margin: 8vh auto;
            padding: 0 20px;
          }
          h1 {
            font-size: 26px;
            line-height: 1.2;
          }
          img {
            max-width: 100%;
          }
          a {
            color: inherit;
          }
          .badge {
            display: inline-block;
            padding: 4px 10px;
            border: 1.5px solid;
            border-radius: 6px;
            font-size: 13px;
            font-weight: 700;
          }
          .figure {
            margin: 0 0 24px;
            font-size: 44px;
            font-weight: 800;
          }
          button {
            width: 100%;
            min-height: 52px;
            margin: 6px 0;
            border: 0;
            border-radius: 12px;
            font: inherit;
            font-weight: 700;
            cursor: pointer;
            background: light-dark(#b93d0a, #ff8a5c);
            color: light-dark(#fff, #1f0c03);
          }
          button.quiet {
            background: light-dark(#ebe3d3, #16323f);
            color: inherit;
          }
        </style>
      </head>
      <body>
        <main>${body}</main>
      </body>
    </html>`.markup;
}
