export * from './columns.ts';
export * from './embedded.ts';
export * from './postgres.ts';
export * from './types.ts';
