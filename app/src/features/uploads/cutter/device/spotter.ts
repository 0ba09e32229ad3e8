import type { Span } from '@surf/core/uploads';
import type { LocalFile } from '../../device/files';

/** A part of one file, by that file's own clock. */
export interface Stretch extends Span {
  file: LocalFile;
}

export interface Spotter {
  /** The rides in a stretch, by the same clock. Ask for one at a time. It rejects where the detector cannot run. */
  look(stretch: Stretch): Promise<Span[]>;
  close(): void;
}

/** As many as can work at once. A phone has none: it would run hot, and its battery is needed for filming. */
export const openSpotters = (): Promise<Spotter[]> => Promise.resolve([]);
