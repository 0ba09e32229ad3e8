import { NO_MARKING } from '@surf/core/uploads';
import { router } from 'expo-router';
import type { Picked } from '../device/picker';
import { loadEngine } from '../load-engine';
import { draftClips, type DraftClip } from '../review/draft';
import { closeRecording, filesOf, isAtHand, putRecording, useCutter } from './store';

export const openCutter = (id: string): void => router.navigate(`/cut/${id}`);

/** Goes straight to the cutter when a recording was chosen, and there is nothing else to decide first. */
export function openChosen(picked: Picked[]): void {
  const names = new Set(picked.flatMap((file) => ('name' in file ? file.name : [])));
  const [only, ...more] = useCutter
    .getState()
    .recordings.filter(
      (each) => !each.clipId && isAtHand(each) && filesOf(each).some(({ name }) => names.has(name)),
    );
  if (only && more.length === 0 && (picked.length <= only.parts.length || draftClips().length === 0))
    openCutter(only.id);
}

/** Opens a clip of the review in the cutter. */
export async function trimClip({ id, file }: DraftClip): Promise<void> {
  const footage = await (await loadEngine()).inspectFile(file);
  for (const earlier of useCutter.getState().recordings) if (earlier.clipId) closeRecording(earlier);
  openCutter(putRecording([{ file, footage }], { clipId: id, marking: NO_MARKING }));
}
