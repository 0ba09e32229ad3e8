// One lazy script for them all: the bundler moves whatever two lazy scripts share into the app's first load.
export { PlayerScreen } from './player/player-screen';
export { Wave } from './player/wave';
export { ReelEditorScreen } from './reels/editor-screen';
export { ReelScreen } from './reels/reel-screen';
export { StudioScreen } from './studio-screen';
