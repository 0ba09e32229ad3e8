import type { FileTime } from '@surf/core/clips';
import { chapterOf, chapterTime } from '@surf/core/footage';
import { and, eq, ilike, isNotNull } from 'drizzle-orm';
import { clips, type ClipRow } from '../clips/index.ts';
import type { Context } from '../context.ts';

/** What a file says of its start, moved on by the chapters of its recording that the filmer has already sent. */
export async function timeAmongChapters({ db }: Context, clip: ClipRow, time: FileTime): Promise<FileTime> {
  const chapter = chapterOf(clip.fileName);
  if (!chapter) return time;
  const sent = await db
    .select({ fileName: clips.fileName, time: clips.fileTime, durationS: clips.durationS })
    .from(clips)
    .where(
      and(
        eq(clips.filmerId, clip.filmerId),
        isNotNull(clips.masterKey),
        ilike(clips.fileName, `%${chapter.recording.slice(1)}%`),
      ),
    );
  const others = sent.flatMap((other) => (other.time ? { ...other, time: other.time } : []));
  return chapterTime({ fileName: clip.fileName, time }, others);
}
