import { lt } from 'drizzle-orm';
import { rateLimits } from '../../platform/rate-limit/index.ts';
import { accountDeleted } from '../accounts/index.ts';
import { on, type Feature, type Job } from '../feature.ts';
import { dropIdentities, revokeApple } from './apple.ts';
import { routes } from './routes.ts';
import { identities, signInCodes, signIns } from './tables.ts';

export { identify } from './access-tokens.ts';
export { accountForEmail } from './enrol.ts';
export { findSignIn, startSignIn } from './tokens.ts';

const forgetExpired: Job = {
  name: 'auth.forget-expired',
  cron: '7 * * * *',
  async run({ db, clock }) {
    await db.delete(signInCodes).where(lt(signInCodes.expiresAt, clock.now()));
    await db.delete(signIns).where(lt(signIns.expiresAt, clock.now()));
  },
};

export const authFeature: Feature = {
  routes: { auth: routes },
  jobs: [forgetExpired, revokeApple],
  listeners: [on(accountDeleted, (ctx, tx, { userId }) => dropIdentities(ctx, tx, userId))],
  data: [
    {
      table: identities,
      owner: identities.userId,
      onDelete: 'delete',
      exported: { provider: identities.provider },
    },
    { table: signIns, owner: signIns.userId, onDelete: 'delete' },
    { table: signInCodes, onDelete: { keep: 'Keyed hashes that expire in ten minutes' } },
    { table: rateLimits, onDelete: { keep: 'Keyed hashes that expire within a day' } },
  ],
};
