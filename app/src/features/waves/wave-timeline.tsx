import type { Wave } from '@surf/core/waves';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useFormat } from '@/platform/format';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { themedStyles } from '@/ui/theme';

interface Props {
  startAt: string;
  endAt: string;
  timeZone: string | undefined;
  waves: Wave[];
  chosenId: string | undefined;
  onChoose: (id: string) => void;
}

/**
 * A bar for each wave, as tall as its ride was long. A tap chooses the nearest.
 * Keyboards and screen readers have the list of waves instead.
 */
export function WaveTimeline({ startAt, endAt, timeZone, waves, chosenId, onChoose }: Props): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const [from, to] = [Date.parse(startAt), Date.parse(endAt)];
  const longest = Math.max(...waves.map(({ distanceM }) => distanceM));
  const places = waves.map((wave) => ((Date.parse(wave.startAt) - from) / (to - from)) * 100);
  return (
    <Column aria-hidden gap="xs">
      <View style={styles.plot}>
        {waves.map(({ id, distanceM }, index) => {
          const place = places[index] ?? 0;
          const left = (place + (places[index - 1] ?? -place)) / 2;
          const width = (place + (places[index + 1] ?? 200 - place)) / 2 - left;
          return (
            <Pressable
              key={id}
              tabIndex={-1}
              onPress={() => onChoose(id)}
              style={[styles.reach, { left: `${left}%`, width: `${width}%` }]}
            >
              <View
                style={[
                  styles.bar,
                  id === chosenId && styles.chosen,
                  { left: `${((place - left) / width) * 100}%`, height: `${(distanceM / longest) * 100}%` },
                ]}
              />
            </Pressable>
          );
        })}
      </View>
      <Row justify="space-between">
        {[from, (from + to) / 2, to].map((time) => (
          <Text key={time} kind="small" color="muted" style={styles.time}>
            {format.time(new Date(time), timeZone)}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  plot: { height: 64, borderBottomWidth: 2, borderColor: colors.line },
  reach: { position: 'absolute', top: 0, bottom: 0 },
  bar: {
    position: 'absolute',
    bottom: 0,
    width: 5,
    marginLeft: -2.5,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.sea,
  },
  chosen: { backgroundColor: colors.accent },
  time: { flexShrink: 1 },
}));
