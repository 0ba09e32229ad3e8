import { handleSchema, pagePath } from '@surf/core/accounts';
import { plusMs, HOUR_MS, type Locale } from '@surf/core/common';
import type { FilmerPage, OwnPage } from '@surf/core/filmers';
import type { PrintedLink } from '@surf/core/outings';
import { and, eq, gt, inArray } from 'drizzle-orm';
import type { Db } from '../../platform/database/index.ts';
import { filmerColumns, getUser, holderOf, users } from '../accounts/index.ts';
import type { Context } from '../context.ts';
import { qrCode } from '../outings/sharing/index.ts';
import { hasBlocked } from '../safety/index.ts';
import { spots } from '../spots/index.ts';
import { listedOutings } from './listed-outings.ts';
import { listPlans } from './plans.ts';
import { hasPage, placeColumns } from './shown.ts';
import { clipWaits, filmerFollows, filmerPages, filmingPlans } from './tables.ts';

type Stored = Omit<typeof filmerPages.$inferSelect, 'filmerId'>;
type Profile = Pick<OwnPage, 'about' | 'instagram' | 'pictureUrl' | 'homeSpots' | 'plans'>;

const BLANK: Stored = {
  about: '',
  instagram: '',
  pictureKey: null,
  homeSpotIds: [],
  listsNew: false,
  hidden: false,
};
/** After this long the page offers to wait again, since it may be another day at the beach. */
const WAIT_SHOWN_MS = 10 * HOUR_MS;

export const storedPage = async (db: Db, filmerId: string): Promise<Stored> =>
  (await db.select().from(filmerPages).where(eq(filmerPages.filmerId, filmerId)))[0] ?? BLANK;

export async function savePage(tx: Db, filmerId: string, changes: Partial<Stored>): Promise<void> {
  const values = { ...changes, filmerId };
  await tx
    .insert(filmerPages)
    .values(values)
    .onConflictDoUpdate({ target: filmerPages.filmerId, set: values });
}

async function profileOf(ctx: Context, filmerId: string, page: Stored): Promise<Profile> {
  const homes = await ctx.db.select(placeColumns).from(spots).where(inArray(spots.id, page.homeSpotIds));
  return {
    about: page.about,
    instagram: page.instagram,
    pictureUrl: page.pictureKey && (await ctx.storage.signedUrl(page.pictureKey)),
    homeSpots: page.homeSpotIds.flatMap((id) => homes.filter((spot) => spot.id === id)),
    plans: await listPlans(ctx, null, eq(filmingPlans.filmerId, filmerId)),
  };
}

export function pageLink({ publicUrl }: Context, handle: string): PrintedLink {
  const url = publicUrl + pagePath(handle);
  return { url, cardUrl: `${publicUrl}/cards/${handle}`, qr: qrCode(url) };
}

export async function ownPage(ctx: Context, userId: string): Promise<OwnPage> {
  const [{ handle }, page] = [await getUser(ctx.db, userId), await storedPage(ctx.db, userId)];
  return {
    ...page,
    ...(await profileOf(ctx, userId, page)),
    link: handle ? pageLink(ctx, handle) : null,
    followers: await ctx.db.$count(filmerFollows, eq(filmerFollows.filmerId, userId)),
  };
}

export type PageFilmer = FilmerPage['filmer'] & { locale: Locale };

/** The filmer whose open page this handle leads to. A handle that they gave up still does. */
export async function findFilmer(db: Db, typed: string | undefined): Promise<PageFilmer | undefined> {
  const handle = handleSchema.safeParse(typed).data;
  const filmerId = handle && (await holderOf(db, handle));
  if (!filmerId) return undefined;
  const [found] = await db
    .select({ ...filmerColumns, locale: users.locale })
    .from(users)
    .where(and(eq(users.id, filmerId), hasPage));
  return found?.handle ? { ...found, handle: found.handle } : undefined;
}

export async function visitPage(
  ctx: Context,
  filmer: PageFilmer,
  viewerId: string | null,
): Promise<FilmerPage> {
  const { db } = ctx;
  const visit = { filmer, own: filmer.id === viewerId, blocked: false, following: false, waiting: false };
  if (viewerId) {
    if (await hasBlocked(db, viewerId, filmer.id))
      return { ...visit, ...BLANK, blocked: true, pictureUrl: null, homeSpots: [], plans: [], outings: [] };
    const follow = and(eq(filmerFollows.userId, viewerId), eq(filmerFollows.filmerId, filmer.id));
    visit.following = (await db.$count(filmerFollows, follow)) > 0;
    visit.waiting = (await db.$count(clipWaits, recentWait(ctx, viewerId, filmer.id))) > 0;
  }
  return {
    ...visit,
    ...(await profileOf(ctx, filmer.id, await storedPage(db, filmer.id))),
    outings: await listedOutings(ctx, filmer.id, viewerId),
  };
}

export const recentWait = ({ clock }: Context, userId: string, filmerId: string): ReturnType<typeof and> =>
  and(
    eq(clipWaits.userId, userId),
    eq(clipWaits.filmerId, filmerId),
    gt(clipWaits.askedAt, plusMs(clock.now(), -WAIT_SHOWN_MS)),
  );
