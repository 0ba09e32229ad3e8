import type { SaveOutcome } from './camera-roll';
import { shareFile } from './share-file.web';
import type * as Native from './share-sheet';
import { onSignOut } from './store';

/** The sheet needs the whole file in the browser's hands. A larger one is streamed to downloads. */
const LARGEST_BYTES = 300e6;

const ready = new Map<string, File>();
onSignOut(() => ready.clear());

const sheetTakes = (file: File): boolean =>
  matchMedia('(pointer: coarse)').matches && 'canShare' in navigator && navigator.canShare({ files: [file] });

export const sheetTakesVideos: typeof Native.sheetTakesVideos = () =>
  sheetTakes(new File([], 'clip.mp4', { type: 'video/mp4' }));

/** Gives a file to the share sheet where there is one that takes it, and else to downloads. */
export async function offerFile(file: File): Promise<SaveOutcome> {
  if (sheetTakes(file)) {
    ready.set(file.name, file);
    // A sheet opens only just after a tap, and a download outlasts that.
    if ('userActivation' in navigator && !navigator.userActivation.isActive) return 'ready';
    const problem = await navigator.share({ files: [file] }).catch((error: unknown) => (error as Error).name);
    // It was closed, or another is still open.
    if (problem === 'AbortError' || problem === 'InvalidStateError') return 'ready';
    ready.delete(file.name);
    if (!problem) return 'shared';
  }
  await shareFile(file.name, file.type, file);
  return 'saved';
}

export const offerReady: typeof Native.offerReady = (fileName) => {
  const file = ready.get(fileName);
  return file ? offerFile(file) : Promise.resolve('failed');
};

/** Fetches a video for the share sheet. Null where it should be downloaded instead. */
export async function offerVideo(
  { url, fileName, sizeBytes = 0 }: { url: string; fileName: string; sizeBytes?: number },
  onProgress?: (fraction: number) => void,
): Promise<SaveOutcome | null> {
  if (!sheetTakesVideos() || sizeBytes > LARGEST_BYTES) return null;
  if (ready.has(fileName)) return offerReady(fileName);
  // A bucket that does not let pages read it still serves a download.
  const response = await fetch(url).catch(() => null);
  if (!response?.ok || !response.body) return null;
  let received = 0;
  const counted = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, next) {
      onProgress?.((received += chunk.length) / sizeBytes);
      next.enqueue(chunk);
    },
  });
  const video = await new Response(response.body.pipeThrough(counted)).blob();
  return offerFile(
    new File([video], fileName, { type: response.headers.get('content-type') ?? 'video/mp4' }),
  );
}
