import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStrings } from '@/platform/i18n';
import { IconButton } from '@/ui/button';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';
import { useUnreadCount } from './queries';
import { strings } from './strings';

export function InboxButton(): ReactNode {
  const t = useStrings(strings);
  const styles = useStyles();
  const unread = useUnreadCount();
  return (
    <View>
      <IconButton
        icon={Bell}
        label={unread > 0 ? t.inboxWith(unread) : t.inbox}
        onPress={() => router.push('/inbox')}
      />
      {unread > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text kind="tiny" color="onAccent" center maxFontSizeMultiplier={1.2}>
            {unread > 99 ? '99+' : unread}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  badge: {
    position: 'absolute',
    top: 5,
    right: 5,
    minWidth: 18,
    paddingHorizontal: space.xs,
    paddingVertical: 1.5,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
