export * from './contract.ts';
export * from './months.ts';
