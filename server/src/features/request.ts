import { os } from '@orpc/server';
import type { Locale } from '@surf/core/common';
import { Refusal } from '../platform/refusal.ts';
import type { Context } from './context.ts';

export interface RequestContext {
  ctx: Context;
  locale: Locale;
  ip: string;
  /** The signed-in account's id, or null. */
  identify: () => Promise<string | null>;
}

export const unauthorized = (): Refusal =>
  new Refusal(401, 'unauthorized', { en: 'Please sign in.', ja: 'ログインしてください。' });

/** Refuses strangers, and gives handlers `userId`. */
export const signedIn = os.$context<RequestContext>().middleware(async ({ context, next }) => {
  const userId = await context.identify();
  if (!userId) throw unauthorized();
  return next({ context: { userId } });
});

/** Who is looking at a public page. A personal visit with a stale token is refused, so that it is renewed rather than shown what its owner hid. */
export async function visitorOf(
  { identify }: RequestContext,
  { personal }: { personal: boolean },
): Promise<string | null> {
  const viewerId = await identify();
  if (personal && !viewerId) throw unauthorized();
  return viewerId;
}
