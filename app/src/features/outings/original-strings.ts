import { counted } from '@/platform/counted';
import { defineStrings } from '@/platform/i18n';

/** Words about the filmer's own files on the server. */
export const originalStrings = defineStrings({
  en: {
    download: 'Download original',
    downloadAll: 'Download all originals',
    downloading: (name: string, size: string) => `Downloading ${name} (${size})`,
    missing: (count: number) => `${counted(count, 'original')} not received`,
    delayed: (count: number) => `${counted(count, 'clip')} delayed`,
    delayedBody:
      'Our server has a problem. What you sent is safe, and processing carries on by itself once that is mended.',
    keptUntil: (time: string) => `You can download what you sent until ${time}.`,
    clearTitle: (count: number) => `Delete ${counted(count, 'file')} from the server?`,
    clearBody: 'If you have erased the card, download first. This cannot be undone.',
    clearAction: 'Delete',
  },
  ja: {
    download: 'オリジナルをダウンロード',
    downloadAll: 'まとめてダウンロード',
    downloading: (name, size) => `${name}（${size}）をダウンロードしています`,
    missing: (count) => `オリジナル未着 ${count}本`,
    delayed: (count) => `${count}本の処理が遅れています`,
    delayedBody:
      'サーバーに不具合が起きています。送信済みのデータは無事です。復旧すると自動で処理を再開します。',
    keptUntil: (time) => `送信したファイルは${time}までダウンロードできます。`,
    clearTitle: (count) => `${count}本をサーバーから削除しますか？`,
    clearBody: 'カードを消去済みの場合は、先にダウンロードしてください。元には戻せません。',
    clearAction: '削除',
  },
});
