import path from 'node:path';
import { toWallClock } from '@surf/core/common';
import { orNotFound } from '../../platform/refusal.ts';
import type { FileLink } from '../../services/storage/index.ts';
import type { Context } from '../context.ts';
import { getSpot } from '../spots/index.ts';
import { repackagedKey } from './files.ts';
import type { ClipRow } from './tables.ts';

/** The file is named for its spot and time, since the filmer's own file name is not the buyer's business. */
export async function masterDownload(
  ctx: Context,
  clip: ClipRow & { masterKey: string },
  link: FileLink,
): Promise<{ url: string; fileName: string; sizeBytes: number }> {
  const spot = await getSpot(ctx.db, clip.spotId);
  const quickTime =
    clip.masterKey !== repackagedKey(clip.id) && path.extname(clip.fileName).toLowerCase() === '.mov';
  const extension = quickTime ? 'mov' : 'mp4';
  const fileName = `${`${spot.slug}-${toWallClock(clip.recordedStart, spot.timeZone)}`.replace(/[^a-z0-9]+/g, '-')}.${extension}`;
  return {
    url: await link(clip.masterKey, { downloadAs: fileName }),
    fileName,
    sizeBytes: orNotFound(await ctx.storage.size(clip.masterKey)),
  };
}
