export * from './ffmpeg.ts';
export * from './preview.ts';
export * from './probe.ts';
