export { Feed } from './feed/feed';
export { Gallery } from './grid/gallery';
