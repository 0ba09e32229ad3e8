import { bigint, boolean, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { instantColumn } from '../../platform/database/columns.ts';

export const operatorLog = pgTable('operator_log', {
  id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
  ranAt: instantColumn().notNull(),
  command: text().notNull(),
  input: jsonb().notNull(),
  failed: boolean().notNull(),
  summary: text().notNull(),
});
