export * from './contract.ts';
export * from './packs.ts';
export * from './cleanups.ts';
export * from './size.ts';
