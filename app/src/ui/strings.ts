import { defineStrings } from '@/platform/i18n';

export const uiStrings = defineStrings({
  en: {
    back: 'Back',
    close: 'Close',
    cancel: 'Cancel',
    retry: 'Retry',
    save: 'Save',
    start: 'Start',
    end: 'End',
    loadMore: 'Load more',
    loading: 'Loading',
    failed: 'That did not load',
    offline: 'You are offline',
    offlineBody: 'This will load when you have a signal again.',
  },
  ja: {
    back: '戻る',
    close: '閉じる',
    cancel: 'キャンセル',
    retry: '再試行',
    save: '保存',
    start: '開始',
    end: '終了',
    loadMore: 'さらに読み込む',
    loading: '読み込み中',
    failed: '読み込めませんでした',
    offline: 'オフラインです',
    offlineBody: '電波が戻ると自動で読み込みます。',
  },
});
