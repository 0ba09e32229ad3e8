import path from 'node:path';
import { Crash, MachineFault, RepeatedCrash } from '../../platform/faults.ts';
import { withScratchDir } from '../../platform/scratch.ts';
import { runVideoTool, untrustedInput, VideoRejected } from './ffmpeg.ts';

/**
 * Short of memory, a decoder may blame its input. Each thread reserves some 8 MB without using it, so `thorough`
 * shows cheaply that a tool may have the gigabyte that a large picture can need.
 */
const THREADS = { quick: 1, thorough: 128 };

/** Throws unless the tools can write a good video and read it back. */
export const checkVideoTools = (depth: keyof typeof THREADS): Promise<void> =>
  withScratchDir(async (dir) => {
    const [file, options] = [path.join(dir, 'control.mp4'), { timeLimitMs: 30_000 }];
    const write = '-f lavfi -i color=size=64x36 -frames:v 2 -c:v libx264 -threads 1 -preset ultrafast';
    const count = `-threads ${THREADS[depth]} -count_frames -show_entries stream=nb_read_frames -of csv=p=0`;
    try {
      await runVideoTool('ffmpeg', [...write.split(' '), file], options);
      const frames = await runVideoTool('ffprobe', [...count.split(' '), ...untrustedInput(file)], options);
      if (parseInt(String(frames), 10) !== 2) throw new VideoRejected('Frames were lost');
    } catch (error) {
      if (!(error instanceof VideoRejected)) throw error;
      throw new MachineFault('no_tools', `ffmpeg fails on a good video: ${error.message}`);
    }
  });

/**
 * Lets `work` call a file unreadable only when the tools read a good video and then fail on this one again.
 * Every other problem is a measurement of the file, and needs no such proof.
 */
export async function withProof<T>(work: () => Promise<T>): Promise<T> {
  try {
    return await work();
  } catch (error) {
    const blamesFile =
      error instanceof VideoRejected ? error.problem === 'unreadable' : error instanceof Crash;
    if (!blamesFile) throw error;
    await checkVideoTools('thorough');
    return work().catch((again: unknown) => {
      throw again instanceof Crash ? new RepeatedCrash(again.message) : again;
    });
  }
}
