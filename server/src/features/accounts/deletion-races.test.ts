import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { openCheckout } from '../../../test/actions.ts';
import { openStock } from '../../../test/market.ts';
import { startServer } from '../../../test/server.ts';
import { refuseClip } from '../clips/lifecycle.ts';
import { clips } from '../clips/tables.ts';
import { deleteAccount } from './delete-account.ts';

let server, stock;

beforeAll(async () => {
  server = await startServer();
  stock = await openStock(server.ctx);
});
afterAll(() => server.stop());

// The embedded database has one connection, so this runs only on Postgres.
test.runIf(process.env.TEST_DATABASE_URL)(
  'a filmer can leave while one clip is being bought and another refused',
  async () => {
    const buyer = await server.person();
    for (let round = 0; round < 8; round++) {
      const filmer = await server.person();
      const [onSale, unchecked] = [
        await stock(filmer.id, 1000),
        await stock(filmer.id, 1000, { masterKey: null }),
      ];
      const [checkout] = await Promise.all([
        openCheckout(buyer, onSale).then(
          ({ state }) => state,
          ({ code }) => code,
        ),
        refuseClip(server.ctx, unchecked.id, 'unreadable'),
        deleteAccount(server.ctx, filmer.id),
      ]);
      expect(['pending', 'clip_unavailable']).toContain(checkout);
      const left = await server.ctx.db.select().from(clips).where(eq(clips.filmerId, filmer.id));
      expect(left.map(({ state }) => state)).toEqual(checkout === 'pending' ? ['removed'] : []);
    }
  },
);
