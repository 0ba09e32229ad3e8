import type * as Native from './health';

export const health: typeof Native.health = null;
