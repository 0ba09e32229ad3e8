import { useEffect, type ReactNode } from 'react';
import { refreshAccount } from '@/features/accounts';
import { useIsOnline } from '@/platform/query-client';
import { loadEngine } from '../load-engine';
import { RecoveredRecording } from '../recovered-recording';
import { isOpen, useQueue } from './store';

/** Works through the upload queue on every screen, for as long as it holds anything unfinished. */
export function UploadRunner(): ReactNode {
  const hasWork = useQueue(({ entries }) => entries.some(isOpen));
  // Going offline must not stop the queue, but coming back retries an engine that failed to load.
  const online = useIsOnline();
  useEffect(() => {
    if (hasWork) start();
  }, [hasWork, online]);
  useEffect(() => (hasWork ? stop : undefined), [hasWork]);

  // A first clip makes its owner a filmer, which adds the Earnings tab.
  const created = useQueue(({ entries }) =>
    entries.some(({ stage }) => stage !== 'new' && stage !== 'failed'),
  );
  useEffect(() => void (created && refreshAccount()), [created]);
  return <RecoveredRecording />;
}

let running: Promise<(() => void) | null> | null = null;

function start(): void {
  running ??= loadEngine().then(
    ({ runInTurn }) => runInTurn(),
    () => (running = null),
  );
}

function stop(): void {
  void running?.then((stopQueue) => stopQueue?.());
  running = null;
}
