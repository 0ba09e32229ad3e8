import { useEffect, useRef } from 'react';
import type * as Native from './desktop';

export const useDesktopInput: typeof Native.useDesktopInput = (input) => {
  const latest = useRef(input);
  latest.current = input;
  const active = input !== null;
  useEffect(() => {
    if (!active) return;
    const onKey = (event: KeyboardEvent): void => {
      const run = latest.current?.shortcuts[event.key.toLowerCase()];
      const pressesButton = event.key === ' ' && document.activeElement?.matches('button');
      if (!run || pressesButton || event.altKey || event.metaKey || event.ctrlKey) return;
      event.preventDefault();
      run();
    };
    // Browsers report a pinch on a trackpad as the wheel with Control held.
    const onWheel = (event: WheelEvent): void => {
      if (!event.ctrlKey) return;
      event.preventDefault();
      latest.current?.zoomBy(Math.exp(-event.deltaY / 100));
    };
    const listening = new AbortController();
    window.addEventListener('keydown', onKey, { signal: listening.signal });
    window.addEventListener('wheel', onWheel, { signal: listening.signal, passive: false });
    return () => listening.abort();
  }, [active]);
};

/** A browser fetches only a video's header until it plays, and goes on fetching one that has left the page. */
export const bufferAhead: typeof Native.bufferAhead = (view) => {
  const video = view?.nativeRef.current as HTMLVideoElement | undefined;
  if (!video) return;
  video.preload = 'auto';
  // expo-video starts listening only after the element has begun to load, and can miss how that ended.
  if (video.error || video.readyState >= video.HAVE_FUTURE_DATA) video.load();
  return () => {
    video.onerror = null;
    video.removeAttribute('src');
    video.load();
  };
};
