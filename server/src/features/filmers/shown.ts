import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform/database/index.ts';
import { users } from '../accounts/index.ts';
import { spots } from '../spots/index.ts';
import { filmerPages } from './tables.ts';

export const placeColumns = {
  id: spots.id,
  name: spots.name,
  nameJa: spots.nameJa,
  timeZone: spots.timeZone,
};

/** A condition on `users`: their page is open to visitors. */
export const hasPage: SQL = sql`(${users.handle} is not null and not exists (
  select from ${filmerPages} page where page.filmer_id = ${users.id} and page.hidden))`;

export const pageIsOpen = async (db: Db, filmerId: string): Promise<boolean> =>
  (await db.$count(users, and(eq(users.id, filmerId), hasPage))) > 0;
