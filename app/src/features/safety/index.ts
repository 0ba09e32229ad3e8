export { useIsHidden } from './hidden';
export { ReportOrBlock } from './report';
