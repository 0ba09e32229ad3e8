export { loadDetector, readDetector } from './detector.ts';
export * from './files.ts';
export * from './settings.ts';
export { startModelWorker } from './worker.ts';
