export { UploadRunner } from './queue/upload-runner';
