import { ART_STYLES, type ArtStyle } from '@surf/core/art';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStyleNames } from '@/features/studio';
import { useStrings } from '@/platform/i18n';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { radius, space, themedStyles, useIsCramped } from '@/ui/theme';
import duotone from '../../../assets/art/duotone.jpg';
import midCentury from '../../../assets/art/mid-century.jpg';
import minimal from '../../../assets/art/minimal.jpg';
import pastel from '../../../assets/art/pastel.jpg';
import ukiyoE from '../../../assets/art/ukiyo-e.jpg';
import { artStrings } from './strings';

const samples: Record<ArtStyle, number> = {
  'ukiyo-e': ukiyoE,
  'mid-century': midCentury,
  pastel,
  minimal,
  duotone,
};

interface Props {
  value: ArtStyle;
  disabled: boolean;
  onChange: (style: ArtStyle) => void;
}

/** Two rows of three: the five styles, then what the chosen one is. */
export function StylePicker({ value, disabled, onChange }: Props): ReactNode {
  const t = useStrings(artStrings);
  const names = useStyleNames();
  const styles = useStyles();
  const cell = { width: useIsCramped() ? '50%' : '33.33%', gap: 2 } as const;
  return (
    <View role="radiogroup" aria-label={t.style} style={styles.grid}>
      {ART_STYLES.map((style) => (
        <Tap
          key={style}
          role="radio"
          aria-checked={style === value}
          disabled={disabled}
          onPress={() => onChange(style)}
          style={cell}
        >
          <View style={[styles.ring, style === value && styles.chosen]}>
            <Image accessibilityLabel="" source={samples[style]} style={styles.sample} />
          </View>
          <Text kind="label" center color={style === value ? 'ink' : 'muted'}>
            {names[style]}
          </Text>
        </Tap>
      ))}
      <View style={[cell, styles.about]}>
        <Text kind="small" color="muted" aria-live="polite">
          {t.aboutStyle[value]}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm },
  about: { padding: space.xs },
  ring: { padding: 2, borderWidth: 3, borderRadius: radius.md, borderColor: 'transparent' },
  chosen: { borderColor: colors.sea },
  sample: { width: '100%', aspectRatio: 1.2, borderRadius: radius.md - 5 },
}));
