import { probeVideo, type Video } from '../../services/video/index.ts';
import { receivedKey, type ClipRow, type Part } from '../clips/index.ts';
import type { Context } from '../context.ts';

/** The best file that the server holds of a listed clip. */
export const bestPart = ({ masterKey }: Pick<ClipRow, 'masterKey'>): Part =>
  masterKey ? 'original' : 'copy';

/** Runs `work` on that file, which has no watermark. The copy goes once the original is verified, so retry on failure. */
export const withFootage = <T>(ctx: Context, clip: ClipRow, work: (video: Video) => Promise<T>): Promise<T> =>
  ctx.storage.withFile(clip.masterKey ?? receivedKey(clip, 'copy'), async (file) =>
    work({ file, facts: await probeVideo(file) }),
  );
