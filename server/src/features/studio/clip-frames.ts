import { cropRect, nearestFrame, RUN_FRAMES, screenSize, type Crop } from '@surf/core/studio';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { notFound } from '../../platform/refusal.ts';
import { sharingWork, takingTurns } from '../../platform/turns.ts';
import { extractFrames, readTimeline } from '../../services/video/frames.ts';
import { probeVideo } from '../../services/video/index.ts';
import { renditionKey, type ClipRow } from '../clips/index.ts';
import type { Context } from '../context.ts';
import { boughtLink } from '../purchases/index.ts';
import { withHeldFile } from './held-files.ts';
import { clipTimelines } from './tables.ts';

type Description = typeof clipTimelines.$inferSelect;

const whenFree = takingTurns();
const describeOnce = sharingWork<Description>();

/** A clip that `getBoughtClip` gave. */
interface Master {
  id: string;
  masterKey: string;
  buyerId: string;
}

async function describe(ctx: Context, clip: Master): Promise<Description> {
  const [known] = await ctx.db.select().from(clipTimelines).where(eq(clipTimelines.clipId, clip.id));
  if (known) return known;
  const row = await describeOnce(clip.id, () =>
    withHeldFile(ctx.storage, clip.masterKey, (file) =>
      whenFree(clip.buyerId, async () => {
        const facts = await probeVideo(file);
        return { clipId: clip.id, facts, timeline: await readTimeline(file, facts) };
      }),
    ),
  );
  await ctx.db.insert(clipTimelines).values(row).onConflictDoNothing();
  return row;
}

export async function frameTimesMs(ctx: Context, clip: Master): Promise<number[]> {
  const { framesUs } = (await describe(ctx, clip)).timeline;
  // Camcorder streams start at any time of their clock, while players count from the first frame.
  const originUs = framesUs[0] ?? 0;
  return framesUs.map((time) => (time - originUs) / 1000);
}

/** The clip with no watermark, in a form that every browser streams, and until that has been made, the preview. */
export async function playbackLink(
  ctx: Context,
  clip: ClipRow & Master,
  buyerId: string,
): Promise<{ url: string; preparing: boolean }> {
  const key = await renditionKey(ctx, clip, 'playback', buyerId);
  const url = await boughtLink(ctx, buyerId, clip.id)(key ?? clip.previewKey ?? clip.masterKey);
  return { url, preparing: key === null };
}

/** A run of small JPEGs from `first` on, or that one frame at the source's size. */
export async function decodeFrames(
  ctx: Context,
  clip: Master,
  first: number,
  size: 'screen' | 'full',
  signal?: AbortSignal,
): Promise<Buffer> {
  const { facts, timeline } = await describe(ctx, clip);
  if (first >= timeline.framesUs.length) throw notFound();
  const run =
    size === 'full'
      ? ({ first, count: 1, width: facts.width, height: facts.height, quality: 'print' } as const)
      : ({ first, count: RUN_FRAMES, ...screenSize(facts), quality: 'screen' } as const);
  return withHeldFile(ctx.storage, clip.masterKey, (file) =>
    whenFree(clip.buyerId, () => extractFrames(file, facts, timeline, run, signal), signal),
  );
}

/** The frame that starts nearest to `frameMs`, cropped, as a JPEG at the source's resolution. */
export async function frameImage(
  ctx: Context,
  clip: Master,
  frameMs: number,
  crop: Crop,
  signal?: AbortSignal,
): Promise<Buffer> {
  const index = nearestFrame(await frameTimesMs(ctx, clip), frameMs);
  const whole = await decodeFrames(ctx, clip, index, 'full', signal);
  if (/^original(_\d+)?$/.test(crop)) return whole;
  const image = sharp(whole);
  return image
    .extract(cropRect(await image.metadata(), crop))
    .jpeg({ quality: 98, chromaSubsampling: '4:4:4' })
    .toBuffer();
}
