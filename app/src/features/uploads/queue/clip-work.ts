import type { Unsent } from '@surf/core/uploads';
import { MAX_COPY_BYTES } from '@surf/core/clips';
import { api } from '@/platform/api';
import { errorCode, isRefusal } from '@/platform/errors';
import { newId } from '@/platform/new-id';
import { checksumOf } from '../device/checksum';
import { makeCopy } from '../device/copy';
import { discardFile, isAvailable, readRange, type LocalFile } from '../device/files';
import { sendFile } from '../device/transfer';
import { uploadLink } from './server-state';
import { changeEntry, findEntry, type Entry } from './store';

/** How often progress is saved, so that the bar is about right after a restart. */
const SAVE_EVERY_BYTES = 16 * 1024 ** 2;

interface Sending {
  signal: AbortSignal;
  /** Told of each run of bytes that leaves the device, and of none as the transfer begins. */
  onBytes: (count: number) => void;
}

/** What is done to one queued file, and what is known about it only while the app runs. */
export class ClipWork {
  entry: Entry;
  missing: boolean;
  sentBytes: number;
  private copyState: Unsent['copy'];
  private copy: { id: string; file: LocalFile; sentBytes: number } | null = null;
  private checksum: Promise<string> | null = null;
  private readonly lifetime = new AbortController();

  constructor(entry: Entry) {
    this.entry = entry;
    this.missing = !isAvailable(entry.file);
    this.sentBytes = entry.sentBytes;
    // A clip with no time is not listed, so a copy would gain nothing. Log looks right only from the server.
    const copyable = entry.video && !entry.video.log && entry.clip.timeSource !== 'unknown';
    this.copyState = entry.copySent ? 'sent' : copyable ? 'possible' : 'none';
  }

  get unsent(): Unsent {
    const { clip, video, wanted = false } = this.entry;
    return {
      id: clip.id,
      originalLeftBytes: clip.sizeBytes - this.sentBytes,
      durationS: video?.durationS ?? null,
      copy: this.copyState,
      copyLeftBytes: this.copy ? this.copy.file.size - this.copy.sentBytes : 0,
      // A device decodes HEVC in hardware or not at all, and then only its keyframes are copied.
      quickToCopy: video?.hevc,
      wanted,
    };
  }

  /** Never rejects: without a copy, the original goes directly. */
  async makeCopy(signal: AbortSignal): Promise<void> {
    const { file, video } = this.entry;
    if (!video) return;
    this.copyState = 'making';
    const made = await makeCopy(file, { ...video, signal }).catch(() => null);
    if (made && !signal.aborted && made.size <= MAX_COPY_BYTES) {
      this.copy = { id: newId(), file: made, sentBytes: 0 };
      this.copyState = 'ready';
      return;
    }
    if (made) discardFile(made);
    this.copyState = signal.aborted ? 'possible' : 'none';
  }

  async sendCopy({ signal, onBytes }: Sending): Promise<void> {
    const { copy, entry } = this;
    if (!copy || !entry.video) return;
    const { width, height, fps } = entry.video;
    const { uploadUrl: url } = await api.clips
      .startCopy({
        id: entry.clip.id,
        copyId: copy.id,
        sizeBytes: copy.file.size,
        original: { width, height, fps },
      })
      .catch((error: unknown) => (isRefusal(error) ? { uploadUrl: null } : Promise.reject(error as Error)));
    if (url) {
      const onProgress = counting(onBytes, (sentBytes) => (copy.sentBytes = sentBytes));
      await sendFile({ file: copy.file, url, signal, onProgress });
      changeEntry(entry.clip.id, { copySent: true });
    }
    this.dropCopy(url ? 'sent' : 'none');
  }

  async sendOriginal({ signal, onBytes }: Sending, background = false): Promise<void> {
    const { clip, file } = this.entry;
    const link = await uploadLink(this.entry);
    if (!link) return;
    const url = background ? link.backgroundUrl : link.url;
    const onProgress = counting(onBytes, (sentBytes) => {
      this.sentBytes = sentBytes;
      if (sentBytes - this.entry.sentBytes > SAVE_EVERY_BYTES) changeEntry(clip.id, { sentBytes });
    });
    await sendFile({ file, url, signal, onProgress, background, beforeEnd: this.giveChecksum() });
    if (findEntry(clip.id)?.stage === 'sending') changeEntry(clip.id, { stage: 'checking' });
  }

  /** After a failure: finds out whether it was the file's doing, as when a card is pulled out. */
  async checkFiles(): Promise<void> {
    const isGone = (file: LocalFile): Promise<boolean> =>
      readRange(file, 0, 1).then(
        () => false,
        () => true,
      );
    this.missing = await isGone(this.entry.file);
    if (this.copy && (await isGone(this.copy.file))) this.dropCopy('none');
  }

  dispose(): void {
    this.lifetime.abort();
    this.dropCopy('none');
  }

  private dropCopy(state: Unsent['copy']): void {
    if (this.copy) discardFile(this.copy.file);
    this.copy = null;
    this.copyState = state;
  }

  /** Kept with the entry, so that a restart does not read the whole file again. */
  private async findChecksum(): Promise<string> {
    const { clip, file } = this.entry;
    if (clip.sha256) return clip.sha256;
    const sha256 = await checksumOf(file, this.lifetime.signal);
    const now = findEntry(clip.id);
    if (now?.file.uri === file.uri) changeEntry(clip.id, { clip: { ...now.clip, sha256 } });
    return sha256;
  }

  /** The hashing carries on while the transfer gives way to a copy. */
  private async giveChecksum(): Promise<void> {
    const { clip } = this.entry;
    this.checksum ??= this.findChecksum().catch((error: unknown) => {
      this.checksum = null;
      throw error;
    });
    await api.clips.setChecksum({ id: clip.id, sha256: await this.checksum }).catch((error: unknown) => {
      // The server has every byte already, and its verdict will come with the next poll.
      if (errorCode(error) !== 'checksum_too_late') throw error;
    });
  }
}

/** A transfer's first report is where it resumes, not bytes sent. */
function counting(
  onBytes: Sending['onBytes'],
  onSent: (sentBytes: number) => void,
): (sentBytes: number) => void {
  let before: number | null = null;
  return (sentBytes) => {
    onSent(sentBytes);
    onBytes(Math.max(0, sentBytes - (before ?? sentBytes)));
    before = sentBytes;
  };
}
