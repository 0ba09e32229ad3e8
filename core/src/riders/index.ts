export * from './find-riders.ts';
export * from './picture.ts';
export * from './rides.ts';
