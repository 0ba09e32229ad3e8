import type * as Native from './device-store';

export const deviceStore: typeof Native.deviceStore = null;
