export { describeDistance } from './distance';
export { SuggestSheet } from './lazy-suggest-sheet';
export { SpotMap } from './map/spot-map';
export * from './queries';
export { SpotChooser } from './spot-chooser';
export { SpotField } from './spot-field';
export { SpotList } from './spot-list';
export { SpotSearch } from './spot-search';
export { AreaChips } from './area-chips';
