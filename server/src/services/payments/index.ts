export * from './choose.ts';
export * from './payments.ts';
