import { spotName, type Pin, type Spot } from '@surf/core/spots';
import Video from 'lucide-react-native/icons/video';
import Waves from 'lucide-react-native/icons/waves';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale, useStrings } from '@/platform/i18n';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { radius, TARGET, themedStyles, useColors } from '@/ui/theme';
import { strings } from '../strings';

interface Props {
  pin: Pin<Spot>;
  /** The spot that the surfer is at. */
  current: boolean;
  filming?: { now: boolean };
  onPress: () => void;
}

export function SpotPin({ pin: { spot, count, named }, current, filming, onPress }: Props): ReactNode {
  const t = useStrings(strings);
  const styles = useStyles();
  const colors = useColors();
  const name = spotName(spot, useLocale());
  const ink = current ? 'onAccent' : 'onSea';
  const label = [
    count > 1 ? t.cluster(name, count) : name,
    filming && (filming.now ? t.filmingNow : t.filmingSoon),
  ];
  return (
    <View style={styles.frame}>
      <Tap aria-label={label.filter(Boolean).join(', ')} onPress={onPress} style={styles.target}>
        <View style={[styles.disc, current && styles.current]}>
          {count > 1 ? (
            <Text kind="label" color={ink} allowFontScaling={false}>
              {count}
            </Text>
          ) : (
            <Waves size={16} strokeWidth={2.4} color={colors[ink]} />
          )}
        </View>
        {filming && (
          <View style={[styles.camera, filming.now && styles.rolling]}>
            <Video size={12} strokeWidth={2.6} color={filming.now ? colors.surface : colors.good} />
          </View>
        )}
      </Tap>
      {named && (count === 1 || current) && (
        <Text aria-hidden kind="tiny" numberOfLines={1} allowFontScaling={false} style={styles.name}>
          {name}
        </Text>
      )}
    </View>
  );
}

export function YouAreHere(): ReactNode {
  const styles = useStyles();
  return (
    <View role="img" aria-label={useStrings(strings).you} style={styles.halo}>
      <View style={styles.dot} />
    </View>
  );
}

const LOCATION_BLUE = '#1A73E8';
const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const useStyles = themedStyles((colors) => ({
  // Large enough to hold the name, since a phone's map clips a marker to its own box.
  frame: { ...centred, width: 128, height: 76, pointerEvents: 'box-none' },
  target: { ...centred, width: TARGET, height: TARGET },
  disc: {
    ...centred,
    width: 32,
    height: 32,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.sea,
    boxShadow: '0 1px 4px rgba(4, 14, 19, 0.35)',
  },
  current: { backgroundColor: colors.accent },
  camera: {
    ...centred,
    position: 'absolute',
    top: 0,
    right: -2,
    width: 22,
    height: 22,
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: colors.good,
    backgroundColor: colors.surface,
  },
  rolling: { borderColor: colors.surface, backgroundColor: colors.good },
  name: {
    position: 'absolute',
    bottom: 2,
    maxWidth: 120,
    paddingHorizontal: 5,
    paddingVertical: 1,
    fontWeight: '700',
    borderRadius: radius.sm,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  halo: {
    ...centred,
    width: 52,
    height: 52,
    borderRadius: radius.round,
    backgroundColor: `${LOCATION_BLUE}30`,
    pointerEvents: 'none',
  },
  dot: {
    width: 18,
    height: 18,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: '#FFFFFF',
    backgroundColor: LOCATION_BLUE,
  },
}));
