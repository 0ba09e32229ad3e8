export * from './choose.ts';
export * from './receipts.ts';
