import type { ClipSample } from '@surf/core/log';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/platform/i18n';
import { SignedImage } from './signed-image';
import { uiStrings } from './strings';
import { Tap } from './tap';
import { Text } from './text';
import { overFootage, radius } from './theme';

interface Props {
  sample: ClipSample;
  /** For screen readers, which add each picture's number to it. */
  label: string;
  /** With no id when the picture that stands for the rest is pressed. */
  onPress: (clipId?: string) => void;
}

/** The first few of some clips side by side, the last saying how many more there are. */
export function ThumbRow({ sample: { clips, clipCount }, label, onPress }: Props): ReactNode {
  const t = useStrings(uiStrings);
  const more = clipCount - clips.length;
  if (clips.length === 0) return null;
  return (
    <View style={[styles.row, { aspectRatio: clips.length > 1 ? 2.9 : 2.2 }]}>
      {clips.map(({ id, thumbUrl }, index) => {
        const rest = more > 0 && index === clips.length - 1;
        return (
          <Tap
            key={id}
            aria-label={rest ? `+${more}, ${t.seeAll(clipCount)}` : `${label} ${index + 1}`}
            onPress={() => onPress(rest ? undefined : id)}
            style={styles.cell}
          >
            <SignedImage url={thumbUrl} style={styles.cell} />
            {rest && (
              <View aria-hidden style={[StyleSheet.absoluteFill, styles.more]}>
                <Text kind="title" style={{ color: overFootage.ink }}>
                  +{more}
                </Text>
              </View>
            )}
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 2, borderRadius: radius.md, overflow: 'hidden' },
  cell: { flex: 1 },
  more: { alignItems: 'center', justifyContent: 'center', backgroundColor: overFootage.scrim },
});
