import { clipProblems } from '@surf/core/clips';
import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useLocale, useStrings } from '@/platform/i18n';
import { Column } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import type { LeftGroup } from './left-out';
import { strings } from './strings';

interface Section {
  title: string;
  advice?: string;
  names: string[];
  count: number;
}

/** The groups in words, with what may be lost footage first. */
export function useLeftSections(groups: LeftGroup[]): Section[] {
  const t = useStrings(strings);
  const locale = useLocale();
  const order = Object.keys(t.kinds);
  const isKind = (why: string): why is keyof typeof t.kinds => why in t.kinds;
  const advice: Record<string, string | undefined> = t.advice;
  return groups
    .map(({ why, ...group }) =>
      isKind(why)
        ? { ...group, kind: why, advice: advice[why] }
        : { ...group, kind: 'refused' as const, advice: clipProblems[why][locale] },
    )
    .sort((a, b) => order.indexOf(a.kind) - order.indexOf(b.kind))
    .map(({ kind, ...section }) => ({ ...section, title: t.kinds[kind](section.count) }));
}

const NAMES_IN_A_LINE = 3;

/** The first few of a section's names, and how many more it has. */
export function useFewNames(): (section: Pick<Section, 'names' | 'count'>) => string {
  const t = useStrings(strings);
  return ({ names, count }) => {
    const few = names.slice(0, NAMES_IN_A_LINE);
    return few.length > 0 ? t.names(few, count - few.length) : '';
  };
}

interface Props {
  groups: LeftGroup[];
  /** The names of the videos that the server has verified. */
  held?: string[];
  onClose: () => void;
}

export function FilesSheet({ groups, held = [], onClose }: Props): ReactNode {
  const t = useStrings(strings);
  const onServer: Section = { title: t.onServer(held.length), names: held, count: held.length };
  const sections = [...useLeftSections(groups), ...(held.length > 0 ? [onServer] : [])];
  return (
    <Sheet fill title={held.length > 0 ? t.allFiles : t.notUploaded} onClose={onClose}>
      <FlatList
        data={sections}
        tabIndex={0}
        renderItem={({ item: { title, advice, names, count } }) => (
          <Column gap="xs" style={{ paddingBottom: space.lg }}>
            <Text kind="strong">{title}</Text>
            {advice && <Text kind="small">{advice}</Text>}
            <Text kind="small" color="muted" selectable>
              {[...names, ...(count > names.length ? [t.more(count - names.length)] : [])].join('\n')}
            </Text>
          </Column>
        )}
      />
    </Sheet>
  );
}
