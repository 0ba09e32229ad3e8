import { compassName, compassPointSchema, wholeKnots, windIn, type CompassPoint } from '@surf/core/forecasts';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWindUnit, WindArrow } from '@/features/forecasts';
import { useLocale, useStrings } from '@/platform/i18n';
import { IconButton } from '@/ui/button';
import { Field } from '@/ui/field';
import { Row } from '@/ui/layout';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { radius, space, TARGET, themedStyles, useColors } from '@/ui/theme';
import { strings } from './strings';

interface StepperProps {
  label: string;
  value: number | null;
  /** Where the first step up from "any" lands. */
  start: number;
  max: number;
  onChange: (value: number | null) => void;
}

/** Takes and gives knots, and steps in the person's own unit. */
export function WindStepper({ label, value, start, max, onChange }: StepperProps): ReactNode {
  const t = useStrings(strings);
  const styles = useStyles();
  const unit = useWindUnit();
  const shown = windIn(unit, value ?? 0);
  const knots = (speed: number): number => Math.min(max, wholeKnots(unit, speed));
  return (
    <Row wrap gap="xs" role="group" aria-label={label}>
      <Text kind="strong" style={styles.name}>
        {label}
      </Text>
      <IconButton
        kind="secondary"
        icon={Minus}
        label={t.less(label)}
        disabled={value === null}
        onPress={() => onChange(shown > 1 ? knots(shown - 1) : null)}
      />
      <Text
        kind="title"
        center
        aria-live="polite"
        color={value === null ? 'muted' : 'ink'}
        style={styles.knots}
      >
        {value === null ? t.any : `${shown} ${unit}`}
      </Text>
      <IconButton
        kind="secondary"
        icon={Plus}
        label={t.more(label)}
        disabled={value === max}
        onPress={() => onChange(value === null ? start : knots(shown + 1))}
      />
    </Row>
  );
}

const ROSE = [
  ['NW', 'N', 'NE'],
  ['W', null, 'E'],
  ['SW', 'S', 'SE'],
] as const;

/** The eight points as they lie on a map, each with the way its wind blows. */
export function CompassRose({
  value,
  onChange,
}: {
  value: CompassPoint[];
  onChange: (value: CompassPoint[]) => void;
}): ReactNode {
  const t = useStrings(strings);
  const locale = useLocale();
  const styles = useStyles();
  const colors = useColors();
  const points = compassPointSchema.options;
  const cell = (point: CompassPoint | null): ReactNode => {
    if (!point) return <View key="centre" style={styles.grow} />;
    const chosen = value.includes(point);
    return (
      <Tap
        key={point}
        role="checkbox"
        aria-checked={chosen}
        onPress={() => onChange(points.filter((each) => (each === point ? !chosen : value.includes(each))))}
        style={[styles.point, chosen && { backgroundColor: colors.sea }]}
      >
        <WindArrow
          fromDeg={points.indexOf(point) * 45}
          size={18}
          color={chosen ? colors.onSea : colors.sea}
        />
        <Text kind="strong" color={chosen ? 'onSea' : 'ink'}>
          {compassName(point)[locale]}
        </Text>
      </Tap>
    );
  };
  return (
    <Field label={t.direction}>
      {ROSE.map((row) => (
        <Row key={row[0]} gap="xs">
          {row.map(cell)}
        </Row>
      ))}
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  grow: { flex: 1 },
  name: { flex: 1, minWidth: 120 },
  knots: { minWidth: 72, fontVariant: ['tabular-nums'] },
  point: {
    flex: 1,
    minHeight: TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.xs,
    borderRadius: radius.md,
    backgroundColor: colors.sunken,
  },
}));
