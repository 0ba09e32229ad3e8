/**
 * Reads every real camera file as the server and as the app do, and holds the results against the manifest.
 * Then it uploads each to a real server: playable files of 2 s or more must be published, and the rest refused.
 * Usage: node scripts/checks/camera-files.ts SHARED_DIR [CONTACT_SHEET.jpg]
 */
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { FileTime } from '@surf/core/clips';
import { distanceM, type Position } from '@surf/core/common';
import { readFootage } from '@surf/core/footage';
import sharp from 'sharp';
import { z } from 'zod';
import { withScratchDir } from '../../server/src/platform/scratch.ts';
import {
  bytesOf,
  inspectVideo,
  makePreview,
  probeVideo,
  type VideoFacts,
} from '../../server/src/services/video/index.ts';
import { publishClip } from '../../server/test/actions.ts';
import { startServer } from '../../server/test/server.ts';

const answerSchema = z.object({
  file: z.string(),
  playable: z.boolean(),
  atLeast2s: z.boolean().default(false),
  width: z.number().nullable(),
  height: z.number().nullable(),
  durationS: z.number().nullable(),
  hdr: z.string().nullable(),
  gps: z.object({ lat: z.number(), lon: z.number() }).nullable(),
  startUtc: z.string().nullable(),
  localWallClock: z.string().nullable(),
  certainty: z.enum(['certain', 'ambiguous']),
  toleranceS: z.number().nullable(),
});
type Answer = z.infer<typeof answerSchema>;

const [sharedDir, sheetFile] = process.argv.slice(2);
if (!sharedDir) throw new Error('Give the shared folder as the first argument');
const folder = path.join(sharedDir, 'camera-files');
const manifest: unknown = JSON.parse(await readFile(path.join(folder, 'manifest.json'), 'utf8'));
const answers = z.array(answerSchema).parse(manifest);

type Reading = {
  video: { width: number; height: number; durationS: number; hdr: unknown } | null;
  location: Position | null;
  time: FileTime;
};

/** The app may know less than the server, but what it does claim must be right. */
function mistakes(answer: Answer, { video, location, time }: Reading, complete: boolean): string[] {
  const gapS = Math.abs(Date.parse(time.recordedStart ?? '') - Date.parse(answer.startUtc ?? '')) / 1000;
  const timeRight = gapS <= (answer.toleranceS ?? 0);
  const certain = complete && answer.certainty === 'certain';
  const placeRight = location && answer.gps ? distanceM(location, answer.gps) < 30 : location === answer.gps;
  const checks = {
    size: video
      ? video.width === answer.width && video.height === answer.height
      : !(complete && answer.playable),
    length: !video || Math.abs(video.durationS - (answer.durationS ?? 0)) < 0.1,
    hdr: !video || Boolean(video.hdr) === Boolean(answer.hdr),
    place: placeRight || (!complete && !location),
    'trusted time': !time.timeTrusted || (answer.certainty === 'certain' && timeRight),
    start: !certain || (answer.startUtc ? time.timeTrusted : time.recordedStart === null),
    'wall clock': !certain || time.wallClock === answer.localWallClock,
  };
  return Object.entries(checks).flatMap(([name, passed]) => (passed ? [] : name));
}

/** Short files are previewed too, since some of the hardest pictures are among them. */
const previewOf = (file: string, facts: VideoFacts): Promise<{ thumb: Buffer; right: boolean }> =>
  withScratchDir(async (dir) => {
    await makePreview(file, facts, dir);
    const { width, height, hdr, bitRate } = await probeVideo(path.join(dir, 'preview.mp4'));
    const sameShape = Math.abs((width / height) * (facts.height / facts.width) - 1) < 0.01;
    const small =
      Math.min(width, height) <= 540 && width <= facts.width && (bitRate <= 2e6 || facts.durationS < 2);
    return { thumb: await readFile(path.join(dir, 'thumb.jpg')), right: sameShape && small && !hdr };
  });

const server = await startServer();
const [filmer, spot] = [await server.person(), await server.spot()];
const thumbs: Buffer[] = [];
for (const answer of answers) {
  const file = path.join(folder, answer.file);
  const { facts, location, time } = await inspectVideo(file, answer.file);
  const footage = await readFootage(await bytesOf(file), answer.file);
  const preview = facts && (await previewOf(file, facts));
  const clip = await publishClip(filmer, { file, spotId: spot.id, recordedStart: '2026-07-01T00:00:00Z' });
  const sellable = answer.playable && answer.atLeast2s;
  const wrong = [
    ...mistakes(answer, { video: facts, location, time }, true),
    ...mistakes(answer, { ...footage, time: footage }, false).map((name) => `${name} in the app`),
    ...(footage.problem && footage.problem !== clip.problem ? ['refusal in the app'] : []),
    ...(preview?.right === false ? ['preview'] : []),
    ...(sellable === (clip.state === 'published') ? [] : ['outcome']),
  ];
  const when = time.timeTrusted
    ? time.recordedStart
    : `ask (${time.recordedStart ?? time.wallClock ?? 'no guess'})`;
  console.log(
    `${wrong.length > 0 ? `WRONG ${wrong.join(', ')}` : 'ok'}  ${answer.file}  ${clip.problem ?? clip.state}  ${when}`,
  );
  if (wrong.length > 0) process.exitCode = 1;
  if (preview) thumbs.push(await sharp(preview.thumb).resize(320, 270, { fit: 'contain' }).toBuffer());
}
await server.stop();
if (sheetFile) await sharp(thumbs, { join: { across: 6, shim: 4 } }).toFile(sheetFile);
