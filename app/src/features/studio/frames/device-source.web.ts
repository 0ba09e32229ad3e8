import type * as Native from './device-source';

/** Browsers differ in codecs and in HDR colour, and each 4K seek is too slow for stepping. */
export const openDeviceSource: typeof Native.openDeviceSource = () => Promise.resolve(null);
