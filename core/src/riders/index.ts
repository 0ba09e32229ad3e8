export * from './find-riders.ts';
export * from './picture.ts';
export * from './rides.ts';
export * from './camera.ts';
export * from './shots.ts';
export * from './detector.ts';
