import { id, instant, type Page, type PageQuery } from '@surf/core/common';
import type { KitColours, Offer, Verdict } from '@surf/core/matches';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { readCursor, toPage } from '../../platform/paging.ts';
import { orNotFound } from '../../platform/refusal.ts';
import { users } from '../accounts/index.ts';
import { cardColumns, clips, presentCard, type CardRow } from '../clips/index.ts';
import type { Context } from '../context.ts';
import { purchases } from '../purchases/index.ts';
import { visibleTo } from '../safety/index.ts';
import { isPublished } from './rule.ts';
import { appearances, verdicts } from './tables.ts';

/** An account's id, as a value or as SQL. Null is a visitor with no account. */
type Viewer = string | SQL | null;

/** For a row of `clips`: true if the viewer bought it, false if only others did, null if nobody has. */
const boughtBy = (viewer: Viewer): SQL<boolean | null> => sql`(
  select bool_or(${purchases.buyerId} = ${viewer}) from ${purchases}
  where ${purchases.clipId} = ${clips.id} and ${purchases.state} = 'paid'
)`;

interface ViewerFacts {
  bought: boolean | null;
  mark: { verdict: Verdict; inBasket: boolean } | null;
  colours: KitColours | null;
}

/** For a row of `clips`: the viewer's mark on it. */
export const markBy = (viewer: Viewer): SQL<ViewerFacts['mark']> => sql`(
  select json_build_object('verdict', ${verdicts.verdict}, 'inBasket', ${verdicts.inBasket}) from ${verdicts}
  where ${verdicts.userId} = ${viewer} and ${verdicts.clipId} = ${clips.id}
)`;

/** Select these, with `users` joined on the clip's filmer, to present an offer. */
export const offerColumns = (
  viewer: Viewer,
): typeof cardColumns & { [Fact in keyof ViewerFacts]: SQL<ViewerFacts[Fact]> } => ({
  ...cardColumns,
  bought: boughtBy(viewer),
  mark: markBy(viewer),
  colours: sql`(select ${appearances.colours} from ${appearances} where ${appearances.clipId} = ${clips.id})`,
});

/** For a row of `clips`: a number that changes with what is on offer. */
export const clipDigest = sql`hashtext(concat(
  ${clips.id}, ${clips.spotId}, ${clips.recordedStart}, ${clips.priceJpy}, ${clips.stackId}, ${clips.masterKey}, ${clips.thumbKey},
  (select concat(length(rides::text), colours) from ${appearances} where clip_id = ${clips.id})
))`;

/** As `clipDigest`, and with how the clip stands with the viewer. */
export const offerDigest = (viewer: Viewer): SQL =>
  sql`hashtext(concat(${clipDigest}, ${markBy(viewer)}, ${boughtBy(viewer)}))`;

export const presentOffer = async (
  ctx: Context,
  viewerId: string | null,
  row: CardRow & ViewerFacts,
): Promise<Offer> =>
  Object.assign(await presentCard(ctx, row), {
    owned: row.bought === true,
    own: row.clip.filmerId === viewerId,
    verdict: row.mark?.verdict ?? null,
    inBasket: row.mark?.inBasket ?? false,
    colours: row.colours ?? { wetsuit: [], board: [] },
  });

/** A condition on `clips`: on sale, and not hidden by the viewer. */
export const shownTo = (viewer: Viewer): SQL =>
  viewer ? sql`(${isPublished} and ${visibleTo(viewer)})` : isPublished;

/** The clips that `which` chooses and the viewer may see, in time order. */
export async function listOffers(
  ctx: Context,
  viewerId: string | null,
  which: SQL | undefined,
  { cursor, limit }: PageQuery,
): Promise<Page<Offer>> {
  const after = readCursor(cursor, z.tuple([instant, id]));
  const rows = await ctx.db
    .select(offerColumns(viewerId))
    .from(clips)
    .innerJoin(users, eq(users.id, clips.filmerId))
    .where(
      and(
        which,
        shownTo(viewerId),
        after ? sql`(${clips.recordedStart}, ${clips.id}) > (${after[0]}, ${after[1]})` : undefined,
      ),
    )
    .orderBy(clips.recordedStart, clips.id)
    .limit(limit + 1);
  return toPage(
    rows,
    limit,
    ({ clip }) => [clip.recordedStart, clip.id],
    (row) => presentOffer(ctx, viewerId, row),
  );
}

export const getOffer = async (
  ctx: Context,
  viewerId: string | null,
  which: SQL | undefined,
): Promise<Offer> => orNotFound((await listOffers(ctx, viewerId, which, { limit: 1 })).items[0]);
