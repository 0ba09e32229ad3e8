export interface Notice {
  title: string;
  text: string;
  fraction: number;
}

/** How uploads outlast the screen: iOS takes them over, Android keeps the app running, and a browser does neither. */
export const inBackground = 'handOver' as 'handOver' | 'service' | null;

/** Keeps the app running behind this notice, or with null lets it go. Only Android can. */
export const keepRunning = (_notice: Notice | null): void => {};
