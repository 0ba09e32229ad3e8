export { refreshTries } from './queries';
export { ArtWatchers } from './watchers';
