export * from './contract.ts';
export * from './read-position.ts';
export * from './rules.ts';
export * from './search.ts';
export * from './viewport.ts';
