export { BlockedFilmer } from './blocked-filmer';
export { useIsHidden } from './hidden';
export { BlockRow, ReportOrBlock, ReportPurchase } from './report';
