export * from './queries';
export { SpotField } from './spot-field';
export { SpotList, SpotSearch } from './spot-list';
export { SpotMap } from './map/spot-map';
