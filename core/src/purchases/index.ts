export * from './contract.ts';
export * from './share.ts';
