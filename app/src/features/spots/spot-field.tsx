import { searchSpots, spotName, spotRegion, type Spot } from '@surf/core/spots';
import { useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useLocale, useStrings } from '@/platform/i18n';
import { Field, TextField, useFieldStyles } from '@/ui/field';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { Loaded } from '@/ui/states';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { useSpot, useSpots } from './queries';
import { strings } from './strings';

interface Props {
  spotId: string | null;
  error?: string | null;
  onChange: (spot: Spot) => void;
}

/** Shows the chosen spot, and opens a search to change it. */
export function SpotField({ spotId, error, onChange }: Props): ReactNode {
  const t = useStrings(strings);
  const locale = useLocale();
  const styles = useFieldStyles();
  const spots = useSpots();
  const chosen = useSpot(spotId);
  const [search, setSearch] = useState<string | null>(null);
  const choose = (spot: Spot): void => {
    setSearch(null);
    onChange(spot);
  };
  return (
    <Field label={t.spot} error={error}>
      <Tap onPress={() => setSearch('')} style={[styles.box, { justifyContent: 'center' }]}>
        <Text color={chosen ? 'ink' : 'muted'}>{chosen?.label ?? t.choose}</Text>
      </Tap>
      {search !== null && (
        <Sheet fill title={t.choose} onClose={() => setSearch(null)}>
          <TextField label={t.search} value={search} onChangeText={setSearch} autoFocus />
          <Loaded query={spots}>
            {(all) => (
              <FlatList
                data={searchSpots(all, search)}
                keyboardShouldPersistTaps="handled"
                renderItem={({ item }) => (
                  <ListRow
                    title={spotName(item, locale)}
                    detail={spotRegion(item, locale)}
                    onPress={() => choose(item)}
                  />
                )}
              />
            )}
          </Loaded>
        </Sheet>
      )}
    </Field>
  );
}
