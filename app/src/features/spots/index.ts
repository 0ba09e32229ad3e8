export * from './queries';
export { SpotField } from './spot-field';
