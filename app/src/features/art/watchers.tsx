import type { ReactNode } from 'react';
import { useCleanupRecovery } from './cleanups/recovery';
import { DrawingWatcher } from './drawings';
import { PackRecovery } from './pack-recovery';

/** What goes on behind every signed-in screen: unfinished packs, drawings and clean-ups. */
export function ArtWatchers(): ReactNode {
  useCleanupRecovery();
  return (
    <>
      <PackRecovery />
      <DrawingWatcher />
    </>
  );
}
