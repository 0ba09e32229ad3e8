export { sendWaitingFrames } from './saving/uploads';
