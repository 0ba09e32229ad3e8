export * from './choose.ts';
export * from './storage.ts';
export { uploadLocks } from './tables.ts';
export { checkWritable } from './check.ts';
