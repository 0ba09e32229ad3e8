import type { ArtSource, PreviewOrder, ShownSource } from '@surf/core/art';
import { boxAt } from '@surf/core/riders';
import { cropRect } from '@surf/core/studio';
import { eq } from 'drizzle-orm';
import QuickLRU from 'quick-lru';
import sharp from 'sharp';
import { sharingWork, takingTurns } from '../../platform/turns.ts';
import { MODEL_LIMIT_MS, type RiderHint } from '../../services/image-model/index.ts';
import { closeUpMark } from '../../services/video/watermark.ts';
import type { Context } from '../context.ts';
import { getBoughtClip } from '../purchases/index.ts';
import { clipRiders } from '../riders/index.ts';
import { frameImage } from '../studio/index.ts';

const [SOURCE_SIDE, PREVIEW_SIDE] = [1100, 480];
/** How far in time the nearest of a ride's boxes may be. They come ten a second. */
const REACH_S = 0.15;

type BoughtClip = Awaited<ReturnType<typeof getBoughtClip>>;

/** The rider that was followed through the clip, if they are riding in this part of this frame. */
export async function trackedRider(
  ctx: Context,
  clip: BoughtClip,
  { frameMs, crop }: ArtSource,
): Promise<RiderHint | undefined> {
  const [found] = await ctx.db
    .select({ boxes: clipRiders.boxes })
    .from(clipRiders)
    .where(eq(clipRiders.clipId, clip.id));
  const near = found?.boxes.filter(({ t }) => Math.abs(t - frameMs / 1000) <= REACH_S) ?? [];
  const { width, height } = clip;
  if (near.length === 0 || !width || !height) return undefined;
  const [box, part] = [boxAt(near, frameMs / 1000), cropRect({ width, height }, crop)];
  const x = ((box.x + box.w / 2) * width - part.left) / part.width;
  const y = ((box.y + box.h / 2) * height - part.top) / part.height;
  const size = { w: (box.w * width) / part.width, h: (box.h * height) / part.height };
  return Math.min(x, y) >= 0 && Math.max(x, y) <= 1 ? { x, y, size } : undefined;
}

/** One screen asks for a frame six times, and a 4K one takes half a second to decode. */
const recent = new QuickLRU<string, Buffer>({ maxSize: 4, maxAge: 5 * 60_000 });
const decodeOnce = sharingWork<Buffer>();
const whenFree = takingTurns();

async function recentFrame(ctx: Context, clip: BoughtClip, { frameMs, crop }: ArtSource): Promise<Buffer> {
  const key = JSON.stringify([clip.masterKey, frameMs, crop]);
  const frame = recent.get(key) ?? (await decodeOnce(key, () => frameImage(ctx, clip, frameMs, crop)));
  recent.set(key, frame);
  return frame;
}

const dataUrl = (jpeg: Buffer): string => `data:image/jpeg;base64,${jpeg.toString('base64')}`;

const reduced = (image: Buffer, side: number): ReturnType<typeof sharp> =>
  sharp(image).resize(side, side, { fit: 'inside', withoutEnlargement: true });

export async function showSource(ctx: Context, userId: string, source: ArtSource): Promise<ShownSource> {
  const clip = await getBoughtClip(ctx.db, userId, source.clipId);
  const frame = await recentFrame(ctx, clip, source);
  const { data, info } = await reduced(frame, SOURCE_SIDE).jpeg().toBuffer({ resolveWithObject: true });
  const rider = (await trackedRider(ctx, clip, source)) ?? null;
  return { imageUrl: dataUrl(data), width: info.width, height: info.height, rider };
}

/** It is reduced and marked here, whatever size the model gives. */
export async function showPreview(
  ctx: Context,
  userId: string,
  order: PreviewOrder,
  leaving?: AbortSignal,
): Promise<{ imageUrl: string }> {
  const clip = await getBoughtClip(ctx.db, userId, order.clipId);
  const frame = await recentFrame(ctx, clip, order);
  const rider = order.rider ?? (await trackedRider(ctx, clip, order));
  // The turn is held to the end even if the caller leaves, so that previews cannot pile up ahead of a paid drawing.
  const draw = (): Promise<Buffer> =>
    ctx.imageModel.stylize(frame, order.style, undefined, {
      rider,
      previewSide: PREVIEW_SIDE,
      signal: AbortSignal.timeout(MODEL_LIMIT_MS),
    });
  const small = reduced(await whenFree(userId, draw, leaving), PREVIEW_SIDE);
  const { data, info } = await small.png().toBuffer({ resolveWithObject: true });
  const mark = await closeUpMark(info.width, info.height);
  return {
    imageUrl: dataUrl(
      await sharp(data)
        .composite([{ input: mark }])
        .jpeg()
        .toBuffer(),
    ),
  };
}
