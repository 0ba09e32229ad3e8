export * from './contract.ts';
export * from './share.ts';
export * from './terms.ts';
export * from './session-price.ts';
