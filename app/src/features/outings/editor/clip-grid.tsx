import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { usePageWidth } from '@/ui/page-size';
import { Bone, Skeleton } from '@/ui/skeleton';
import { contentWidth, space, useIsWide } from '@/ui/theme';
import { ClipTile, PlayButton } from './clip-tile';
import type { EditableClip } from './editable-clip';
import { riderNumbers } from './stacking';

interface GridSection {
  key: string;
  header: ReactNode;
  clips: EditableClip[];
}

export interface Selection {
  ids: ReadonlySet<string>;
  set: (ids: string[]) => void;
}

export function useSelection(): Selection {
  const [ids, setIds] = useState<ReadonlySet<string>>(new Set());
  return { ids, set: (chosen) => setIds(new Set(chosen)) };
}

type GridRow = { key: string; header: ReactNode } | { key: string; clips: (EditableClip | undefined)[] };

function rowsOf({ key, header, clips }: GridSection, columns: number): GridRow[] {
  const rows = Array.from({ length: Math.ceil(clips.length / columns) }, (_, row) => ({
    key: `${key}/${row}`,
    clips: Array.from({ length: columns }, (_, column) => clips[row * columns + column]),
  }));
  return [{ key, header }, ...rows];
}

const TILE_WIDTH = { phone: 125, wide: 190 };

function useColumns(): number {
  const wide = useIsWide();
  const width = Math.min(usePageWidth(), contentWidth.wide);
  return Math.max(2, Math.floor(width / (wide ? TILE_WIDTH.wide : TILE_WIDTH.phone)));
}

export function ClipGridSkeleton(): ReactNode {
  const wide = useIsWide();
  const columns = useColumns();
  return (
    <Skeleton>
      <View style={styles.header}>
        <Bone width="60%" height={45} />
      </View>
      <View style={[styles.row, wide && styles.inset]}>
        {Array.from({ length: columns }, (_, column) => (
          <View key={column} style={styles.cell}>
            <Bone aspectRatio={4 / 3} borderRadius={0} />
          </View>
        ))}
      </View>
    </Skeleton>
  );
}

/** Clips under their headers, to be selected. Only the rows near the screen exist, so only they ask for pictures. */
export function ClipGrid({
  sections,
  selection,
  onPlay,
}: {
  sections: GridSection[];
  selection: Selection;
  onPlay?: (id: string) => void;
}): ReactNode {
  const wide = useIsWide();
  const columns = useColumns();
  const riders = riderNumbers(sections.flatMap(({ clips }) => clips));
  const toggle = (id: string): void =>
    selection.set(
      selection.ids.has(id) ? [...selection.ids].filter((each) => each !== id) : [...selection.ids, id],
    );
  const rows = sections.flatMap((section) => rowsOf(section, columns));
  return (
    <FlatList
      data={rows}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={6}
      windowSize={3}
      renderItem={({ item, index }) =>
        'header' in item ? (
          <View style={[styles.header, 'clips' in (rows[index - 1] ?? {}) && styles.afterClips]}>
            {item.header}
          </View>
        ) : (
          <View style={[styles.row, wide && styles.inset]}>
            {item.clips.map((clip, column) => (
              <View key={clip?.id ?? column} style={styles.cell}>
                {clip && (
                  <ClipTile
                    clip={clip}
                    rider={riders.get(clip.stackId)}
                    selected={selection.ids.has(clip.id)}
                    onPress={() => toggle(clip.id)}
                  />
                )}
                {clip && onPlay && <PlayButton clip={clip} onPress={() => onPlay(clip.id)} />}
              </View>
            ))}
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  afterClips: { paddingTop: space.xl },
  row: { flexDirection: 'row', gap: 2 },
  inset: { paddingHorizontal: space.lg },
  cell: { flex: 1, minWidth: 0 },
});
