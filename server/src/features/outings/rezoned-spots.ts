import { eq } from 'drizzle-orm';
import { lockUser } from '../accounts/index.ts';
import { clips, lockOwnClips, type ClipRow } from '../clips/index.ts';
import { on } from '../feature.ts';
import { spotRezoned } from '../spots/index.ts';
import { saveEdits } from './edit-clips.ts';
import { inNewZone } from './times.ts';

/** When an operator moves a pin into another zone, clocks with no zone are read again in that one. */
export const rereadClocks = on(spotRezoned, async (ctx, tx, { spotId, from, to }) => {
  const there = eq(clips.spotId, spotId);
  const filmers = tx.selectDistinct({ id: clips.filmerId }).from(clips).where(there).orderBy(clips.filmerId);
  for (const { id } of await filmers) {
    await lockUser(tx, id);
    const edits = (await lockOwnClips(tx, id, there)).flatMap((clip): [ClipRow, Partial<ClipRow>][] => {
      const time = inNewZone(clip, from, to);
      return time ? [[clip, time]] : [];
    });
    await saveEdits(ctx, tx, id, edits);
  }
});
