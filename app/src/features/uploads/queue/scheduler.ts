import {
  isCopyWorthwhile,
  nextCopies,
  nextTransfers,
  OVERLAP_BYTES,
  sendingOrder,
  type Transfer,
} from '@surf/core/uploads';
import { MAX_UNFINISHED_CLIPS } from '@surf/core/clips';
import { ClipWork } from './clip-work';
import { Backoff, Speedometer } from './pacing';
import { forgetLink, uploadLink } from './server-state';
import { isOpen, isUnsent, useQueue, type ClipProgress } from './store';

const CREATES_AT_ONCE = 3;
/** Each takes a checksum and two round trips, and the filmer is waiting to put the phone away. */
const HAND_OVERS_AT_ONCE = 6;

interface Job {
  work: ClipWork;
  /** A clip waits longer than the queue does, so one that keeps failing lets the others by. */
  backoff: Backoff;
  creating: boolean;
  encoder: AbortController | null;
  transfer: { part: Transfer['part']; control: AbortController } | null;
  /** The original, when it is the system that sends it. */
  handed: { state: 'preparing' | 'queued' | 'moving'; wanted: boolean; control: AbortController } | null;
}

interface Permits {
  /** Small requests, which go on any connection. */
  create: boolean;
  encode: boolean;
  send: boolean;
  /** Every original goes to the system at once, since a suspended app can start none. */
  handOver: boolean;
}

/** Keeps the encoders and the uplink on whatever the queue's order says should be happening now. */
export class Scheduler {
  readonly backoff = new Backoff();
  private readonly speed = new Speedometer();
  private readonly jobs = new Map<string, Job>();
  private stopped = false;
  private readonly permits: () => Permits;

  constructor(permits: () => Permits) {
    this.permits = permits;
  }

  /** Starts and stops work to match the queue. Safe to call at any time. */
  plan(): void {
    if (this.stopped) return;
    this.followQueue();
    const permits = this.permits();
    const jobs = [...this.jobs.values()];
    const usable = jobs.filter(({ work }) => !work.missing && !work.entry.paused);
    if (permits.create && !this.backoff.waiting) this.planCreates(jobs);
    this.planCopies(permits.encode ? usable : []);
    this.planTransfers(permits.send ? usable : [], permits.handOver);
    this.planHandOvers(permits.handOver ? usable : [], permits.send);
  }

  /** Whether the system holds every original that could be sent. */
  get allHandedOver(): boolean {
    return [...this.jobs.values()].every(
      ({ work, handed }) => work.missing || work.entry.paused || (handed && handed.state !== 'preparing'),
    );
  }

  retryNow(): void {
    this.backoff.reset();
    for (const job of this.jobs.values()) job.backoff.reset();
    this.plan();
  }

  stop(): void {
    this.stopped = true;
    for (const id of this.jobs.keys()) this.drop(id);
  }

  progress(): Record<string, ClipProgress> {
    if (!this.permits().send) this.speed.reset();
    const bytesPerS = this.speed.read();
    const rank = new Map(
      sendingOrder([...this.jobs.values()].map(({ work }) => work.unsent)).map(({ id }, index) => [
        id,
        index,
      ]),
    );
    let aheadBytes = 0;
    const inOrder = [...this.jobs].sort(([a], [b]) => (rank.get(a) ?? 0) - (rank.get(b) ?? 0));
    return Object.fromEntries(
      inOrder.map(([id, job]) => {
        const { missing, entry, sentBytes, unsent } = job.work;
        const moving = !missing && !entry.paused;
        if (moving) aheadBytes += unsent.originalLeftBytes;
        const secondsLeft = moving && bytesPerS ? aheadBytes / bytesPerS : null;
        return [id, { activity: activityOf(job), sentBytes, secondsLeft }];
      }),
    );
  }

  private followQueue(): void {
    const unsent = useQueue.getState().entries.filter(isUnsent);
    const files = new Map(unsent.map(({ clip, file }) => [clip.id, file.uri]));
    for (const [id, { work }] of this.jobs) if (files.get(id) !== work.entry.file.uri) this.drop(id);
    for (const entry of unsent) {
      const job = this.jobs.get(entry.clip.id);
      if (job) job.work.entry = entry;
      else {
        const idle = { creating: false, encoder: null, transfer: null, handed: null };
        this.jobs.set(entry.clip.id, { work: new ClipWork(entry), backoff: new Backoff(3), ...idle });
      }
    }
  }

  private drop(id: string): void {
    const job = this.jobs.get(id);
    this.jobs.delete(id);
    job?.encoder?.abort();
    job?.transfer?.control.abort();
    job?.handed?.control.abort();
    job?.work.dispose();
    forgetLink(id);
  }

  /** Every clip is created at once, so that My uploads can change all of them while they wait. */
  private planCreates(jobs: Job[]): void {
    const created = useQueue.getState().entries.filter((entry) => isOpen(entry) && entry.stage !== 'new');
    const room =
      Math.min(CREATES_AT_ONCE, MAX_UNFINISHED_CLIPS - created.length) -
      jobs.filter((job) => job.creating).length;
    const due = jobs.filter((job) => job.work.entry.stage === 'new' && !job.creating && !job.backoff.waiting);
    for (const job of due.slice(0, Math.max(0, room))) {
      job.creating = true;
      void this.attempt(job, uploadLink(job.work.entry), () => (job.creating = false));
    }
  }

  private planCopies(usable: Job[]): void {
    const kept = new Set(usable.filter(({ work }) => isCopyWorthwhile(work.unsent)));
    for (const job of this.jobs.values()) if (!kept.has(job)) job.encoder?.abort();
    for (const id of nextCopies(usable.map(({ work }) => work.unsent))) {
      const job = this.jobs.get(id);
      if (!job || job.encoder) continue;
      job.encoder = new AbortController();
      void job.work.makeCopy(job.encoder.signal).then(() => {
        job.encoder = null;
        this.plan();
      });
    }
  }

  private planTransfers(usable: Job[], copiesOnly: boolean): void {
    // A copy that is under way is not stopped by its original's failure.
    const ready = new Set(usable.filter((job) => isReady(job) || job.transfer?.part === 'copy'));
    const due = new Map(
      nextTransfers([...ready].map(({ work }) => work.unsent))
        .filter(({ id, part }) => part === 'copy' || !(copiesOnly || this.jobs.get(id)?.handed))
        .map(({ id, part }) => [id, part]),
    );
    for (const [id, job] of this.jobs) {
      const part = due.get(id);
      if (job.transfer) {
        const { originalLeftBytes, copyLeftBytes } = job.work.unsent;
        const nearlyDone =
          (job.transfer.part === 'copy' ? copyLeftBytes : originalLeftBytes) <= OVERLAP_BYTES;
        if (part !== job.transfer.part && !(nearlyDone && ready.has(job))) job.transfer.control.abort();
      } else if (part && !this.backoff.waiting) this.startTransfer(job, part);
    }
  }

  /** What the system holds stays with it through a lost signal, which it waits out by itself. */
  private planHandOvers(usable: Job[], online: boolean): void {
    const kept = new Set(usable);
    // The system keeps the order that it was given, so a clip that a surfer now wants has the waiting ones given again.
    const reorder =
      online &&
      usable.some(({ work, handed }) => handed?.state === 'queued' && work.unsent.wanted && !handed.wanted);
    for (const job of this.jobs.values())
      if (!kept.has(job) || (reorder && job.handed?.state !== 'moving')) job.handed?.control.abort();
    if (!online || reorder || this.backoff.waiting) return;
    const preparing = usable.filter(({ handed }) => handed?.state === 'preparing');
    const due = usable.filter((job) => isReady(job) && !job.handed && job.transfer?.part !== 'original');
    const wantedFirst = [...preparing, ...due].some(({ work }) => work.unsent.wanted);
    const order = sendingOrder(
      due.map(({ work }) => work.unsent).filter(({ wanted }) => wanted || !wantedFirst),
    );
    for (const { id } of order.slice(0, HAND_OVERS_AT_ONCE - preparing.length)) {
      const job = this.jobs.get(id);
      if (job) this.handOver(job);
    }
  }

  private count(bytes: number): void {
    this.speed.add(bytes);
    if (bytes > 0) this.backoff.reset();
  }

  private handOver(job: Job): void {
    const handed: Job['handed'] = {
      state: 'preparing',
      wanted: job.work.unsent.wanted,
      control: new AbortController(),
    };
    job.handed = handed;
    const onBytes = (bytes: number): void => {
      this.count(bytes);
      if (handed.state === 'preparing') queueMicrotask(() => this.plan());
      if (handed.state !== 'moving') handed.state = bytes > 0 ? 'moving' : 'queued';
    };
    const { signal } = handed.control;
    void this.attempt(
      job,
      job.work.sendOriginal({ signal, onBytes }, true),
      () => (job.handed = null),
      signal,
    );
  }

  private startTransfer(job: Job, part: Transfer['part']): void {
    const control = new AbortController();
    job.transfer = { part, control };
    const sending = { signal: control.signal, onBytes: (bytes: number) => this.count(bytes) };
    const sent = part === 'copy' ? job.work.sendCopy(sending) : job.work.sendOriginal(sending);
    void this.attempt(job, sent, () => (job.transfer = null), control.signal);
  }

  private async attempt(
    job: Job,
    step: Promise<unknown>,
    release: () => void,
    signal?: AbortSignal,
  ): Promise<void> {
    try {
      await step;
      job.backoff.reset();
    } catch {
      if (!signal?.aborted) {
        forgetLink(job.work.entry.clip.id);
        await job.work.checkFiles();
        job.backoff.fail();
        if (job.creating || !job.work.missing) this.backoff.fail();
      }
    }
    release();
    this.plan();
  }
}

const isReady = ({ work, backoff }: Job): boolean => work.entry.stage === 'sending' && !backoff.waiting;

function activityOf({ work, transfer, handed, encoder, backoff }: Job): ClipProgress['activity'] {
  if (work.missing) return 'missing';
  if (transfer) return transfer.part === 'copy' ? 'sendingCopy' : 'sending';
  if (handed?.state === 'moving') return 'sending';
  if (encoder) return 'copying';
  return backoff.waiting ? 'retrying' : 'waiting';
}
