import { lazy } from 'react';

/** Loaded where it is shown, with the animation library that it needs. */
export const Wave = lazy(async () => ({ default: (await import('../screens')).Wave }));
