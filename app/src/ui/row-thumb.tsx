import type { ReactNode } from 'react';
import { SignedImage } from './signed-image';
import { radius } from './theme';

/** A clip's picture at the start of a list row. */
export const RowThumb = ({ url }: { url: string | null }): ReactNode => (
  <SignedImage url={url} style={{ width: 80, height: 56, borderRadius: radius.sm }} />
);
