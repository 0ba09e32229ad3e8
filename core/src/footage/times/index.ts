// Apart from the readers of files, whose library would add a megabyte to the app's first script.
export { chapterOf, chapterTime, type Take } from '../chapters.ts';
export { laterBy, NO_TIME } from '../tag-rules.ts';
