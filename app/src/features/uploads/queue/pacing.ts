const FIRST_WAIT_MS = 500;
const LONGEST_WAIT_MS = 20_000;

/** Waits twice as long after each failure in a row. */
export class Backoff {
  failures = 0;
  private until = 0;
  /** Multiplies every wait. */
  private readonly patience: number;

  constructor(patience = 1) {
    this.patience = patience;
  }

  get waiting(): boolean {
    return Date.now() < this.until;
  }

  /** Failures during a wait belong to the one that began it. */
  fail(): void {
    if (this.waiting) return;
    this.until = Date.now() + this.patience * Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** this.failures++);
  }

  reset(): void {
    this.failures = this.until = 0;
  }
}

const WINDOW_MS = 15_000;
const SHORTEST_SAMPLE_MS = 1500;

/** The uplink's speed over the last few seconds. */
export class Speedometer {
  private totalBytes = 0;
  private marks: { at: number; totalBytes: number }[] = [];

  add(bytes: number): void {
    this.totalBytes += bytes;
  }

  reset(): void {
    this.marks = [];
  }

  /** Bytes a second, or null until it can tell. Call it regularly. */
  read(): number | null {
    const now = { at: Date.now(), totalBytes: this.totalBytes };
    this.marks = [...this.marks.filter(({ at }) => now.at - at < WINDOW_MS), now];
    const first = this.marks[0] ?? now;
    const [bytes, ms] = [now.totalBytes - first.totalBytes, now.at - first.at];
    return bytes > 0 && ms >= SHORTEST_SAMPLE_MS ? (bytes / ms) * 1000 : null;
  }
}
