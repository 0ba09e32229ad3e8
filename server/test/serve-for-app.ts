// The server that the app's Jest tests fork. See app/test/real-server.js, which sends these calls.
import { createORPCClient } from '@orpc/client';
import { OpenAPILink } from '@orpc/openapi-client/fetch';
import { contract, type ApiClient } from '@surf/core/contract';
import { accountForEmail, startSignIn } from '../src/features/auth/index.ts';
import * as actions from './actions.ts';
import { startServer } from './server.ts';

const server = await startServer();

const signIn = async (email: string): ReturnType<typeof startSignIn> =>
  startSignIn(server.ctx, await accountForEmail(server.ctx, email, 'en'));

const calls: Record<string, (...args: never[]) => unknown> = {
  url: () => server.url,
  signIn,
  async act(email: string, name: 'publishClip' | 'buyClips', input: never) {
    const { accessToken } = await signIn(email);
    const link = new OpenAPILink(contract, {
      url: `${server.url}/api`,
      headers: { authorization: `Bearer ${accessToken}` },
    });
    return actions[name]({ api: createORPCClient<ApiClient>(link) }, input);
  },
  idle: () => server.idle(),
  setClock: (time: string | null) => server.clock.set(time),
  command: (usage: string, input?: Record<string, unknown>) => server.command(usage, input),
  mailbox: () => server.mailbox,
};

async function answer({ id, name, args }: { id: number; name: string; args: never[] }): Promise<void> {
  try {
    process.send?.({ id, result: await calls[name]?.(...args) });
  } catch (error) {
    process.send?.({ id, error: String(error) });
  }
}

process.on('message', (call: Parameters<typeof answer>[0]) => void answer(call));
process.on('disconnect', () => void server.stop().finally(() => process.exit()));
process.send?.({ id: 0 });
