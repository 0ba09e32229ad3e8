export { readFootage, type Footage, type FootageVideo } from './read-footage.ts';
export { readHeaders } from './headers.ts';
export { NO_TIME, placeOf, timeOf, type CameraTags } from './tag-rules.ts';
export type { FileBytes } from './bytes.ts';
export { chapterOf, chapterTime, type Take } from './chapters.ts';
export { logCurveName, type LogCurve } from './log-curve.ts';
export { AS_STORED, type Aperture, type Presentation } from './presentation.ts';
export { changesSpeed, readShown, type Shown } from './shown.ts';
export type { Camera } from './camera.ts';
