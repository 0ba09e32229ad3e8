import { isAvailable } from '../device/files';
import { takeTurn } from '../device/turn';
import { enqueue } from './actions';
import { runQueue } from './run-queue';
import { findEntry, isUnsent, NO_PROGRESS, useProgress, useQueue } from './store';

/** Reads the queue as the other tab left it, keeping the clips that were added in this one meanwhile. */
function takeOver(): void {
  const { entries, left } = useQueue.getState();
  void useQueue.persist.rehydrate();
  const added = entries.filter(
    (entry) => isUnsent(entry) && isAvailable(entry.file) && !findEntry(entry.clip.id),
  );
  if (added.length > 0) enqueue(added, left);
}

/** A browser's tabs share one saved queue, so one runs it and the others wait. Returns the way to stop. */
export function runInTurn(): () => void {
  const turn = new AbortController();
  let stop = (): void => useProgress.setState(NO_PROGRESS);
  void takeTurn(turn.signal, () => useProgress.setState({ waitingFor: 'tab' })).then(() => {
    if (turn.signal.aborted) return;
    if (useProgress.getState().waitingFor === 'tab') takeOver();
    stop = runQueue();
  });
  return () => {
    stop();
    turn.abort();
  };
}
