import type { Ride } from '@surf/core/matches';
import { SURE_RIDE, type OtherRide, type RiderBox, type Riders } from '@surf/core/riders';
import { eq } from 'drizzle-orm';
import { grabCrop } from '../../../services/video/moving-crop.ts';
import { VideoRejected, type Video } from '../../../services/video/index.ts';
import { clipRemoved, clips, lockClip } from '../../clips/index.ts';
import { on, type Feature, type Job } from '../../feature.ts';
import { clipRiders, ridersFound, withFootage } from '../../riders/index.ts';
import { appearances } from '../tables.ts';
import { recountWavesAround } from '../wave-notice.ts';
import { describeRider, glimpseFrame, GLIMPSES_A_RIDE, MIN_RIDER_PX, type Description } from './describe.ts';
import type { Glimpse } from './separate.ts';

/** Later rides of a long clip are matched by their times alone. */
const MAX_DESCRIBED = 12;
/** A rider under this share of the frame's height is described again from the original. */
const SMALL_RIDER = 0.08;

/** Everyone's sure rides, each with its own boxes. */
function sureRides({ rides, boxes, others }: Riders): OtherRide[] {
  const own = rides.map((ride) => ({
    ...ride,
    boxes: boxes.filter(({ t }) => t >= ride.startS && t <= ride.endS),
  }));
  return [...own, ...others].filter(({ confidence }) => confidence >= SURE_RIDE);
}

const hundredths = (value: number): number => Math.round(value * 100) / 100;

const undescribed = ({ startS, endS, boxes: [first] }: OtherRide): Ride => ({
  startS: hundredths(startS),
  endS: hundredths(endS),
  x: first ? hundredths(first.x + first.w / 2) : null,
  appearance: null,
});

const timesOf = (rides: Ride[]): string => rides.map(({ startS, endS, x }) => [startS, endS, x]).join();

/** Spread over the ride, past the getting up and short of the fall. */
const momentsOf = (boxes: RiderBox[]): RiderBox[] => [
  ...new Set(
    Array.from(
      { length: GLIMPSES_A_RIDE },
      (_, nth) => boxes[Math.floor((boxes.length * (nth + 1)) / (GLIMPSES_A_RIDE + 1))] ?? [],
    ).flat(),
  ),
];

async function describeRide(video: Video, ride: OtherRide, signal: AbortSignal): Promise<Description | null> {
  const { width, height } = video.facts;
  const glimpses: Glimpse[] = [];
  for (const { t, x, y, w, h } of momentsOf(ride.boxes)) {
    if (h * height < MIN_RIDER_PX) continue;
    const box = { x: x * width, y: y * height, w: w * width, h: h * height };
    const { crop, ...glimpse } = glimpseFrame(box, video.facts);
    const part = { x: crop.x / width, y: crop.y / height, w: crop.w / width, h: crop.h / height };
    try {
      glimpses.push({ ...glimpse, data: await grabCrop(video, t, part, glimpse, signal) });
    } catch (error) {
      if (!(error instanceof VideoRejected)) throw error;
    }
  }
  return describeRider(glimpses);
}

const describeRiders: Job<{ clipId: string }> = {
  name: 'matches.describe-riders',
  cpu: 'background',
  async run(ctx, { clipId }, signal) {
    const [found] = await ctx.db
      .select({ clip: clips, riders: clipRiders })
      .from(clips)
      .innerJoin(clipRiders, eq(clipRiders.clipId, clips.id))
      .where(eq(clips.id, clipId));
    if (!found || found.clip.state === 'removed') return;
    const rides = sureRides(found.riders);
    const descriptions: (Description | null)[] = [];
    await withFootage(ctx, found.clip, async (video) => {
      for (const ride of rides.slice(0, MAX_DESCRIBED))
        descriptions.push(await describeRide(video, ride, signal));
    });
    const coloursOf = (part: 'wetsuit' | 'board') => [
      ...new Set(descriptions.flatMap((each) => each?.colours[part] ?? [])),
    ];
    await ctx.db.transaction(async (tx) => {
      if ((await lockClip(tx, clipId))?.previewKey !== found.clip.previewKey) return;
      await tx
        .update(appearances)
        .set({
          rides: rides.map((ride, index) => ({
            ...undescribed(ride),
            appearance: descriptions[index]?.appearance ?? null,
          })),
          colours: { wetsuit: coloursOf('wetsuit'), board: coloursOf('board') },
        })
        .where(eq(appearances.clipId, clipId));
    });
    await recountWavesAround(ctx, clipId);
  },
};

/** The rides' times count at once, and how their riders look follows. */
const noteRides = on(ridersFound, async (ctx, tx, { clipId, riders, from }) => {
  const ofClip = eq(appearances.clipId, clipId);
  const sure = sureRides(riders);
  const rides = sure.map(undescribed);
  const [known] = await tx.select().from(appearances).where(ofClip);
  if (timesOf(known?.rides ?? []) === timesOf(rides)) {
    const isSmall = ({ boxes }: OtherRide): boolean => momentsOf(boxes).some(({ h }) => h < SMALL_RIDER);
    if (from === 'copy' || !sure.some(isSmall)) return;
  } else {
    await tx.delete(appearances).where(ofClip);
    if (rides.length === 0) return;
    await tx.insert(appearances).values({ clipId, rides });
  }
  await ctx.queue.send(tx, describeRiders, { clipId }, { priority: known ? 0 : 1 });
});

export const appearancePart: Feature = {
  jobs: [describeRiders],
  listeners: [
    noteRides,
    on(clipRemoved, async (_ctx, tx, { clipId }) => {
      await tx.delete(appearances).where(eq(appearances.clipId, clipId));
    }),
  ],
};
