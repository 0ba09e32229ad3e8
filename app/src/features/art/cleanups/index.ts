export { CleanupRow } from './cleanup-row';
