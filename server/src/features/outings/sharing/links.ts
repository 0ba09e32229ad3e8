import { randomBytes } from 'node:crypto';
import type { Locale } from '@surf/core/common';
import type { Share, SharedOuting } from '@surf/core/outings';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { onlyRow, type Db } from '../../../platform/database/index.ts';
import { orNotFound } from '../../../platform/refusal.ts';
import { users } from '../../accounts/index.ts';
import { clips } from '../../clips/index.ts';
import type { Context } from '../../context.ts';
import { shownTo } from '../../matches/index.ts';
import { spots } from '../../spots/index.ts';
import { qrCode } from './qr.ts';
import { shareLinks, type ShareLink } from './tables.ts';

export const inOuting = (outing: Pick<ShareLink, 'filmerId' | 'outingId'>): SQL | undefined =>
  and(eq(clips.filmerId, outing.filmerId), eq(clips.outingId, outing.outingId));

/** Makes the link if there is none. Leaving `enabled` out keeps an existing link as it is. */
export async function saveLink(
  db: Db,
  filmerId: string,
  outingId: string,
  enabled?: boolean,
): Promise<ShareLink> {
  const [clip] = await db
    .select({ id: clips.id })
    .from(clips)
    .where(inOuting({ filmerId, outingId }))
    .limit(1);
  orNotFound(clip);
  return onlyRow(
    await db
      .insert(shareLinks)
      .values({ token: randomBytes(12).toString('base64url'), filmerId, outingId, enabled: enabled ?? true })
      .onConflictDoUpdate({
        target: [shareLinks.filmerId, shareLinks.outingId],
        set: { enabled: enabled ?? sql`${shareLinks.enabled}` },
      })
      .returning(),
  );
}

export async function findLiveLink(db: Db, token: string): Promise<ShareLink | undefined> {
  const [link] = await db
    .select()
    .from(shareLinks)
    .where(and(eq(shareLinks.token, token), eq(shareLinks.enabled, true)));
  return link;
}

export const pageUrl = (ctx: Context, { token }: ShareLink): string => `${ctx.publicUrl}/o/${token}`;

export function presentShare(ctx: Context, link: ShareLink): Share {
  const url = pageUrl(ctx, link);
  return { enabled: link.enabled, url, cardUrl: `${ctx.publicUrl}/card/${link.token}`, qr: qrCode(url) };
}

export interface OutingSummary extends SharedOuting {
  coverKey: string | null;
  filmerLocale: Locale;
}

/** Describes only the clips that the viewer may see, and is undefined when there are none. */
export async function summarise(
  db: Db,
  link: ShareLink,
  viewerId: string | null,
): Promise<OutingSummary | undefined> {
  const [first] = await db
    .select({
      filmer: { id: users.id, name: users.displayName, isDemo: users.isDemo },
      spot: { id: spots.id, name: spots.name, nameJa: spots.nameJa, timeZone: spots.timeZone },
      startAt: clips.recordedStart,
      clipCount: sql`count(*) over ()`.mapWith(Number),
      coverKey: clips.thumbKey,
      filmerLocale: users.locale,
    })
    .from(clips)
    .innerJoin(users, eq(users.id, clips.filmerId))
    .innerJoin(spots, eq(spots.id, clips.spotId))
    .where(and(inOuting(link), shownTo(viewerId)))
    .orderBy(clips.recordedStart, clips.id)
    .limit(1);
  return first && { ...first, startAt: first.startAt.toISOString() };
}
