import { cropRect, nearestFrame, RUN_FRAMES, screenSize, type Crop } from '@surf/core/studio';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { notFound } from '../../platform/refusal.ts';
import { sharingWork, takingTurns } from '../../platform/turns.ts';
import type { FileLink } from '../../services/storage/index.ts';
import { extractFrames, readTimeline } from '../../services/video/frames.ts';
import { probeVideo } from '../../services/video/index.ts';
import type { Context } from '../context.ts';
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

/** A heavier master stalls on a phone's signal, and its buffering starves the frames that are stepped through. */
const MOST_STREAMED_BIT_RATE = 30e6;

/** The master where every browser can stream it and play it as the frames look, and otherwise the preview. */
export async function playbackLink(
  ctx: Context,
  clip: Master & { previewKey: string | null },
  link: FileLink,
): Promise<string> {
  const { codec, hdr, bitRate } = (await describe(ctx, clip)).facts;
  const playsAnywhere = codec === 'h264' && !hdr && bitRate <= MOST_STREAMED_BIT_RATE;
  return link((playsAnywhere ? null : clip.previewKey) ?? clip.masterKey);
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
  if (crop.startsWith('original')) return whole;
  const image = sharp(whole);
  return image
    .extract(cropRect(await image.metadata(), crop))
    .jpeg({ quality: 98, chromaSubsampling: '4:4:4' })
    .toBuffer();
}
