import type { Locale } from '@surf/core/common';
import type { PrintedLink } from '@surf/core/outings';
import { html, renderPage } from '../../../platform/html.ts';

const printHint = {
  en: 'Print this page from your browser’s menu, or show it on screen.',
  ja: 'ブラウザのメニューから印刷するか、この画面をそのまま見せてください。',
};

interface CardWords {
  locale: Locale;
  title: string;
  heading: string;
  byline: string;
}

/** Black on white and in both languages, for a tripod or a windscreen and for whoever walks past it. */
export function renderCard({ locale, title, heading, byline }: CardWords, { url, qr }: PrintedLink): string {
  return renderPage(
    locale,
    title,
    html`<style>
        .card {
          padding: 28px 24px;
          border: 2px solid #0b2530;
          border-radius: 20px;
          background: #fff;
          color: #0b2530;
          text-align: center;
          overflow-wrap: anywhere;
          break-inside: avoid;
        }
        .card h1,
        .card p {
          margin: 0;
        }
        .card h1 {
          font-size: 32px;
          font-weight: 800;
          letter-spacing: -0.02em;
        }
        .card svg {
          display: block;
          margin: 8px 0;
        }
        .card .call {
          color: #b93d0a;
          font-size: 19px;
          font-weight: 700;
        }
        .card small,
        .hint {
          font-size: 13px;
          text-align: center;
        }
        @media print {
          body {
            background: none;
          }
          .hint {
            display: none;
          }
        }
      </style>
      <div class="card">
        <h1>${heading}</h1>
        <p>${byline}</p>
        <svg
          viewBox="0 0 ${qr.size} ${qr.size}"
          role="img"
          aria-label="QR: ${url}"
          shape-rendering="crispEdges"
        >
          <path d="${qr.path}" />
        </svg>
        <p class="call" lang="ja">あなたの一本が見つかるかも</p>
        <p class="call" lang="en">Scan to find your ride</p>
        <p><small>${url}</small></p>
      </div>
      <p class="hint">${printHint[locale]}</p>`,
  );
}
