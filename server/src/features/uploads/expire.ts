import { ORIGINAL_DUE_HOURS } from '@surf/core/clips';
import { HOUR_MS, plusMs } from '@surf/core/common';
import { and, lte } from 'drizzle-orm';
import { checkWritable } from '../../services/storage/index.ts';
import { awaitsOriginal, clips, dropKeptFiles, ignoreMissingUpload, refuseClip } from '../clips/index.ts';
import type { Job } from '../feature.ts';
import { remindFilmers } from './notices.ts';
import { finishUpload } from './upload.ts';

/** Deletes refused files after their week, and chases the originals that have not come, until they are overdue. */
export const expireUploads: Job = {
  name: 'clips.expire',
  cron: '17 * * * *',
  async run(ctx) {
    await dropKeptFiles(ctx);
    // No filmer is late while the store could not take their file.
    await checkWritable(ctx.storage);
    const overdue = lte(clips.createdAt, plusMs(ctx.clock.now(), -ORIGINAL_DUE_HOURS * HOUR_MS));
    for (const clip of await ctx.db.select().from(clips).where(and(awaitsOriginal, overdue))) {
      // The last byte may have arrived just before a crash.
      const upload = await ctx.storage.uploads.getUpload(clip.id).catch(ignoreMissingUpload);
      if (upload?.offset === clip.sizeBytes) await finishUpload(ctx, clip, 'original');
      else await refuseClip(ctx, clip.id, 'original_missing');
    }
    await remindFilmers(ctx);
  },
};
