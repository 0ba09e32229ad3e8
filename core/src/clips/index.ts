export * from './card.ts';
export * from './close-up.ts';
export * from './contract.ts';
export * from './limits.ts';
export * from './time.ts';
