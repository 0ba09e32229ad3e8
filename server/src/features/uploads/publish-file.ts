import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { NewClip } from '@surf/core/clips';
import type { Context } from '../context.ts';
import { createClip } from './create.ts';
import { finishUpload, openUpload } from './upload.ts';

/** Sends a file on this machine down the same path as an upload. Safe to repeat. */
export async function publishFile(
  ctx: Context,
  filmerId: string,
  file: string,
  details: Omit<NewClip, 'sizeBytes'>,
): Promise<void> {
  const clip = await createClip(ctx, filmerId, { ...details, sizeBytes: (await stat(file)).size });
  if (clip.originalReceived || clip.state === 'removed') return;
  const offset = await openUpload(ctx, clip, 'original');
  if (offset < clip.sizeBytes) {
    await ctx.storage.uploads.write(createReadStream(file, { start: offset }), clip.id, offset);
  }
  await finishUpload(ctx, clip, 'original');
}
