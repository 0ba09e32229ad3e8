export * from './contract.ts';
export * from './fixes.ts';
export * from './problems.ts';
export * from './find-waves.ts';
export { fromPlane, toPlane, type Vector } from './plane.ts';
export * from './made-up-surf.ts';
export * from './totals.ts';
