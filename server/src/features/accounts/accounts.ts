import { eq } from 'drizzle-orm';
import { onlyRow, type Db } from '../../platform/database/index.ts';
import { notFound } from '../../platform/refusal.ts';
import type { Context, DomainEvent } from '../context.ts';
import { users, type User } from './tables.ts';

/**
 * Emitted before the account's rows go, for work that a data rule cannot express, such as removing files.
 * It is emitted again some minutes later, so listeners must be safe to repeat.
 */
export const accountDeleted: DomainEvent<{ userId: string }> = { name: 'account deleted' };

export const getUser = async (db: Db, userId: string): Promise<User> =>
  onlyRow(await db.select().from(users).where(eq(users.id, userId)));

/** Makes one person's concurrent writes take turns, until the transaction ends. */
export const lockUser = async (tx: Db, userId: string): Promise<User> =>
  onlyRow(await tx.select().from(users).where(eq(users.id, userId)).for('no key update'));

/** A transaction for something that a person asked for. It is refused if their account was deleted meanwhile. */
export const inTurn = <Result>(
  ctx: Context,
  userId: string,
  work: (tx: Db, user: User) => Promise<Result>,
): Promise<Result> =>
  ctx.db.transaction(async (tx) => {
    const user = await lockUser(tx, userId);
    if (user.deletedAt) throw notFound();
    return work(tx, user);
  });
