import { counted } from '@/platform/counted';
import { defineStrings } from '@/platform/i18n';

export const strings = defineStrings({
  en: {
    session: 'Session',
    edit: 'Edit session',
    bestRide: 'Your best ride',
    inWater: 'Time in the water',
    board: 'Board',
    addDetails: 'Add a board, note or rating',
    seeClips: (count: number) => `See ${counted(count, 'clip')} from this session`,
    conditions: 'Conditions',
    forecastFor: (time: string) => `As forecast for ${time}`,
    waveByWave: 'Wave by wave',
    noRides:
      'The track shows no clear ride. Short rides are missed when a watch loses its signal under water.',
    addTrack: 'Import a watch track',
    addTrackDetail: 'See your waves on a map, and their clips first.',
  },
  ja: {
    session: 'セッション',
    edit: 'セッションを編集',
    bestRide: 'ベストライド',
    inWater: '入水時間',
    board: 'ボード',
    addDetails: 'ボード・メモ・評価を追加',
    seeClips: (count: number) => `この時間のクリップ${count}本を見る`,
    conditions: 'コンディション',
    forecastFor: (time: string) => `${time}の予報`,
    waveByWave: '1本ずつ見る',
    noRides:
      'はっきりしたライディングは見つかりませんでした。水中でGPSが途切れると、短いライディングは拾えないことがあります。',
    addTrack: 'ウォッチの記録を取り込む',
    addTrackDetail: '乗った波を地図で見て、そのクリップを先頭に並べます。',
  },
});
