export * from './calendar.ts';
export * from './contract.ts';
export * from './unsent.ts';
