import type { ClipProblem, NewClip } from '@surf/core/clips';
import type { FootageVideo } from '@surf/core/footage';
import { create } from 'zustand';
import { accountStore } from '@/platform/store';
import type { LocalFile } from '../device/files';
import { joinLeft, leftAs, type LeftGroup } from '../left-out/left-out';

/** One clip in the upload queue. */
export interface Entry {
  clip: NewClip;
  file: LocalFile;
  video: FootageVideo | null;
  /** `new` until the server knows of the clip, and `checking` from its last byte until it is verified. */
  stage: 'new' | 'sending' | 'checking' | 'verified' | 'failed';
  sentBytes: number;
  copySent?: boolean;
  watchable?: boolean;
  wanted?: boolean;
  /** A fault on the server is holding up its check. */
  delayed?: boolean;
  paused?: boolean;
  /** Why it failed. A refusal that is not about the file is kept in the server's words. */
  problem?: ClipProblem;
  refusal?: string;
}

interface Queue {
  entries: Entry[];
  /** Files that were chosen along with these and will not reach the server. */
  left: LeftGroup[];
  /** More of those, in a queue that was saved without their names. */
  leftOut: number;
  paused: boolean;
  wifiOnly: boolean;
}

export const useQueue = accountStore<Queue>('uploads', {
  entries: [],
  left: [],
  leftOut: 0,
  paused: false,
  wifiOnly: false,
});

export const isUnsent = ({ stage }: Entry): boolean => stage === 'new' || stage === 'sending';
export const isOpen = (entry: Entry): boolean => isUnsent(entry) || entry.stage === 'checking';

/** How many clips have not left this device in full. */
export const useUnfinishedUploads = (): number => useQueue(({ entries }) => entries.filter(isUnsent).length);

/** What is left out once these entries are cancelled. */
export const leftWith = (cancelled: Entry[]): LeftGroup[] =>
  joinLeft(
    useQueue.getState().left,
    leftAs(
      'cancelled',
      cancelled.map(({ file }) => file.path ?? file.name),
    ),
  );

export const findEntry = (id: string): Entry | undefined =>
  useQueue.getState().entries.find(({ clip }) => clip.id === id);

export const changeEntry = (id: string, changes: Partial<Entry>): void =>
  useQueue.setState(({ entries }) => ({
    entries: entries.map((entry) => (entry.clip.id === id ? { ...entry, ...changes } : entry)),
  }));

export interface ClipProgress {
  activity: 'waiting' | 'copying' | 'sendingCopy' | 'sending' | 'retrying' | 'missing';
  sentBytes: number;
  secondsLeft: number | null;
}

/** Clips that failed are not counted. */
export function bytesOfQueue(
  entries: Entry[],
  clips: Record<string, ClipProgress>,
): { sentBytes: number; totalBytes: number } {
  let [sentBytes, totalBytes] = [0, 0];
  for (const entry of entries.filter(({ stage }) => stage !== 'failed')) {
    totalBytes += entry.clip.sizeBytes;
    sentBytes += isUnsent(entry) ? (clips[entry.clip.id] ?? entry).sentBytes : entry.clip.sizeBytes;
  }
  return { sentBytes, totalBytes };
}

interface Progress {
  clips: Record<string, ClipProgress>;
  secondsLeft: number | null;
  waitingFor: 'signal' | 'wifi' | 'server' | 'tab' | null;
  /** Whether a phone may be put away. */
  pocket: 'ready' | 'soon' | 'never' | null;
}

export const NO_PROGRESS: Progress = { clips: {}, secondsLeft: null, waitingFor: null, pocket: null };

/** What changes too often to be saved. */
export const useProgress = create<Progress>(() => NO_PROGRESS);
