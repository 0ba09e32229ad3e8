export { forgetPictures, OfflineSupport } from './offline-support';
export { ScreenFailed } from './screen-failed';
export { RefusedWrites } from './refused-writes';
