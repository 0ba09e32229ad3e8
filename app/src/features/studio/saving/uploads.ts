import type { NewFrame } from '@surf/core/studio';
import { queries } from '@/platform/api';
import { currentLocale } from '@/platform/i18n';
import { queueUpload, useOutbox, useWaiting, type Write } from '@/platform/outbox';
import { outboxFiles } from '@/platform/outbox-files';
import { queryClient } from '@/platform/query-client';
import { accountStorage } from '@/platform/store';
import type { Jpeg } from '../picture/images';
import { strings } from '../strings';

/** Where version 0.1.0 listed the frames that it had yet to send. Their pictures are already where the outbox looks. */
const OLD_LIST = 'frame uploads';

const queue = (frame: NewFrame): void =>
  queueUpload('studio.save', frame, { label: strings[currentLocale()].savedFrame, refresh: ['studio'] });

const frames = (writes: Write[]): number => writes.filter(({ route }) => route === 'studio.save').length;

// The outbox refreshes only what is on screen, and a closed gallery would lack the frame when next opened with no signal.
useOutbox.subscribe(({ waiting }, before) => {
  if (frames(waiting) < frames(before.waiting))
    void queryClient.refetchQueries({ queryKey: queries.studio.list.key(), type: 'inactive' });
});

/** Saved frames on their way to the gallery. */
export const useWaitingFrames = (): NewFrame[] => useWaiting('studio.save');

export async function addToGallery(frame: NewFrame, jpeg: Jpeg): Promise<void> {
  await outboxFiles.keep(frame.id, jpeg);
  queue(frame);
}

export function adoptWaitingFrames(): void {
  const { state } = JSON.parse(accountStorage.getItem(OLD_LIST) ?? '{}') as {
    state?: { waiting: NewFrame[] };
  };
  state?.waiting.forEach(queue);
  accountStorage.removeItem(OLD_LIST);
}
