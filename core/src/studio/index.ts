export * from './contract.ts';
export * from './crops.ts';
export * from './file-name.ts';
export * from './frames.ts';
export * from './lettering.ts';
export * from './goods.ts';
export * from './print-size.ts';
