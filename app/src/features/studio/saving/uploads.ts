import type { NewFrame } from '@surf/core/studio';
import { onlineManager } from '@tanstack/react-query';
import { api, queries } from '@/platform/api';
import { isRefusal } from '@/platform/errors';
import { queryClient } from '@/platform/query-client';
import { accountStore } from '@/platform/store';
import { showToast } from '@/platform/toast';
import { fetchLink } from '../fetch-link';
import type { Jpeg } from '../picture/images';
import { waitingFiles } from './picture-files';

const RETRY_MS = 15_000;

/** Saved frames on their way to the gallery. They outlast a lost signal and a restart. */
export const useUploads = accountStore<{ waiting: NewFrame[] }>('frame uploads', { waiting: [] });

/** A browser's tabs share the saved list, so a change starts from what was last saved. */
function changeWaiting(change: (waiting: NewFrame[]) => NewFrame[]): void {
  void useUploads.persist.rehydrate();
  useUploads.setState(({ waiting }) => ({ waiting: change(waiting) }));
}

let sending: Promise<void> | null = null;
let retry: ReturnType<typeof setTimeout> | undefined;

async function send(frame: NewFrame): Promise<void> {
  const body = await waitingFiles.read(frame.id);
  try {
    if (body) await fetchLink((await api.studio.save(frame)).uploadUrl, { method: 'PUT', body });
  } catch (error) {
    if (!isRefusal(error)) throw error;
    showToast(error.message);
  }
  await waitingFiles.drop(frame.id);
  changeWaiting((waiting) => waiting.filter(({ id }) => id !== frame.id));
  // Also while the gallery is closed, or it would lack this frame when it is next opened with no signal.
  void queryClient.invalidateQueries({ queryKey: queries.studio.list.key(), refetchType: 'all' });
}

async function sendAll(): Promise<void> {
  for (let next; (next = useUploads.getState().waiting[0]);) await send(next);
}

/** Never rejects: after a network failure it tries again later. */
export function sendWaitingFrames(): Promise<void> {
  clearTimeout(retry);
  sending ??= sendAll()
    .catch(() => void (retry = setTimeout(() => void sendWaitingFrames(), RETRY_MS)))
    .finally(() => (sending = null));
  return sending;
}
onlineManager.subscribe((online) => void (online && sendWaitingFrames()));

export async function addToGallery(frame: NewFrame, jpeg: Jpeg): Promise<void> {
  await waitingFiles.keep(frame.id, jpeg);
  changeWaiting((waiting) => [...waiting, frame]);
  void sendWaitingFrames();
}
