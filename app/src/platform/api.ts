import { createORPCClient, ORPCError } from '@orpc/client';
import { OpenAPILink } from '@orpc/openapi-client/fetch';
import { createTanstackQueryUtils } from '@orpc/tanstack-query';
import type { Page } from '@surf/core/common';
import { contract, type ApiClient } from '@surf/core/contract';
import { compareClock } from './clock';
import { currentLocale } from './i18n';
import { newId } from './new-id';
import { serverUrl } from './server-url';
import { currentTokens, dropSignIn, isSignedIn } from './sign-in-state';
import { wipeAccountData } from './store';
import { withTokensLocked, writeTokens } from './token-vault';

const isUnauthorized = (error: unknown): boolean => error instanceof ORPCError && error.status === 401;

let renewal: Promise<void> | null = null;

/** Only the server's refusal ends a sign-in. Being offline does not. */
function renewTokens(staleAccessToken: string): Promise<void> {
  renewal ??= withTokensLocked(async () => {
    const tokens = currentTokens();
    if (tokens?.accessToken !== staleAccessToken) return;
    // Saved before it is sent: if the reply is lost, the next try is known as a repeat rather than a theft.
    const { refreshToken, attemptId = newId() } = tokens;
    writeTokens({ ...tokens, attemptId });
    try {
      const renewed = await api.auth.refresh({ refreshToken, attemptId, accessToken: staleAccessToken });
      if (currentTokens()?.refreshToken === refreshToken) writeTokens(renewed);
    } catch (error) {
      if (isUnauthorized(error)) dropSignIn();
      if (error instanceof ORPCError && error.code === 'account_deleted') await wipeAccountData();
      throw error;
    }
  }).finally(() => (renewal = null));
  return renewal;
}

const link = new OpenAPILink(contract, {
  url: `${serverUrl}/api`,
  async fetch(request, init) {
    const sentAtMs = Date.now();
    const response = await fetch(request, init);
    compareClock(sentAtMs, response.headers.get('Date'));
    return response;
  },
  headers() {
    const tokens = currentTokens();
    return {
      'accept-language': currentLocale(),
      authorization: tokens ? `Bearer ${tokens.accessToken}` : undefined,
    };
  },
  interceptors: [
    async ({ next, path }) => {
      const sent = currentTokens();
      try {
        return await next();
      } catch (error) {
        // A phone restored from a backup has the app's data but not the keychain's tokens.
        if (isUnauthorized(error) && isSignedIn() && !currentTokens()) dropSignIn();
        if (!sent || !isUnauthorized(error) || path.join('.') === 'auth.refresh') throw error;
        await renewTokens(sent.accessToken);
        return next();
      }
    },
  ],
});

/** Calls the server: `api.spots.get({ id })`. */
export const api: ApiClient = createORPCClient(link);

/** The same routes as react-query options and keys: `useQuery(queries.spots.get.queryOptions({ input }))`. */
export const queries = createTanstackQueryUtils(api);

/** Spread into `infiniteOptions` for any `{items, nextCursor}` list. */
export const byCursor = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: Page<unknown>): string | undefined => page.nextCursor ?? undefined,
};

export const itemsOf = <Item>(data: { pages: Page<Item>[] } | undefined): Item[] =>
  data?.pages.flatMap((page) => page.items) ?? [];
