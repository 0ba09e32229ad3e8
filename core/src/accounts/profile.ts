import { oc } from '@orpc/contract';
import { z } from 'zod';
import { done, id, isoTime, pageOf, pageQuery } from '../common/index.ts';

const printOrderSchema = z.object({
  id,
  reference: z.string(),
  product: z.string(),
  state: z.string(),
  createdAt: isoTime,
});

const dataExportSchema = z.object({
  exportedAt: isoTime,
  /** Rows by table. */
  data: z.record(z.string(), z.array(z.record(z.string(), z.unknown()))),
});
export type DataExport = z.infer<typeof dataExportSchema>;

export const profileContract = {
  printOrders: oc
    .route({ method: 'GET', path: '/print-orders' })
    .input(pageQuery)
    .output(pageOf(printOrderSchema)),
  exportData: oc.route({ method: 'GET', path: '/me/export' }).output(dataExportSchema),
  deleteAccount: oc
    .route({ method: 'DELETE', path: '/me', summary: 'Delete the account, at once and for good' })
    .output(done),
};
