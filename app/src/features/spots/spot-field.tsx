import type { Spot } from '@surf/core/spots';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useStrings } from '@/platform/i18n';
import { Field, useFieldStyles } from '@/ui/field';
import { Sheet } from '@/ui/sheet';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { useSpot } from './queries';
import { SpotList, SpotSearch } from './spot-list';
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
  const [search, setSearch] = useState<string | null>(null);
  const choose = (spot: Spot): void => {
    setSearch(null);
    onChange(spot);
  };
  return (
    <Field label={label ?? t.spot} error={error}>
      <Tap
        onPress={() => setSearch('')}
        style={[styles.box, error ? styles.wrong : null, { flexDirection: 'row', alignItems: 'center' }]}
      >
        <Text color={chosen ? 'ink' : 'muted'} style={{ flex: 1 }}>
          {chosen?.label ?? t.choose}
        </Text>
        <ChevronDown size={20} color={colors.muted} />
      </Tap>
      {search !== null && (
        <Sheet fill title={t.choose} onClose={() => setSearch(null)}>
          <SpotSearch value={search} onChange={setSearch} autoFocus />
          <SpotList search={search} from={chosen} onChoose={choose} />
        </Sheet>
      )}
    </Field>
  );
}
