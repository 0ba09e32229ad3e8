export { LetteringChoice } from './pickers/lettering-choice';
export { adoptWaitingFrames } from './saving/uploads';
export { useStyleNames } from './strings';
