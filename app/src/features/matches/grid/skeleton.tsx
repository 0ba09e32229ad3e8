import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/ui/layout';
import { Bone, Skeleton } from '@/ui/skeleton';
import { radius, space, TARGET, useIsWide } from '@/ui/theme';
import { GAP, LINE_HEIGHTS, TILE_SHAPE } from './layout';

const ROWS = 6;

/** The toolbar and tiles of a grid that is on its way. `headed` leaves room for a session's heading. */
export function GridSkeleton({ headed }: { headed?: boolean }): ReactNode {
  const columns = useIsWide() ? 4 : 2;
  return (
    <Skeleton style={styles.grid}>
      <Row style={styles.toolbar}>
        <Bone width={84} height={38} borderRadius={radius.round} />
      </Row>
      {headed && (
        <Column gap="sm" justify="center" style={styles.heading}>
          <Bone width={110} height={20} />
          <Bone width={170} height={14} />
        </Column>
      )}
      {Array.from({ length: ROWS }, (_, row) => (
        <View key={row} style={styles.row}>
          {Array.from({ length: columns }, (_, column) => (
            <Column key={column} grow>
              <Bone aspectRatio={TILE_SHAPE} borderRadius={0} />
            </Column>
          ))}
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, overflow: 'hidden' },
  toolbar: { height: TARGET, paddingHorizontal: space.lg },
  heading: { height: LINE_HEIGHTS.heading + GAP, paddingHorizontal: space.lg },
  row: { flexDirection: 'row', gap: GAP, marginBottom: GAP },
});
