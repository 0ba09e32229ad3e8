import { implement } from '@orpc/server';
import { authContract } from '@surf/core/auth';
import { signedIn, type RequestContext } from '../request.ts';
import { refuseDeleted } from './access-tokens.ts';
import { redeemCode, sendCode } from './codes.ts';
import { accountForEmail, accountForIdentity } from './enrol.ts';
import { linkedMethods, linkEmail, linkIdentity, unlink } from './links.ts';
import { endSignIn, rotateTokens, startSignIn } from './tokens.ts';

const api = implement(authContract).$context<RequestContext>();

export const routes = api.router({
  methods: api.methods.handler(({ context: { ctx } }) => {
    const { SMTP_URL, APPLE_BUNDLE_ID, GOOGLE_WEB_CLIENT_ID, GOOGLE_IOS_CLIENT_ID } = ctx.settings;
    return {
      codeInTerminal: !SMTP_URL,
      apple: Boolean(APPLE_BUNDLE_ID),
      google: GOOGLE_WEB_CLIENT_ID
        ? { webClientId: GOOGLE_WEB_CLIENT_ID, iosClientId: GOOGLE_IOS_CLIENT_ID ?? null }
        : null,
    };
  }),
  requestCode: api.requestCode.handler(async ({ context: { ctx, locale, ip }, input }) => {
    await sendCode(ctx, input.email, locale, ip);
    return { ok: true };
  }),
  verifyCode: api.verifyCode.handler(async ({ context: { ctx, locale }, input }) => {
    await redeemCode(ctx, input.email, input.code);
    return startSignIn(ctx, await accountForEmail(ctx, input.email, locale));
  }),
  verifyIdentity: api.verifyIdentity.handler(async ({ context: { ctx, locale }, input }) =>
    startSignIn(ctx, await accountForIdentity(ctx, input, locale)),
  ),
  refresh: api.refresh.handler(async ({ context: { ctx }, input }) => {
    if (input.accessToken) await refuseDeleted(ctx, input.accessToken);
    return rotateTokens(ctx, input.refreshToken, input.attemptId);
  }),
  signOut: api.signOut.handler(async ({ context: { ctx }, input }) => {
    await endSignIn(ctx, input.refreshToken);
    return { ok: true };
  }),
  linked: api.linked.use(signedIn).handler(({ context: { ctx, userId } }) => linkedMethods(ctx.db, userId)),
  linkEmail: api.linkEmail.use(signedIn).handler(async ({ context: { ctx, userId }, input }) => {
    await redeemCode(ctx, input.email, input.code);
    await linkEmail(ctx, userId, input.email);
    return linkedMethods(ctx.db, userId);
  }),
  linkIdentity: api.linkIdentity.use(signedIn).handler(async ({ context: { ctx, userId }, input }) => {
    await linkIdentity(ctx, userId, input);
    return linkedMethods(ctx.db, userId);
  }),
  unlink: api.unlink.use(signedIn).handler(async ({ context: { ctx, userId }, input }) => {
    await unlink(ctx, userId, input.method);
    return linkedMethods(ctx.db, userId);
  }),
});
