import { counted } from '@/platform/counted';
import { defineStrings } from '@/platform/i18n';

export const strings = defineStrings({
  en: {
    share: 'Share this outing',
    tellSurfers: 'Share the link',
    tellSurfersOf: (outing: string) => `Share ${outing}`,
    listed: 'Show on my page',
    listedDetail: (handle: string) => `Anyone who opens /@${handle} or scans your card finds it.`,
    makePage: 'Make your page',
    makePageDetail: 'One address and one QR card for all your outings.',
    enabled: 'Link is on',
    enabledDetail:
      'Anyone with it can watch the watermarked clips and buy them. Search engines are told not to list it.',
    off: 'The link is off',
    offBody: 'The link and printed cards show nothing until you turn it back on.',
    appName: 'Surf Clips',
    summary: (day: string, count: number) => `${day} · ${counted(count, 'clip')}`,
    invitation: 'Find your ride, tick it, and get the original with no watermark.',
    openApp: 'Open the app',
    gone: 'These clips are not available',
    goneBody: 'The filmer has turned the link off, or has no clips on sale from this outing.',
    home: 'Go to Surf Clips',
  },
  ja: {
    share: 'この撮影をシェア',
    tellSurfers: 'リンクをシェア',
    tellSurfersOf: (outing) => `${outing}をシェア`,
    listed: '撮影者ページに載せる',
    listedDetail: (handle) => `/@${handle} を開いた人や、カードをスキャンした人に表示されます。`,
    makePage: '撮影者ページを作る',
    makePageDetail: 'すべての撮影を、ひとつのリンクとQRカードで案内できます。',
    enabled: 'リンクを公開',
    enabledDetail:
      'リンクを知っている人は、透かし入りのクリップを見て購入できます。検索エンジンには掲載しないよう指定しています。',
    off: 'リンクは停止中です',
    offBody: '再び公開するまで、リンクや印刷済みのカードからは何も表示されません。',
    appName: 'Surf Clips',
    summary: (day, count) => `${day} · ${count}本`,
    invitation: '自分のライディングを選ぶと、透かしなしのオリジナルを購入できます。',
    openApp: 'アプリで開く',
    gone: 'クリップを表示できません',
    goneBody: '撮影者がリンクを停止したか、販売中のクリップがありません。',
    home: 'Surf Clipsを開く',
  },
});
