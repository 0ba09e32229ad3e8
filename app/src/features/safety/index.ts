export { useIsHidden } from './hidden';
export { ReportOrBlock, ReportPurchase } from './report';
