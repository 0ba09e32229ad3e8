export { openRecording, type Chapter, type Recording } from './recording.ts';
export { writeCut, type Write } from './write-cut.ts';
