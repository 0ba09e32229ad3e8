import type { ReactNode } from 'react';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { radius, space, themedStyles, useIsWide } from '@/ui/theme';
import { useFeedStrings } from './strings';

/** How to sort faster: by key in a wide window, and otherwise by swiping. */
export function SortingHints(): ReactNode {
  const t = useFeedStrings();
  const styles = useStyles();
  const keys = {
    '←': t.notMe,
    '→': t.me,
    '↑ ↓': t.browse,
    Z: t.undo,
    S: t.slow,
    W: t.wholeFrame,
    Space: t.pause,
  };
  if (!useIsWide()) {
    return (
      <Text kind="tiny" color="muted" center>
        {t.swipes}
      </Text>
    );
  }
  return (
    <Row wrap gap="md" justify="center" style={styles.keys}>
      {Object.entries(keys).map(([key, action]) => (
        <Row key={key} gap="xs">
          <Text kind="tiny" center style={styles.key}>
            {key}
          </Text>
          <Text kind="tiny" color="muted">
            {action}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  keys: { rowGap: space.xs, paddingHorizontal: space.lg, paddingTop: space.xs },
  key: {
    minWidth: 22,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: radius.sm,
    backgroundColor: colors.sunken,
  },
}));
