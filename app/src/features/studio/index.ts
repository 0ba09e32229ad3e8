export { LetteringChoice } from './pickers/lettering-choice';
export { sendWaitingFrames } from './saving/uploads';
export { useStyleNames } from './strings';
