export { GridSkeleton } from './grid/skeleton';
export { Feed, Gallery, preloadViewers } from './lazy';
export { MightBeYou } from './might-be-you';
export { useOfferList } from './offers';
