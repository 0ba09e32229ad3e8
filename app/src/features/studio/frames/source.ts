/** A clip's frames as JPEGs. Every method counts frames by their place in `timesMs`. */
export interface FrameSource {
  kind: 'device' | 'server';
  clipId: string;
  timesMs: number[];
  /** How many frames `run` gives. */
  runFrames: number;
  /** Screen-sized frames from `first` on. */
  run(first: number, signal: AbortSignal): Promise<Uint8Array[]>;
  /** One frame at the source's size. */
  full(index: number, signal: AbortSignal): Promise<Uint8Array>;
}
