import type { SaveOutcome } from './camera-roll';

/** Whether this is a phone's browser, where saving opens the share sheet, since a download would not reach Photos. */
export const sheetTakesVideos = (): boolean => false;

/** Opens that sheet for a file whose saving ended as `ready`. Call it from a tap. */
export const offerReady: (fileName: string) => Promise<SaveOutcome> = () => Promise.resolve('failed');
