export { useUnfinishedUploads } from './queue/store';
export { UploadRunner } from './queue/upload-runner';
