import { oc } from '@orpc/contract';
import { z } from 'zod';
import { clipCardSchema } from '../clips/index.ts';
import { byId, id, isoTime, pageOf, pageQuery } from '../common/index.ts';

export const offerSchema = clipCardSchema.extend({ owned: z.boolean() });
export type Offer = z.infer<typeof offerSchema>;

export const matchSchema = offerSchema.extend({ sessionId: id, sessionStartAt: isoTime });
export type Match = z.infer<typeof matchSchema>;

export const matchesContract = {
  list: oc
    .route({
      method: 'GET',
      path: '/matches',
      summary: 'Might be you: newest session first, clips in time order',
    })
    .input(pageQuery)
    .output(pageOf(matchSchema)),
  offer: oc.route({ method: 'GET', path: '/clips/{id}/offer' }).input(byId).output(offerSchema),
};
