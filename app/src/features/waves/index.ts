export { DeleteTrack } from './delete-track';
export { WaveMap } from './wave-map';
export { WaveRow } from './wave-row';
export { WaveStats } from './wave-stats';
export { WaveTimeline } from './wave-timeline';
export { WorkoutOffer } from './workout-offer';
export { useUnsentApplied } from './writes';
