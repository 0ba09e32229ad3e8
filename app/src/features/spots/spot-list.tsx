import { distanceM, type Position } from '@surf/core/common';
import { searchSpots, spotName, spotRegion, spotsNear, type Spot } from '@surf/core/spots';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { lazy, Suspense, useMemo, useState, type ReactNode } from 'react';
import { FlatList, TextInput, View } from 'react-native';
import { useFormat } from '@/platform/format';
import { useLocale, useStrings } from '@/platform/i18n';
import { Button, IconButton } from '@/ui/button';
import { useFieldStyles } from '@/ui/field';
import { ListRow } from '@/ui/list-row';
import { EmptyState, Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { space, TARGET, themedStyles, useColors } from '@/ui/theme';
import { useSpots } from './queries';
import { strings } from './strings';

export const SuggestSheet = lazy(() => import('./suggest-sheet'));

interface SearchProps {
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
}

export function SpotSearch({ value, onChange, autoFocus }: SearchProps): ReactNode {
  const t = useStrings(strings);
  const field = useFieldStyles();
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.search}>
      <TextInput
        role="searchbox"
        aria-label={t.search}
        placeholder={t.search}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={[field.box, field.text, styles.input]}
      />
      <View style={styles.lens}>
        <Search size={20} color={colors.muted} />
      </View>
      {value ? (
        <IconButton icon={X} label={t.clearSearch} onPress={() => onChange('')} style={styles.clear} />
      ) : null}
    </View>
  );
}

interface RowProps {
  spot: Spot;
  /** Shows the distance from here. */
  from?: Position | null;
  onChoose: (spot: Spot) => void;
}

function SpotRow({ spot, from, onChoose }: RowProps): ReactNode {
  const locale = useLocale();
  const format = useFormat();
  const km = from ? distanceM(spot, from) / 1000 : null;
  return (
    <ListRow
      title={spotName(spot, locale)}
      detail={spotRegion(spot, locale)}
      trailing={
        km !== null && (
          <Text kind="small" color="muted">
            {format.number(km, km < 10 ? 1 : 0)} km
          </Text>
        )
      }
      onPress={() => onChoose(spot)}
    />
  );
}

/** The spots that match a search: nearest first, or with no position Japan's first. */
export function SpotList({ search, from, onChoose }: Omit<RowProps, 'spot'> & { search: string }): ReactNode {
  const t = useStrings(strings);
  const styles = useStyles();
  const spots = useSpots();
  const [suggesting, setSuggesting] = useState(false);
  const found = useMemo(() => {
    const all = spots.data ?? [];
    const abroad = (spot: Spot): number => Number(spot.countryCode !== 'JP');
    return searchSpots(
      from ? spotsNear(all, from, Infinity) : [...all].sort((a, b) => abroad(a) - abroad(b)),
      search,
    );
  }, [spots.data, from, search]);
  return (
    <Loaded query={spots}>
      {() => (
        <>
          <FlatList
            data={found}
            initialNumToRender={14}
            windowSize={5}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            renderItem={({ item }) => <SpotRow spot={item} from={from} onChoose={onChoose} />}
            ListEmptyComponent={<EmptyState icon={Search} title={t.noMatch} body={t.noMatchBody} />}
            ListFooterComponent={
              <Button
                kind="plain"
                icon={MapPinPlus}
                label={t.suggestSpot}
                onPress={() => setSuggesting(true)}
                style={styles.suggest}
              />
            }
          />
          <Suspense>
            {suggesting && (
              <SuggestSheet name={found.length > 0 ? '' : search} onClose={() => setSuggesting(false)} />
            )}
          </Suspense>
        </>
      )}
    </Loaded>
  );
}

const useStyles = themedStyles(() => ({
  search: { justifyContent: 'center' },
  input: { paddingLeft: 42, paddingRight: TARGET },
  lens: { position: 'absolute', left: 14, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
  suggest: { marginVertical: space.sm },
}));
