import { pagePath } from '@surf/core/accounts';
import type { ClipCard } from '@surf/core/clips';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFilmerName } from './filmer-name';
import { Tap } from './tap';
import { Text } from './text';
import { TARGET, useColors } from './theme';

interface Props extends Pick<ComponentProps<typeof Text>, 'kind' | 'color'> {
  filmer: ClipCard['filmer'];
}

export const openFilmerPage = (handle: string): void => router.push(pagePath(handle));

/** A filmer's name, which leads to their page if they have one. */
export function FilmerLink({ filmer, kind, color }: Props): ReactNode {
  const { sea } = useColors();
  const { handle } = filmer;
  const name = (
    <Text kind={kind} color={handle ? 'sea' : color} numberOfLines={1} style={styles.name}>
      {useFilmerName()(filmer)}
    </Text>
  );
  if (!handle) return name;
  return (
    <Tap role="link" onPress={() => openFilmerPage(handle)} style={styles.link}>
      {name}
      <ChevronRight size={16} color={sea} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1, pointerEvents: 'none' },
  // The target is of full height, and the line that it sits in is not.
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    flexShrink: 1,
    maxWidth: '100%',
    minHeight: TARGET,
    marginVertical: -12,
    zIndex: 1,
    pointerEvents: 'auto',
  },
});
