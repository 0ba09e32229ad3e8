import { oc } from '@orpc/contract';
import { z } from 'zod';
import { done, id, userText } from '../common/index.ts';

// NFKC turns the full-width letters and digits of a Japanese keyboard into plain ones.
export const emailSchema = z.string().max(254).normalize('NFKC').trim().toLowerCase().check(z.email());
export const codeSchema = z
  .string()
  .max(20)
  .normalize('NFKC')
  .trim()
  .regex(/^\d{6}$/);

const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;

const identityProofSchema = z.object({
  provider: z.enum(['apple', 'google']),
  identityToken: z.string().max(8000),
  /** The value whose SHA-256 (hex) the app gave the provider as its nonce. Apple's tokens must carry one. */
  nonce: z.string().max(200).optional(),
  /** Apple's one-time code, which lets the server revoke the sign-in when the account is deleted. */
  authorizationCode: z.string().max(1000).optional(),
  displayName: userText(40).optional(),
});
export type IdentityProof = z.infer<typeof identityProofSchema>;

const signInMethodSchema = z.enum(['email', 'apple', 'google']);
export type SignInMethod = z.infer<typeof signInMethodSchema>;

const linkedMethodsSchema = z.object({
  email: z.string().nullable(),
  apple: z.boolean(),
  google: z.boolean(),
});
export type LinkedMethods = z.infer<typeof linkedMethodsSchema>;

const codeProofSchema = z.object({ email: emailSchema, code: codeSchema });
const refreshInput = z.object({ refreshToken: z.string().max(200) });

export const authContract = {
  methods: oc.route({ method: 'GET', path: '/auth/methods' }).output(
    z.object({
      codeInTerminal: z.boolean(),
      apple: z.boolean(),
      google: z.object({ webClientId: z.string(), iosClientId: z.string().nullable() }).nullable(),
    }),
  ),
  requestCode: oc
    .route({ method: 'POST', path: '/auth/code' })
    .input(z.object({ email: emailSchema }))
    .output(done),
  verifyCode: oc.route({ method: 'POST', path: '/auth/verify' }).input(codeProofSchema).output(tokensSchema),
  verifyIdentity: oc
    .route({ method: 'POST', path: '/auth/identity' })
    .input(identityProofSchema)
    .output(tokensSchema),
  refresh: oc
    .route({ method: 'POST', path: '/auth/refresh' })
    .input(
      refreshInput.extend({
        attemptId: id.optional(),
        /** The expired one. With it, a refusal's code is `account_deleted` if that is why. */
        accessToken: z.string().max(2048).optional(),
      }),
    )
    .output(tokensSchema),
  signOut: oc.route({ method: 'POST', path: '/auth/sign-out' }).input(refreshInput).output(done),
  linked: oc.route({ method: 'GET', path: '/me/sign-in-methods' }).output(linkedMethodsSchema),
  linkEmail: oc
    .route({ method: 'POST', path: '/me/sign-in-methods/email' })
    .input(codeProofSchema)
    .output(linkedMethodsSchema),
  linkIdentity: oc
    .route({ method: 'POST', path: '/me/sign-in-methods/identity' })
    .input(identityProofSchema)
    .output(linkedMethodsSchema),
  unlink: oc
    .route({ method: 'POST', path: '/me/sign-in-methods/remove' })
    .input(z.object({ method: signInMethodSchema }))
    .output(linkedMethodsSchema),
};
