import { counted } from '@/platform/counted';
import { defineStrings } from '@/platform/i18n';

export const strings = defineStrings({
  en: {
    kinds: {
      recording: (count: number) =>
        `The rest of ${counted(count, 'recording')}, which is only on the card or in your own files`,
      other_video: (count: number) => `${counted(count, 'video')} in a format that cannot be uploaded`,
      unopened: (count: number) =>
        `${counted(count, 'folder or file', 'folders or files')} that could not be opened`,
      refused: (count: number) => `${counted(count, 'file')} that cannot be published`,
      removed: (count: number) => `${counted(count, 'clip')} that you left out`,
      cancelled: (count: number) => counted(count, 'cancelled upload'),
      photo: (count: number) => counted(count, 'photo'),
      proxy: (count: number) => counted(count, 'small proxy copy', 'small proxy copies'),
      other: (count: number) => counted(count, 'other file'),
      repeat: (count: number) => `${counted(count, 'clip')} already added or uploaded`,
    },
    advice: {
      other_video: 'Export them as MP4 or MOV, and add those.',
      unopened: 'They may hold videos. Check the card, or their permissions, and choose them again.',
    },
    more: (count: number) => `and ${count} more`,
    names: (names: string[], more: number) => names.join(', ') + (more > 0 ? ` and ${more} more` : ''),
    onServer: (count: number) => `On the server: ${counted(count, 'video')}`,
    notUploaded: 'Not uploaded',
    allFiles: 'All files',
    seeFiles: 'See all files',
  },
  ja: {
    kinds: {
      recording: (count) => `切り出し元の動画 ${count}本の残り（カードやお手元のファイルにしかありません）`,
      other_video: (count) => `対応していない形式の動画 ${count}本`,
      unopened: (count) => `開けなかったフォルダ・ファイル ${count}件`,
      refused: (count) => `公開できないファイル ${count}件`,
      removed: (count) => `除外したクリップ ${count}本`,
      cancelled: (count) => `取り消したアップロード ${count}本`,
      photo: (count) => `写真 ${count}枚`,
      proxy: (count) => `低画質のプロキシ ${count}本`,
      other: (count) => `その他のファイル ${count}件`,
      repeat: (count) => `追加済み・アップロード済みのクリップ ${count}本`,
    },
    advice: {
      other_video: 'MP4かMOVに書き出してから追加してください。',
      unopened: '中に動画があるかもしれません。カードやアクセス権を確認して、もう一度選んでください。',
    },
    more: (count) => `ほか${count}件`,
    names: (names, more) => names.join('、') + (more > 0 ? ` ほか${more}件` : ''),
    onServer: (count) => `サーバーに保管済み：${count}本`,
    notUploaded: 'アップロードされていないもの',
    allFiles: 'ファイルの一覧',
    seeFiles: '一覧を見る',
  },
});
