import { oc } from '@orpc/contract';
import { z } from 'zod';
import { localeSchema } from '../common/index.ts';

export const legalPageSchema = z.enum(['notice', 'terms', 'privacy']);

const sectionSchema = z.object({ heading: z.string(), text: z.string() });

export const legalContract = {
  page: oc
    .route({ method: 'GET', path: '/legal/{page}', summary: 'Needs no account' })
    .input(z.object({ page: legalPageSchema, locale: localeSchema.optional() }))
    .output(z.object({ sections: z.array(sectionSchema) })),
};
