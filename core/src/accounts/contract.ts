import { oc } from '@orpc/contract';
import { z } from 'zod';
import { id, isoTime, localeSchema, userText } from '../common/index.ts';
import { windUnitSchema } from '../forecasts/wind.ts';
import { handleSchema } from './handle.ts';

export const displayNameSchema = userText(40).min(1);

const accountSchema = z.object({
  id,
  email: z.string().nullable(),
  /** Empty until the person chooses one. It is never taken from the address, since strangers see it. */
  displayName: z.string(),
  /** The filmer's page is at `/@handle`. Null means no page. */
  handle: z.string().nullable(),
  isFilmer: z.boolean(),
  artTries: z.int(),
  locale: localeSchema,
  /** Whether to hear of clips and filmers by e-mail when no push arrives. */
  mailAboutClips: z.boolean(),
  /** Null follows the language. */
  windUnit: windUnitSchema.nullable(),
  createdAt: isoTime,
});
export type Account = z.infer<typeof accountSchema>;

export const accountsContract = {
  me: oc.route({ method: 'GET', path: '/me' }).output(accountSchema),
  update: oc
    .route({ method: 'PATCH', path: '/me' })
    .input(
      z
        .object({
          displayName: displayNameSchema,
          handle: handleSchema.nullable(),
          isFilmer: z.boolean(),
          locale: localeSchema,
          mailAboutClips: z.boolean(),
          windUnit: windUnitSchema.nullable(),
        })
        .partial(),
    )
    .output(accountSchema),
};
