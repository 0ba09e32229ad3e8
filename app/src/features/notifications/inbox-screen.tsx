import type { Notification } from '@surf/core/notifications';
import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import JapaneseYen from 'lucide-react-native/icons/japanese-yen';
import Video from 'lucide-react-native/icons/video';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { byCursor, itemsOf, queries } from '@/platform/api';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { useWaiting } from '@/platform/outbox';
import { Button, IconButton } from '@/ui/button';
import { Column } from '@/ui/layout';
import { PagedList } from '@/ui/paged-list';
import { Screen } from '@/ui/screen';
import { EmptyState, Loaded } from '@/ui/states';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { radius, space, themedStyles, useColors } from '@/ui/theme';
import { PushPrompt } from './push-prompt';
import { markRead, openNotification } from './queries';
import { strings } from './strings';

const ICONS: Record<string, LucideIcon> = {
  clip_matched: CirclePlay,
  outing_up: CirclePlay,
  marks_reminder: CirclePlay,
  filming: Video,
  spot_alert: Wind,
  clip_buyable: CirclePlay,
  sale: JapaneseYen,
  payout: JapaneseYen,
  refund: JapaneseYen,
  clip_taken_down: Video,
  clip_needs_filmer: Video,
  original_awaited: Video,
  clip_changed: CirclePlay,
};

function Entry({ entry }: { entry: Notification }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const styles = useStyles();
  const colors = useColors();
  const Icon = ICONS[entry.kind] ?? Bell;
  return (
    <Tap onPress={() => openNotification(entry)} style={styles.entry}>
      <View style={[styles.disc, !entry.read && { backgroundColor: colors.sea }]}>
        <Icon size={22} color={entry.read ? colors.muted : colors.onSea} />
      </View>
      <Column grow gap="xs">
        <Text kind={entry.read ? 'body' : 'strong'}>{entry.title}</Text>
        <Text kind="small" color={entry.read ? 'muted' : 'ink'}>
          {entry.body}
        </Text>
        <Text kind="tiny" color="muted">
          {format.dayAndTime(entry.createdAt)}
        </Text>
      </Column>
      {!entry.read && <View role="img" aria-label={t.unread} style={styles.dot} />}
    </Tap>
  );
}

export function InboxScreen(): ReactNode {
  const t = useStrings(strings);
  const inbox = useInfiniteQuery(
    queries.notifications.list.infiniteOptions({
      ...byCursor,
      input: (cursor: string | undefined) => ({ cursor }),
    }),
  );
  const reading = useWaiting('notifications.markRead');
  const entries = itemsOf(inbox.data).map((entry) => ({
    ...entry,
    read: entry.read || reading.some(({ id = entry.id }) => id === entry.id),
  }));
  const markAll = <IconButton icon={CheckCheck} label={t.markAllRead} onPress={() => markRead()} />;
  return (
    <Screen fill title={t.inbox} actions={entries.some(({ read }) => !read) && markAll}>
      <Loaded query={inbox}>
        {() => (
          <PagedList
            query={inbox}
            data={entries}
            renderItem={({ item }) => <Entry entry={item} />}
            ListHeaderComponent={PushPrompt}
            ListEmptyComponent={
              <EmptyState icon={Bell} title={t.empty} body={t.emptyBody}>
                <Button kind="secondary" label={t.alerts} onPress={() => router.push('/alerts')} />
              </EmptyState>
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  entry: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  disc: { padding: 11, borderRadius: radius.round, backgroundColor: colors.sunken },
  dot: { width: 10, height: 10, marginTop: 7, borderRadius: radius.round, backgroundColor: colors.accent },
}));
