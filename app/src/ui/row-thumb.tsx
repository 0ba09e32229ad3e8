import type { ReactNode } from 'react';
import { Column, Row } from './layout';
import { SignedImage } from './signed-image';
import { Bone, Skeleton } from './skeleton';
import { radius, space } from './theme';

const shape = { width: 80, height: 56, borderRadius: radius.sm };

/** A clip's picture at the start of a list row. */
export const RowThumb = ({ url }: { url: string | null }): ReactNode => (
  <SignedImage url={url} style={shape} />
);

/** Holds the place of a few such rows. */
export const RowThumbsSkeleton = (): ReactNode => (
  <Skeleton style={{ gap: space.lg, paddingVertical: space.sm }}>
    {[0, 1, 2].map((row) => (
      <Row key={row} gap="md">
        <Bone {...shape} />
        <Column grow gap="sm">
          <Bone width="40%" height={16} />
          <Bone width="60%" height={14} />
        </Column>
      </Row>
    ))}
  </Skeleton>
);
