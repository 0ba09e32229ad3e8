import type { Spot } from '@surf/core/spots';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useStrings } from '@/platform/i18n';
import { Field, useFieldStyles } from '@/ui/field';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { useSpot } from './queries';
import { SpotChooser } from './spot-chooser';
import { strings } from './strings';

interface Props {
  spotId: string | null;
  label?: string;
  error?: string | null;
  onChange: (spot: Spot) => void;
}

/** Shows the chosen spot, and opens a search to change it. */
export function SpotField({ spotId, label, error, onChange }: Props): ReactNode {
  const t = useStrings(strings);
  const styles = useFieldStyles();
  const colors = useColors();
  const chosen = useSpot(spotId);
  const [choosing, setChoosing] = useState(false);
  return (
    <Field label={label ?? t.spot} error={error}>
      <Tap
        onPress={() => setChoosing(true)}
        style={[styles.box, error ? styles.wrong : null, { flexDirection: 'row', alignItems: 'center' }]}
      >
        <Text color={chosen ? 'ink' : 'muted'} style={{ flex: 1 }}>
          {chosen?.label ?? t.choose}
        </Text>
        <ChevronDown size={20} color={colors.muted} />
      </Tap>
      {choosing && <SpotChooser from={chosen} onChoose={onChange} onClose={() => setChoosing(false)} />}
    </Field>
  );
}
