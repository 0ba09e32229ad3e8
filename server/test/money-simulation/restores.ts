import { backUpTables } from '../rewind.ts';
import type { World } from './world.ts';

/** Backs the world up, and gives its restore. The provider, its webhooks and the buyers' open pages carry on. */
export async function backUp(world: World, dir: string): Promise<() => Promise<void>> {
  const restoreTables = await backUpTables(world.ctx.db, dir);
  const { buyers, filmers, deletedFilmers, clips, sessionPrices } = world;
  const then = structuredClone({ buyers, filmers, deletedFilmers, clips, sessionPrices });
  const jobs = [...world.jobs];
  return async () => {
    await restoreTables();
    Object.assign(world, then, { jobs });
  };
}
