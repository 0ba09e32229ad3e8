import type * as Ios from './background';

export const inBackground: typeof Ios.inBackground = null;

export const keepRunning: typeof Ios.keepRunning = () => {};
