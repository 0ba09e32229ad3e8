import { STRIP_FRAMES } from '@surf/core/clips';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { RESTING_FRAME, STRIP_LOOP_MS, type StripProps } from './strip-timing';

/** Animating the image element itself lets the compositor do it all, at the image's own resolution. */
export function Strip({ url, width, height, moving, onError }: StripProps): ReactNode {
  const image = useRef<HTMLImageElement>(null);
  const [loaded, setLoaded] = useState(false);
  useEffect(() => {
    if (!moving || !loaded) return;
    const animation = image.current?.animate(
      { transform: ['translateX(0)', 'translateX(-100%)'] },
      { duration: STRIP_LOOP_MS, easing: `steps(${STRIP_FRAMES})`, iterations: Infinity },
    );
    return () => animation?.cancel();
  }, [moving, loaded]);
  const transform = `translateX(${-RESTING_FRAME * width}px)`;
  return (
    <img
      ref={image}
      src={url}
      alt=""
      decoding="async"
      draggable={false}
      onLoad={() => setLoaded(true)}
      onError={onError}
      style={{ width: width * STRIP_FRAMES, height, transform, visibility: loaded ? 'visible' : 'hidden' }}
    />
  );
}
