export { copyAgrees, type Video } from './compare.ts';

export * from './ffmpeg.ts';
export { bytesOf } from './container.ts';
export { inspectVideo } from './inspect.ts';
export * from './preview.ts';
export { probeVideo, type VideoFacts } from './probe.ts';
export { repackage } from './repackage.ts';
