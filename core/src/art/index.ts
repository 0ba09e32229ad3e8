export * from './contract.ts';
export * from './packs.ts';
