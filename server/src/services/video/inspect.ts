import { stat } from 'node:fs/promises';
import { sizeProblem, videoProblem, type ClipProblem, type FileTime } from '@surf/core/clips';
import type { Position } from '@surf/core/common';
import { NO_TIME, placeOf, readHeaders, timeOf, type CameraTags } from '@surf/core/footage';
import { readStreamClock, readTelemetry } from './camera-tags.ts';
import { bytesOf } from './container.ts';
import { VideoRejected } from './ffmpeg.ts';
import { probeVideo, type VideoFacts } from './probe.ts';

type Inspection = { time: FileTime; location: Position | null } & (
  | { problem: null; facts: VideoFacts }
  /** A file that breaks only a limit still has its facts. */
  | { problem: ClipProblem; facts: VideoFacts | null }
);

/** The tags that the app reads too, by the same code. */
async function readContainerTags(file: string): Promise<CameraTags> {
  const headers = await readHeaders(await bytesOf(file));
  if (headers.kind === 'cut-off') throw new VideoRejected('A box ends after the file', 'cut_off');
  if (headers.kind === 'other') return {};
  headers.input.dispose();
  return headers.tags;
}

/** Everything that a file says about itself, without decoding it. `fileName` is the camera's name for it. */
export async function inspectVideo(file: string, fileName: string): Promise<Inspection> {
  try {
    const wrongSize = sizeProblem((await stat(file)).size);
    if (wrongSize) throw new VideoRejected('Wrong size', wrongSize);
    const containerTags = await readContainerTags(file);
    const facts = await probeVideo(file);
    const tags = {
      ...containerTags,
      ...(facts.container !== 'mp4' && (await readStreamClock(file))),
      ...(facts.hasTelemetry && (await readTelemetry(file))),
    };
    return {
      facts,
      time: timeOf(tags, fileName, facts),
      location: placeOf(tags),
      problem: facts.changesSpeed ? 'speed_edit' : videoProblem(facts),
    };
  } catch (error) {
    if (error instanceof VideoRejected)
      return { facts: null, time: NO_TIME, location: null, problem: error.problem };
    throw error;
  }
}
