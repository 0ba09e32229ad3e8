export * from './contract.ts';
export * from './print-size.ts';
