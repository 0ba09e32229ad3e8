import { cropRect, cropShapes, type CropShape, type Size } from '@surf/core/studio';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStrings } from '@/platform/i18n';
import { IconButton } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { radius, space, TARGET, themedStyles } from '@/ui/theme';
import { strings } from '../strings';

const GLYPH = 26;
const NUDGE = 0.1;

interface Props {
  source: Size;
  value: CropShape;
  onChange: (shape: CropShape) => void;
  onMove: (share: number) => void;
}

export function CropPicker({ source, value, onChange, onMove }: Props): ReactNode {
  const styles = useStyles();
  const t = useStrings(strings);
  const chosen = cropRect(source, value);
  const sideways = chosen.width < source.width;
  return (
    <Column>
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
      {(sideways || chosen.height < source.height) && (
        <Row gap="xs">
          <IconButton
            icon={sideways ? ArrowLeft : ArrowUp}
            label={sideways ? t.cropLeft : t.cropUp}
            onPress={() => onMove(-NUDGE)}
          />
          <Text kind="small" color="muted" center style={{ flex: 1 }}>
            {t.dragCrop}
          </Text>
          <IconButton
            icon={sideways ? ArrowRight : ArrowDown}
            label={sideways ? t.cropRight : t.cropDown}
            onPress={() => onMove(NUDGE)}
          />
        </Row>
      )}
    </Column>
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
