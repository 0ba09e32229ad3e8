export { MakeReel } from './make-reel';
