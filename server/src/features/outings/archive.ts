import path from 'node:path';
import type { Readable } from 'node:stream';
import type { Router } from '@koa/router';
import { localDay } from '@surf/core/common';
import { and, eq } from 'drizzle-orm';
import pLimit from 'p-limit';
import { ZipFile } from 'yazl';
import { orNotFound } from '../../platform/refusal.ts';
import { clips, ownOriginal, type OwnOriginal } from '../clips/index.ts';
import type { Context } from '../context.ts';
import { getSpot } from '../spots/index.ts';
import { findOuting } from './store.ts';

interface Archive {
  fileName: string;
  files: (OwnOriginal & { filmedAt: Date })[];
}

/** Two cameras may each have a `GX010001.MP4`, and most file systems ignore case. */
function namer(): (wanted: string) => string {
  const [taken, repeats] = [new Set<string>(), new Map<string, number>()];
  return (wanted) => {
    const { name, ext } = path.parse(wanted);
    let [given, repeat] = [wanted, repeats.get(wanted) ?? 1];
    while (taken.has(given.toLowerCase())) given = `${name} (${++repeat})${ext}`;
    taken.add(given.toLowerCase());
    repeats.set(wanted, repeat);
    return given;
  };
}

async function listArchive(ctx: Context, filmerId: string, outingId: string): Promise<Archive> {
  const outing = orNotFound(await findOuting(ctx.db, filmerId, outingId));
  const rows = await ctx.db
    .select()
    .from(clips)
    .where(and(eq(clips.filmerId, filmerId), eq(clips.outingId, outing.id)))
    .orderBy(clips.recordedStart, clips.id);
  const held = await pLimit(16).map(rows, async (clip) => {
    const original = await ownOriginal(ctx, clip);
    return original ? [{ ...original, filmedAt: clip.recordedStart }] : [];
  });
  const nameOnce = namer();
  const files = held.flat().map((file) => ({ ...file, fileName: nameOnce(file.fileName) }));
  const spot = await getSpot(ctx.db, outing.spotId);
  return { fileName: `${spot.slug}-${localDay(orNotFound(files[0]).filmedAt, spot.timeZone)}.zip`, files };
}

export async function archiveDownload(
  ctx: Context,
  filmerId: string,
  outingId: string,
): Promise<{ url: string; fileName: string; clipCount: number; sizeBytes: number }> {
  const { fileName, files } = await listArchive(ctx, filmerId, outingId);
  return {
    url: ctx.links.sign(`/originals/${outingId}.zip?filmer=${filmerId}`),
    fileName,
    clipCount: files.length,
    sizeBytes: files.reduce((sum, file) => sum + file.sizeBytes, 0),
  };
}

/** Streams one file at a time, uncompressed. The length is stated, so a download that is cut short shows as failed. */
export function mountArchives(router: Router, ctx: Context): void {
  router.get('/originals/:id.zip', async (http) => {
    ctx.links.check(http.url);
    const { fileName, files } = await listArchive(ctx, String(http.query.filmer), String(http.params.id));
    const zip = new ZipFile();
    let reading: Readable | undefined;
    const fail = (err: unknown): void => {
      ctx.log.warn({ err }, 'archive cut short');
      http.res.destroy();
    };
    zip.on('error', fail);
    http.res.once('close', () => reading?.destroy());
    for (const { key, fileName, sizeBytes: size, filmedAt: mtime } of files) {
      zip.addReadStreamLazy(fileName, { size, mtime, compress: false }, (opened) => {
        ctx.storage.get(key).then((stream) => {
          reading = stream.on('error', fail);
          if (http.res.closed) stream.destroy();
          else opened(null, stream);
        }, fail);
      });
    }
    // yazl's types leave out the callback's argument.
    const length = await new Promise<number>((resolve) => zip.end(undefined, resolve as () => void));
    http.attachment(fileName);
    http.set('Cache-Control', 'no-store');
    http.body = zip.outputStream;
    http.length = length;
  });
}
