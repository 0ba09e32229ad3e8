import { instantOf } from '@surf/core/uploads';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { Badge } from '@/ui/feedback';
import { Column, Row } from '@/ui/layout';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { overFootage, radius, space, TARGET, themedStyles, useColors } from '@/ui/theme';
import { ClipPicture } from './clip-picture';
import type { EditableClip } from './editable-clip';
import { strings } from './strings';

interface Props {
  clip: EditableClip;
  /** Its stack's number, counted from 1. */
  rider: number | undefined;
  selected: boolean;
  onPress: () => void;
}

export function ClipTile({ clip, rider, selected, onPress }: Props): ReactNode {
  const t = useStrings(strings);
  const styles = useStyles();
  const colors = useColors();
  const format = useFormat();
  const time = clip.stamp ? format.time(instantOf(clip.stamp, clip.timeZone), clip.timeZone) : t.noTime;
  const label = [clip.fileName, time, rider && t.rider(rider), clip.badge?.label, clip.caption];
  return (
    <Tap
      role="checkbox"
      aria-checked={selected}
      aria-label={label.filter(Boolean).join(', ')}
      onPress={onPress}
    >
      <ClipPicture>
        {clip.picture}
        <View style={[styles.cover, clip.faded && styles.faded, selected && styles.chosen]}>
          <Row justify="space-between" align="flex-start">
            <View style={styles.shrink}>{rider ? <Badge onFootage label={t.rider(rider)} /> : null}</View>
            <View style={[styles.tick, selected && styles.ticked]}>
              {selected && <Check size={14} strokeWidth={3} color={colors.onSea} />}
            </View>
          </Row>
          <Badge onFootage label={time} />
        </View>
      </ClipPicture>
      <Column style={styles.caption}>
        {clip.badge && (
          <Text kind="label" color={clip.badge.tone}>
            {clip.badge.label}
          </Text>
        )}
        <Text kind="tiny" color="muted" numberOfLines={clip.caption ? 2 : 1}>
          {clip.caption ??
            [clip.durationS > 0 && format.length(clip.durationS), clip.fileName].filter(Boolean).join(' · ')}
        </Text>
      </Column>
    </Tap>
  );
}

/** Lies over a tile's picture, beside the tile in the tree, since a checkbox cannot hold a button. */
export function PlayButton({ clip, onPress }: Pick<Props, 'clip' | 'onPress'>): ReactNode {
  const t = useStrings(strings);
  const styles = useStyles();
  return (
    <View style={styles.overPicture}>
      <Tap aria-label={t.playClip(clip.fileName)} onPress={onPress} style={styles.playTarget}>
        <View style={styles.play}>
          <Play size={16} color={overFootage.ink} fill={overFootage.ink} />
        </View>
      </Tap>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  cover: {
    position: 'absolute',
    inset: 0,
    padding: 2,
    borderWidth: 3,
    borderColor: 'transparent',
    justifyContent: 'space-between',
  },
  faded: { backgroundColor: `${colors.ground}99` },
  chosen: { borderColor: colors.sea, backgroundColor: `${colors.sea}33` },
  overPicture: {
    position: 'absolute',
    width: '100%',
    aspectRatio: 4 / 3,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  playTarget: {
    width: TARGET,
    height: TARGET,
    padding: space.xs,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
  },
  play: { padding: space.sm, borderRadius: radius.round, backgroundColor: overFootage.scrim },
  shrink: { flexShrink: 1 },
  tick: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: overFootage.ink,
    backgroundColor: `${overFootage.ground}40`,
  },
  ticked: { backgroundColor: colors.sea },
  caption: { paddingHorizontal: space.xs, paddingTop: space.xs, paddingBottom: space.sm },
}));
