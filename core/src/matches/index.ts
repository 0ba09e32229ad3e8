export * from './appearance.ts';
export * from './contract.ts';
export * from './ranking.ts';
export * from './rules.ts';
export * from './tiles.ts';
