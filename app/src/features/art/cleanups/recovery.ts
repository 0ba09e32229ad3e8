import { router } from 'expo-router';
import { useEffect } from 'react';
import { create } from 'zustand';
import { recoverPhoto } from './camera';
import type { Jpeg } from './photo-size';

/** The photo just taken: in memory only, until the clean-up screen sends it. */
export const useTaken = create<{ bytes: Jpeg | null }>(() => ({ bytes: null }));

/** Goes back to a clean-up whose photo was taken while the app was ended. */
export function useCleanupRecovery(): void {
  useEffect(() => {
    recoverPhoto().then(
      (bytes) => {
        if (!bytes) return;
        useTaken.setState({ bytes });
        router.navigate('/cleanup');
      },
      // The photo is lost, so the surfer is taken back to where they can take another.
      () => router.navigate('/cleanup'),
    );
  }, []);
}
