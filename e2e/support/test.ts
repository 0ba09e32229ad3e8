import { test as base } from '@playwright/test';
import { startServer, type TestServer } from '../../server/test/server.ts';

export { expect } from '@playwright/test';
export { openAs, signIn } from './sign-in.ts';

/** Journeys in one worker share a server, so each uses new people, and a spot or a day of its own. */
export const test = base.extend<{ server: TestServer }, { sharedServer: TestServer }>({
  sharedServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, provide) => {
      const server = await startServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  async server({ sharedServer }, provide) {
    await provide(sharedServer);
    sharedServer.clock.set(null);
  },
});
