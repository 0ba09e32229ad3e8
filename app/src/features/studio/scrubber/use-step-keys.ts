import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';

const FRAMES: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1, Home: -Infinity, End: Infinity };

/** The arrow keys step wherever the focus is, and by ten with Shift. A held key waits while `behind`. */
export function useStepKeys(step: (frames: number) => void, behind: boolean): void {
  const waiting = useRef(behind);
  useEffect(() => void (waiting.current = behind), [behind]);
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'web') return;
      const onKey = (event: KeyboardEvent): void => {
        const frames = FRAMES[event.key];
        const inSheet = event.target instanceof Element && event.target.closest('[aria-modal]');
        if (!frames || inSheet || event.altKey || event.metaKey || event.ctrlKey) return;
        event.preventDefault();
        if (!(event.repeat && waiting.current)) step(event.shiftKey ? frames * 10 : frames);
      };
      window.addEventListener('keydown', onKey);
      return () => window.removeEventListener('keydown', onKey);
    }, [step]),
  );
}
