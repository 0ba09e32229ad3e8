export * from './clock.ts';
export * from './copies.ts';
export * from './file-names.ts';
export * from './grouping.ts';
export * from './move.ts';
export * from './price.ts';
export * from './queue-order.ts';
