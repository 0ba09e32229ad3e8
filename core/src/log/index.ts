export * from './calendar.ts';
export * from './contract.ts';
