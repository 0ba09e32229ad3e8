export { OfflineSupport } from './offline-support';
export { RefusedWrites } from './refused-writes';
