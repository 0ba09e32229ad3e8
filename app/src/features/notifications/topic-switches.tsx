import { topicSchema } from '@surf/core/notifications';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { queries } from '@/platform/api';
import { defineStrings, useStrings } from '@/platform/i18n';
import { queueWrite, useWaiting } from '@/platform/outbox';
import { Column } from '@/ui/layout';
import { SwitchRow } from '@/ui/list-row';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';

const strings = defineStrings({
  en: {
    night: 'These are not pushed from 20:00 to 6:00. The inbox has them at once.',
    matches: 'Clips of my sessions',
    outings: 'Clips from filmers and spots I follow',
    filming: 'Who is filming',
    reminders: 'One reminder of my basket',
  },
  ja: {
    night: '20時〜6時はプッシュ通知を送りません。「お知らせ」にはすぐ届きます。',
    matches: '自分のセッションのクリップ',
    outings: 'フォロー中の撮影者・ポイントのクリップ',
    filming: '撮影中・撮影予定',
    reminders: 'カートの買い忘れ（1回のみ）',
  },
});

export function TopicSwitches(): ReactNode {
  const t = useStrings(strings);
  const topics = useQuery(queries.notifications.topics.queryOptions());
  const unsent = useWaiting('notifications.setTopic');
  return (
    <Column>
      <Text kind="small" color="muted">
        {t.night}
      </Text>
      <Loaded query={topics}>
        {(saved) =>
          topicSchema.options.map((topic) => (
            <SwitchRow
              key={topic}
              title={t[topic]}
              value={unsent.findLast((change) => change.topic === topic)?.enabled ?? saved[topic]}
              onChange={(enabled) =>
                queueWrite(
                  'notifications.setTopic',
                  { topic, enabled },
                  { label: t[topic], refresh: ['notifications'] },
                )
              }
            />
          ))
        }
      </Loaded>
    </Column>
  );
}
