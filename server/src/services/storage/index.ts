export * from './disk.ts';
export * from './storage.ts';
