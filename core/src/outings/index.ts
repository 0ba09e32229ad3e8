export * from './cameras.ts';
export * from './contract.ts';
export * from './grouping.ts';
export * from './rules.ts';
export * from './sharing.ts';
