export { readFootage, type Footage, type FootageVideo } from './read-footage.ts';
export { readHeaders } from './headers.ts';
export { NO_TIME, placeOf, timeOf, type CameraTags } from './tag-rules.ts';
export type { FileBytes } from './bytes.ts';
