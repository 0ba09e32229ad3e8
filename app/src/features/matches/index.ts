export { GridSkeleton } from './grid/skeleton';
export { Feed, Gallery, preloadViewers } from './lazy';
export { useOfferList } from './offers';
