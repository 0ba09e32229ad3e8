export * from './contract.ts';
export * from './form.ts';
export * from './rules.ts';
export * from './timeline.ts';
