import { randomBytes } from 'node:crypto';
import type { Locale } from '@surf/core/common';
import type { Share, SharedOuting } from '@surf/core/outings';
import { and, desc, eq, inArray, ne, or, sql, type SQL } from 'drizzle-orm';
import { onlyRow, type Db } from '../../../platform/database/index.ts';
import { orNotFound } from '../../../platform/refusal.ts';
import { filmerColumns, users } from '../../accounts/index.ts';
import { clips } from '../../clips/index.ts';
import type { Context } from '../../context.ts';
import { offerDigest, shownTo } from '../../matches/index.ts';
import { spots } from '../../spots/index.ts';
import { clipsOf, findOuting, linksOf } from '../store.ts';
import { mergedOutings, type OutingRow } from '../tables.ts';
import { qrCode } from './qr.ts';
import { linkedClips, shareLinks, type ShareLink } from './tables.ts';

/** A link that is on. `outingId` is the outing that holds its clips now. */
export interface LiveLink extends ShareLink {
  linkedClipIds: string[];
}

export const inOuting = ({ filmerId, outingId, linkedClipIds }: LiveLink): SQL | undefined =>
  or(
    clipsOf({ filmerId, id: outingId }),
    linkedClipIds.length > 0 ? inArray(clips.id, linkedClipIds) : undefined,
  );

/** Makes the link if there is none. What is left out of `changes` stays as it is. */
export async function saveLink(
  db: Db,
  filmerId: string,
  outingId: string,
  changes: Partial<Pick<ShareLink, 'enabled' | 'listed'>> = {},
): Promise<ShareLink> {
  const outing = orNotFound(await findOuting(db, filmerId, outingId));
  const [{ id }, itsLinks] = [outing, linksOf(db, outing)];
  if ((await db.$count(shareLinks, itsLinks)) === 0) {
    const token = randomBytes(12).toString('base64url');
    await db
      .insert(shareLinks)
      .values({ token, filmerId, outingId: id, enabled: true })
      .onConflictDoNothing();
  }
  const { enabled, listed } = changes;
  if ((enabled ?? listed) !== undefined) await db.update(shareLinks).set({ enabled, listed }).where(itsLinks);
  return onlyRow(
    await db
      .select()
      .from(shareLinks)
      .where(itsLinks)
      .orderBy(
        desc(shareLinks.enabled),
        desc(shareLinks.listed),
        ne(shareLinks.outingId, id),
        shareLinks.token,
      ),
  );
}

/** Lists an outing on its filmer's page, unless they have already decided about its link. */
export async function listUnlessShared(db: Db, outing: OutingRow): Promise<void> {
  if ((await db.$count(shareLinks, linksOf(db, outing))) === 0)
    await saveLink(db, outing.filmerId, outing.id, { listed: true });
}

const itsMerge = and(
  eq(mergedOutings.filmerId, shareLinks.filmerId),
  eq(mergedOutings.outingId, shareLinks.outingId),
);

/** The tokens on a filmer's page, by the outing that holds their clips now. */
export async function listedLinks(db: Db, filmerId: string): Promise<Map<string, string>> {
  const rows = await db
    .select({ link: shareLinks, intoId: mergedOutings.intoId })
    .from(shareLinks)
    .leftJoin(mergedOutings, itsMerge)
    .where(and(eq(shareLinks.filmerId, filmerId), eq(shareLinks.enabled, true), eq(shareLinks.listed, true)))
    .orderBy(shareLinks.token);
  return new Map(rows.map(({ link, intoId }) => [intoId ?? link.outingId, link.token]));
}

export async function findLiveLink(db: Db, token: string): Promise<LiveLink | undefined> {
  const linked = db.select({ id: linkedClips.clipId }).from(linkedClips).where(eq(linkedClips.token, token));
  const [found] = await db
    .select({
      link: shareLinks,
      intoId: mergedOutings.intoId,
      linkedClipIds: sql<string[]>`to_json(array${linked})`,
    })
    .from(shareLinks)
    .leftJoin(mergedOutings, itsMerge)
    .where(and(eq(shareLinks.token, token), eq(shareLinks.enabled, true)));
  return (
    found && {
      ...found.link,
      outingId: found.intoId ?? found.link.outingId,
      linkedClipIds: found.linkedClipIds,
    }
  );
}

export const pageUrl = (ctx: Context, { token }: ShareLink): string => `${ctx.publicUrl}/o/${token}`;

export function presentShare(ctx: Context, link: ShareLink): Share {
  const url = pageUrl(ctx, link);
  return {
    enabled: link.enabled,
    listed: link.listed,
    url,
    cardUrl: `${ctx.publicUrl}/card/${link.token}`,
    qr: qrCode(url),
  };
}

export interface OutingSummary extends Omit<SharedOuting, 'blocked'> {
  filmerLocale: Locale;
}

/** Describes only the clips that the viewer may see, and is undefined when there are none. */
export async function summarise(
  db: Db,
  link: LiveLink,
  viewerId: string | null,
): Promise<OutingSummary | undefined> {
  const [first] = await db
    .select({
      filmer: filmerColumns,
      spot: { id: spots.id, name: spots.name, nameJa: spots.nameJa, timeZone: spots.timeZone },
      startAt: clips.recordedStart,
      clipCount: sql`count(*) over ()`.mapWith(Number),
      version: sql<string>`(sum(${offerDigest(viewerId)}) over ())::text`,
      filmerLocale: users.locale,
    })
    .from(clips)
    .innerJoin(users, eq(users.id, clips.filmerId))
    .innerJoin(spots, eq(spots.id, clips.spotId))
    .where(and(inOuting(link), shownTo(viewerId)))
    .orderBy(ne(clips.outingId, link.outingId), clips.recordedStart, clips.id)
    .limit(1);
  return first && { ...first, startAt: first.startAt.toISOString() };
}
