import { originalDueAt, type ClipCard, type CloseUp, type OwnClip } from '@surf/core/clips';
import { logCurveName } from '@surf/core/footage';
import { stillName } from '../../services/video/close-ups.ts';
import { users, type User } from '../accounts/index.ts';
import type { Context } from '../context.ts';
import { holdsOriginal } from './files.ts';
import { sessionPriceColumn } from './session-price.ts';
import { clips, type ClipRow } from './tables.ts';

/** Select these, with `users` joined on the clip's filmer, to present a card. */
export const cardColumns = {
  clip: {
    id: clips.id,
    filmerId: clips.filmerId,
    spotId: clips.spotId,
    recordedStart: clips.recordedStart,
    durationS: clips.durationS,
    width: clips.width,
    height: clips.height,
    fps: clips.fps,
    format: clips.format,
    priceJpy: clips.priceJpy,
    sessionPrice: sessionPriceColumn,
    stackId: clips.stackId,
    masterKey: clips.masterKey,
    previewKey: clips.previewKey,
    thumbKey: clips.thumbKey,
    stripKey: clips.stripKey,
    closeUp: clips.closeUp,
  },
  filmer: { displayName: users.displayName, handle: users.handle, isDemo: users.isDemo },
};
export interface CardRow {
  clip: Pick<ClipRow & Pick<ClipCard, 'sessionPrice'>, keyof typeof cardColumns.clip>;
  filmer: Pick<User, 'displayName' | 'handle' | 'isDemo'>;
}

async function presentCloseUp(
  { storage }: Context,
  { closeUp, previewKey }: CardRow['clip'],
): Promise<CloseUp | null> {
  if (!closeUp || !previewKey) return null;
  const { folder, aspect, shots, bestS, stillsS } = closeUp;
  return {
    ...{ aspect, shots, bestS },
    videoUrl: await storage.signedUrl(`${folder}video.mp4`),
    stripUrl: await storage.signedUrl(`${folder}strip.jpg`),
    stills: await Promise.all(
      stillsS.map(async (t, index) => ({ t, url: await storage.signedUrl(folder + stillName(index)) })),
    ),
    frameUrl: await storage.signedUrl(previewKey.replace(/[^/]+$/, 'thumb.jpg')),
  };
}

export async function presentCard(ctx: Context, { clip, filmer }: CardRow): Promise<ClipCard> {
  const link = async (key: string | null): Promise<string> => (key ? ctx.storage.signedUrl(key) : '');
  return {
    id: clip.id,
    spotId: clip.spotId,
    filmer: { id: clip.filmerId, name: filmer.displayName, handle: filmer.handle, isDemo: filmer.isDemo },
    recordedStart: clip.recordedStart.toISOString(),
    durationS: clip.durationS,
    width: clip.width,
    height: clip.height,
    fps: clip.fps,
    log: clip.format?.log ? logCurveName(clip.format.log) : null,
    priceJpy: clip.priceJpy,
    sessionPrice: clip.sessionPrice,
    stackId: clip.stackId,
    buyable: clip.masterKey !== null,
    previewUrl: await link(clip.previewKey),
    thumbUrl: await link(clip.thumbKey),
    stripUrl: await link(clip.stripKey),
    closeUp: await presentCloseUp(ctx, clip),
  };
}

function originalOf(clip: ClipRow): OwnClip['original'] {
  if (clip.masterKey) return 'verified';
  return clip.originalReceived && clip.state !== 'removed' ? 'checking' : 'awaited';
}

export const presentOwnClip = async ({ storage }: Context, clip: ClipRow): Promise<OwnClip> => ({
  ...clip,
  recordedStart: clip.recordedStart.toISOString(),
  original: originalOf(clip),
  originalDueAt:
    clip.state === 'removed' || holdsOriginal(clip) ? null : originalDueAt(clip.createdAt).toISOString(),
  delayed: clip.fault !== null,
  downloadable: holdsOriginal(clip),
  keptUntil: clip.keptUntil?.toISOString() ?? null,
  previewUrl: clip.previewKey && (await storage.signedUrl(clip.previewKey)),
  thumbUrl: clip.thumbKey && (await storage.signedUrl(clip.thumbKey)),
  closeUpUrl: clip.closeUp && (await storage.signedUrl(`${clip.closeUp.folder}video.mp4`)),
});

export const presentAll = async (ctx: Context, rows: ClipRow[]): Promise<{ items: OwnClip[] }> => ({
  items: await Promise.all(rows.map((clip) => presentOwnClip(ctx, clip))),
});
