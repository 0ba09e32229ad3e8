export { Feed, Gallery, preloadViewers } from './lazy';
export { useOfferList } from './offers';
