import { currentLocale } from '@/platform/i18n';
import type { Notice } from '../device/background';
import { bytesOfQueue, isUnsent, useProgress, useQueue } from './store';
import { strings } from './strings';

/** The queue in a notification's two lines. */
export function queueNotice(): Notice {
  const t = strings[currentLocale()];
  const { entries } = useQueue.getState();
  const { clips, waitingFor, secondsLeft } = useProgress.getState();
  const { sentBytes, totalBytes } = bytesOfQueue(entries, clips);
  const count = t.clipsLeft(entries.filter(isUnsent).length);
  return {
    title: waitingFor && waitingFor !== 'tab' ? t.waitingFor[waitingFor] : t.uploading,
    text: secondsLeft === null ? count : `${count} · ${t.duration(secondsLeft)}`,
    fraction: sentBytes / (totalBytes || 1),
  };
}
