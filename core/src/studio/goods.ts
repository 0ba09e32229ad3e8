import { oc } from '@orpc/contract';
import { z } from 'zod';
import { byId } from '../common/index.ts';

export const GOODS_LINK_DAYS = 7;

export const goodsContract = {
  link: oc
    .route({
      method: 'GET',
      path: '/frames/{id}/goods',
      summary: 'The store’s page for one saved frame, or null where no store is set up',
    })
    .input(byId)
    .output(z.object({ storeUrl: z.string().nullable() })),
};
