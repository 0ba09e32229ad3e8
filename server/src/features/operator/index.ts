import type { Feature } from '../feature.ts';
import { bookCommands } from './books.ts';
import { firstSaleCommands } from './first-sales.ts';
import { logCommand } from './log.ts';
import { moneyCommands } from './money.ts';
import { operatorLog } from './tables.ts';

export const operatorFeature: Feature = {
  commands: [...bookCommands, ...moneyCommands, ...firstSaleCommands],
  listeners: [logCommand],
  data: [{ table: operatorLog, onDelete: { keep: 'What the operator did, with addresses left out' } }],
};
