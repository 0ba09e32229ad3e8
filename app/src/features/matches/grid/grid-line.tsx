import { spotName } from '@surf/core/spots';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSpots } from '@/features/spots';
import { useLocale, useStrings } from '@/platform/i18n';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { space, useColors } from '@/ui/theme';
import { strings } from '../strings';
import type { Entry, Group } from './entries';

function Heading({ title, detail, level }: { title: string; detail?: string; level: 2 | 3 }): ReactNode {
  return (
    <View style={styles.heading}>
      <Text kind={level === 2 ? 'title' : 'strong'} role="heading" aria-level={level} numberOfLines={1}>
        {title}
      </Text>
      {detail ? (
        <Text kind="small" color="muted" numberOfLines={1}>
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

function NearMissHeading({ group }: { group: Group }): ReactNode {
  const t = useStrings(strings);
  const locale = useLocale();
  const spotIds = new Set(group.nearMisses?.map((clip) => clip.spotId));
  const names = useSpots()
    .data?.filter(({ id }) => spotIds.has(id))
    .map((spot) => spotName(spot, locale));
  return <Heading level={3} title={t.nearMisses} detail={names && t.nearMissesAt(names.join(' / '))} />;
}

/** A full-width cell between tiles. */
export function GridLine({
  entry,
  onToggleFold,
}: {
  entry: Exclude<Entry, { kind: 'tile' }>;
  onToggleFold: (group: Group) => void;
}): ReactNode {
  const t = useStrings(strings);
  const colors = useColors();
  if (entry.kind === 'fold') {
    const Chevron = entry.open ? ChevronUp : ChevronDown;
    return (
      <Tap aria-expanded={entry.open} onPress={() => onToggleFold(entry.group)} style={styles.fold}>
        <Text kind="strong" color="muted">
          {t.folded(entry.clipCount)}
        </Text>
        <Chevron size={20} color={colors.muted} />
      </Tap>
    );
  }
  if (entry.kind === 'nearMisses') return <NearMissHeading group={entry.group} />;
  if (entry.kind !== 'heading') return <Heading level={3} {...t.parts[entry.kind]} />;
  return entry.group.heading && <Heading level={2} {...entry.group.heading} />;
}

const styles = StyleSheet.create({
  heading: { flex: 1, justifyContent: 'flex-end', paddingHorizontal: space.lg, paddingBottom: 6 },
  fold: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingHorizontal: space.lg },
});
