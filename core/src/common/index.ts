export * from './app-scheme.ts';
export * from './geo.ts';
export * from './locale.ts';
export * from './schemas.ts';
export * from './time.ts';
export * from './night.ts';
