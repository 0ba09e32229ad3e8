import type { ReactNode } from 'react';
import { OutingScreen } from '@/features/outings';
import { MissingOriginals } from '@/features/uploads';

/** An outing in My uploads, with the way to finish its upload. */
export const OwnOutingScreen = (): ReactNode => (
  <OutingScreen uploadNotice={(clips) => <MissingOriginals clips={clips} />} />
);
