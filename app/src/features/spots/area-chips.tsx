import type { Position } from '@surf/core/common';
import { spotArea, spotsNear, type Spot } from '@surf/core/spots';
import { useMemo, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useLocale } from '@/platform/i18n';
import { Chip } from '@/ui/choices';
import { space } from '@/ui/theme';

const MOST_AREAS = 12;

interface Props {
  spots: Spot[];
  from: Position | null;
  search: string;
  onSearch: (text: string) => void;
}

/** The nearest surf areas, or with no position the largest. Each searches for its spots. */
export function AreaChips({ spots, from, search, onSearch }: Props): ReactNode {
  const locale = useLocale();
  const areas = useMemo(() => {
    const sizes = new Map<string, number>();
    for (const spot of from ? spotsNear(spots, from, Infinity) : spots) {
      const area = spotArea(spot, locale);
      sizes.set(area, (sizes.get(area) ?? 0) + 1);
    }
    return (from ? [...sizes] : [...sizes].sort((a, b) => b[1] - a[1])).slice(0, MOST_AREAS);
  }, [spots, from, locale]);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0 }}
      contentContainerStyle={{ gap: space.sm }}
    >
      {areas.map(([area]) => (
        <Chip
          key={area}
          label={area}
          selected={search === area}
          onPress={() => onSearch(search === area ? '' : area)}
        />
      ))}
    </ScrollView>
  );
}
