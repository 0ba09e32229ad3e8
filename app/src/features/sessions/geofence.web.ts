import type * as Native from './geofence';

// A page cannot know its position while it is closed, so only the foreground check runs.
export const geofenceAccess: typeof Native.geofenceAccess = () => Promise.resolve('refused');
export const askForGeofence: typeof Native.askForGeofence = () => Promise.resolve();
export const setGeofence: typeof Native.setGeofence = () => Promise.resolve();
