export * from './contract.ts';
export * from './profile.ts';
export * from './handle.ts';
