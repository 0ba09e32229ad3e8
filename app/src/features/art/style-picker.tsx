import { ART_STYLES, type ArtStyle, type PreviewOrder } from '@surf/core/art';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStyleNames } from '@/features/studio';
import { useStrings } from '@/platform/i18n';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { radius, space, themedStyles, useIsCramped } from '@/ui/theme';
import { usePreview } from './queries';
import { artStrings } from './strings';

interface ChoiceProps {
  order: PreviewOrder;
  chosen: boolean;
  disabled: boolean;
  onChoose: () => void;
}

/** The surfer's own frame in one style. Choosing a style whose preview failed asks for it again. */
function Choice({ order, chosen, disabled, onChoose }: ChoiceProps): ReactNode {
  const t = useStrings(artStrings);
  const names = useStyleNames();
  const styles = useStyles();
  const { data, isError, isPaused, refetch } = usePreview(order);
  const choose = (): void => {
    onChoose();
    if (isError) void refetch();
  };
  return (
    <Tap role="radio" aria-checked={chosen} disabled={disabled} onPress={choose} style={{ gap: 2 }}>
      <View style={[styles.ring, chosen && styles.chosen]}>
        <View style={styles.sample}>
          {data ? (
            <Image accessibilityLabel="" source={{ uri: data.imageUrl }} style={StyleSheet.absoluteFill} />
          ) : isError || isPaused ? (
            <Text kind="tiny" color="muted" center>
              {t.noPreview}
            </Text>
          ) : (
            <ActivityIndicator aria-hidden color={styles.chosen.borderColor} />
          )}
        </View>
      </View>
      <Text kind="label" center color={chosen ? 'ink' : 'muted'}>
        {names[order.style]}
      </Text>
    </Tap>
  );
}

interface Props {
  frame: Omit<PreviewOrder, 'style'>;
  value: ArtStyle;
  disabled: boolean;
  onChange: (style: ArtStyle) => void;
}

/** Two rows of three: the five styles, then what the chosen one is. */
export function StylePicker({ frame, value, disabled, onChange }: Props): ReactNode {
  const t = useStrings(artStrings);
  const styles = useStyles();
  const cell = { width: useIsCramped() ? '50%' : '33.33%' } as const;
  return (
    <View role="radiogroup" aria-label={t.style} style={styles.grid}>
      {ART_STYLES.map((style) => (
        <View key={style} style={cell}>
          <Choice
            order={{ ...frame, style }}
            chosen={style === value}
            disabled={disabled}
            onChoose={() => onChange(style)}
          />
        </View>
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
  sample: {
    width: '100%',
    aspectRatio: 1.2,
    borderRadius: radius.md - 5,
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.sunken,
  },
}));
