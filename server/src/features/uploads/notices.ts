import { JST, localDay } from '@surf/core/common';
import { clipNeedsFilmer } from '../clips/index.ts';
import { on } from '../feature.ts';
import { notify } from '../notifications/index.ts';

export const tellFilmer = on(clipNeedsFilmer, (ctx, tx, clip) =>
  notify(ctx, tx, {
    userId: clip.filmerId,
    kind: 'clip_needs_filmer',
    path: '/film',
    spotId: clip.spotId,
    onceKey: `clip_needs_filmer ${clip.outingId} ${localDay(clip.createdAt, JST)}`,
    title: { en: 'Your upload needs a look', ja: 'アップロードをご確認ください' },
    body: {
      en: 'Not every clip could be published. My uploads says which, and what to do.',
      ja: '公開できなかったクリップがあります。アップロード一覧で理由と対処方法をご確認ください。',
    },
  }),
);
