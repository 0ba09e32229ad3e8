import { z } from 'zod';

const detail = z.string().trim().min(1).max(300).optional();

/** The seller, as the legal pages and receipts name it. */
export const legalSettings = {
  OPERATOR_NAME: detail,
  OPERATOR_REPRESENTATIVE: detail,
  OPERATOR_ADDRESS: detail,
  OPERATOR_PHONE: detail,
  OPERATOR_EMAIL: z.email().optional(),
};
