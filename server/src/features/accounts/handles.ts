import { createHash } from 'node:crypto';
import { isReservedHandle, MAX_HANDLES } from '@surf/core/accounts';
import { eq } from 'drizzle-orm';
import { onlyRow, type Db } from '../../platform/database/index.ts';
import { Refusal } from '../../platform/refusal.ts';
import { handles } from './tables.ts';

const digestOf = (handle: string): string => createHash('sha256').update(handle).digest('hex');

/** Makes the handle this account's for good. Call it with the account locked. */
export async function claimHandle(tx: Db, userId: string, handle: string): Promise<void> {
  if (isReservedHandle(handle)) {
    throw new Refusal(422, 'handle_reserved', {
      en: 'That name is reserved. Choose another.',
      ja: 'このIDは使えません。別のIDにしてください。',
    });
  }
  const digest = digestOf(handle);
  await tx.insert(handles).values({ digest, handle, userId }).onConflictDoNothing();
  if (onlyRow(await tx.select().from(handles).where(eq(handles.digest, digest))).userId !== userId) {
    throw new Refusal(409, 'handle_taken', {
      en: 'That name is taken. Choose another.',
      ja: 'このIDはすでに使われています。別のIDにしてください。',
    });
  }
  if ((await tx.$count(handles, eq(handles.userId, userId))) > MAX_HANDLES) {
    throw new Refusal(409, 'too_many_handles', {
      en: `You have had ${MAX_HANDLES} addresses. Choose one that you had before.`,
      ja: `IDは${MAX_HANDLES}個までです。以前に使ったIDから選んでください。`,
    });
  }
}

/** Whose handle this is, or was. */
export async function holderOf(db: Db, handle: string): Promise<string | undefined> {
  const [held] = await db
    .select()
    .from(handles)
    .where(eq(handles.digest, digestOf(handle)));
  return held?.userId ?? undefined;
}
