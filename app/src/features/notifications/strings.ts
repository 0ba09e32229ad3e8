import { defineStrings } from '@/platform/i18n';

export const strings = defineStrings({
  en: {
    inbox: 'Inbox',
    inboxWith: (count: number) => `Inbox, ${count} unread`,
    unread: 'Unread',
    markAllRead: 'Mark all as read',
    empty: 'Nothing new',
    emptyBody: 'Clips that might be you, and your spot alerts, arrive here.',
    alerts: 'Set up alerts',
    pushOff: 'Notifications are off',
    pushOffBody: 'Turn them on to hear the moment that a clip might be you.',
    turnOn: 'Turn on',
  },
  ja: {
    inbox: 'お知らせ',
    inboxWith: (count: number) => `お知らせ、未読${count}件`,
    unread: '未読',
    markAllRead: 'すべて既読にする',
    empty: 'お知らせはありません',
    emptyBody: 'あなたかもしれないクリップや、ポイントのアラートがここに届きます。',
    alerts: '通知を設定する',
    pushOff: '通知がオフになっています',
    pushOffBody: 'オンにすると、あなたかもしれないクリップをすぐにお知らせします。',
    turnOn: 'オンにする',
  },
});
