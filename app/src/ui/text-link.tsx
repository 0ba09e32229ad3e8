import type { ReactNode } from 'react';
import { Tap } from './tap';
import { Text } from './text';
import { TARGET } from './theme';

/** A few small words that lead to a page, on a target of full height. */
export function TextLink({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return (
    <Tap role="link" onPress={onPress} style={{ minHeight: TARGET, justifyContent: 'center' }}>
      <Text kind="label" color="sea">
        {label}
      </Text>
    </Tap>
  );
}
