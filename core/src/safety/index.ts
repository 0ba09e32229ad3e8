import { oc } from '@orpc/contract';
import { z } from 'zod';
import { byId, done, id, isoTime, pageOf, pageQuery, userText } from '../common/index.ts';

export const MAX_REPORT_NOTE = 1000;

/** Every reason but `purchase_problem` hides the clip from whoever gives it. */
export const reportReasonSchema = z.enum([
  'remove_me',
  'inappropriate',
  'stolen_footage',
  'other',
  'purchase_problem',
]);
export type ReportReason = z.infer<typeof reportReasonSchema>;

const newReportSchema = z.object({
  id,
  clipId: id,
  reason: reportReasonSchema,
  note: userText(MAX_REPORT_NOTE).default(''),
});
export type NewReport = z.output<typeof newReportSchema>;

const blockedFilmerSchema = z.object({ id, name: z.string(), isDemo: z.boolean(), blockedAt: isoTime });

export const safetyContract = {
  report: oc
    .route({ method: 'POST', path: '/reports', summary: 'Report a clip, or a problem with its purchase' })
    .input(newReportSchema)
    .output(done),
  block: oc
    .route({ method: 'PUT', path: '/blocks/{id}', summary: 'Block a filmer' })
    .input(byId)
    .output(done),
  unblock: oc.route({ method: 'DELETE', path: '/blocks/{id}' }).input(byId).output(done),
  blocked: oc.route({ method: 'GET', path: '/blocks' }).input(pageQuery).output(pageOf(blockedFilmerSchema)),
};
