import { and, eq, type SQL } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { clips, type ClipRow } from './tables.ts';

export const ownClips = (ctx: Context, filmerId: string, which: SQL): Promise<ClipRow[]> =>
  ctx.db
    .select()
    .from(clips)
    .where(and(eq(clips.filmerId, filmerId), which));
