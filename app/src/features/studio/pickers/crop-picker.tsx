import { cropRect, cropShapes, type CropShape, type Size } from '@surf/core/studio';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStrings } from '@/platform/i18n';
import { Column, Row } from '@/ui/layout';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { radius, space, TARGET, themedStyles } from '@/ui/theme';
import { strings } from '../strings';

const GLYPH = 26;

interface Props {
  source: Size;
  value: CropShape;
  onChange: (shape: CropShape) => void;
}

export function CropPicker({ source, value, onChange }: Props): ReactNode {
  const styles = useStyles();
  const t = useStrings(strings);
  return (
    <Row wrap role="radiogroup" aria-label={t.crop} gap="xs" align="stretch">
      {cropShapes.map((shape) => {
        const { width, height } = cropRect(source, shape);
        const scale = GLYPH / Math.max(width, height);
        return (
          <Tap
            key={shape}
            role="radio"
            aria-checked={shape === value}
            onPress={() => onChange(shape)}
            style={[styles.option, shape === value && styles.chosenOption]}
          >
            <Column justify="center" style={{ height: GLYPH }}>
              <View
                style={[
                  styles.glyph,
                  shape === value && styles.chosenGlyph,
                  { width: width * scale, height: height * scale },
                ]}
              />
            </Column>
            <Text kind="tiny" center color={shape === value ? 'ink' : 'muted'}>
              {t.crops[shape]}
            </Text>
          </Tap>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  option: {
    flex: 1,
    minWidth: TARGET,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  chosenOption: { backgroundColor: colors.sunken },
  glyph: { borderWidth: 2, borderRadius: 3, borderColor: colors.muted },
  chosenGlyph: { borderColor: colors.ink },
}));
