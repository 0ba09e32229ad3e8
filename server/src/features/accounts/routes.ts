import { implement } from '@orpc/server';
import { accountsContract, type Account } from '@surf/core/accounts';
import { eq } from 'drizzle-orm';
import { onlyRow } from '../../platform/database/index.ts';
import { signedIn, type RequestContext } from '../request.ts';
import { getUser, inTurn } from './accounts.ts';
import { claimHandle } from './handles.ts';
import { users, type User } from './tables.ts';

const presentAccount = (user: User): Account => ({ ...user, createdAt: user.createdAt.toISOString() });

const api = implement(accountsContract).$context<RequestContext>().use(signedIn);

export const routes = api.router({
  me: api.me.handler(async ({ context: { ctx, userId } }) => presentAccount(await getUser(ctx.db, userId))),
  update: api.update.handler(({ context: { ctx, userId }, input }) =>
    inTurn(ctx, userId, async (tx) => {
      if (input.handle) await claimHandle(tx, userId, input.handle);
      return presentAccount(
        onlyRow(
          await tx
            .update(users)
            .set({ ...input, id: userId })
            .where(eq(users.id, userId))
            .returning(),
        ),
      );
    }),
  ),
});
