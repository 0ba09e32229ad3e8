export * from './contract.ts';
export * from './rules.ts';
export * from './search.ts';
export * from './viewport.ts';
