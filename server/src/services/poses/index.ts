export { findPeople, type RiderHint, type Sighting } from './find.ts';
export { chance, likeness, loadPoseModel, type Pose } from './pose.ts';
export { centreOf, cutOut, distance, spanOf, toFrame, toWindow, type Window } from './window.ts';
