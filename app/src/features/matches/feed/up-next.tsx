import type { Tile } from '@surf/core/matches';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSpot } from '@/features/spots';
import { useFormat } from '@/platform/format';
import { Badge } from '@/ui/feedback';
import { SignedImage } from '@/ui/signed-image';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { radius, space } from '@/ui/theme';
import { useFeedStrings } from './strings';

const COLUMNS = 2;
const ROW_HEIGHT = 96;
const TITLE_HEIGHT = 24;

function Waiting({ tile: { cover }, onPress }: { tile: Tile; onPress: () => void }): ReactNode {
  const t = useFeedStrings();
  const time = useFormat().time(cover.recordedStart, useSpot(cover.spotId)?.timeZone);
  return (
    <Tap aria-label={t.skipTo(time)} onPress={onPress} style={styles.tile}>
      <SignedImage url={cover.thumbUrl} style={StyleSheet.absoluteFill} />
      <Badge onFootage label={time} />
    </Tap>
  );
}

/** The clips after this one, as many as fit in the room that a wide window has left. */
export function UpNext({ tiles, onSkip }: { tiles: Tile[]; onSkip: (by: number) => void }): ReactNode {
  const t = useFeedStrings();
  const [height, setHeight] = useState(0);
  const shown = tiles.slice(0, COLUMNS * Math.max(0, Math.floor((height - TITLE_HEIGHT) / ROW_HEIGHT)));
  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      {shown.length > 0 && (
        <View style={styles.grid}>
          <Text kind="label" color="muted" role="heading" aria-level={2} style={styles.title}>
            {t.upNext}
          </Text>
          {shown.map((tile, index) => (
            <View key={tile.key} style={styles.cell}>
              <Waiting tile={tile} onPress={() => onSkip(index + 1)} />
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, marginHorizontal: -2 },
  // Out of the flow, so that the tiles cannot add to the room that they were counted for.
  grid: { position: 'absolute', width: '100%', flexDirection: 'row', flexWrap: 'wrap' },
  title: { width: '100%', height: TITLE_HEIGHT, paddingHorizontal: 2 },
  cell: { width: `${100 / COLUMNS}%`, height: ROW_HEIGHT, padding: 2 },
  tile: {
    flex: 1,
    justifyContent: 'flex-end',
    padding: space.xs,
    borderRadius: radius.sm,
    overflow: 'hidden',
  },
});
