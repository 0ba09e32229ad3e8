import { counted } from '@/platform/counted';
import { defineStrings } from '@/platform/i18n';

type Exports = [source: string, how: string][];

export const strings = defineStrings({
  en: {
    importTrack: 'Import a watch track',
    pitch: 'Your waves, first',
    pitchBody:
      'Your watch knows when you took off. Import its track to log the session, map your waves and bring their clips to the top. No check-in needed.',
    chooseFiles: 'Choose files',
    finding: 'Finding your waves…',
    found: (waves: number) =>
      waves > 0
        ? `Found ${counted(waves, 'wave')}.`
        : 'The session is logged, but the track shows no clear ride.',
    openSession: 'Open the session',
    suggestSpot: 'Suggest this spot',
    fromFile: 'From a file',
    exports: [
      ['Garmin Connect', 'On the website, open the activity, then the gear and Export File.'],
      ['Strava', 'On the website, open the activity, then ⋯ and Export Original.'],
      ['COROS, Suunto and others', 'Export the activity as FIT, GPX or TCX. Zipped files work too.'],
    ] as Exports,
    private:
      'Only you see your track. We keep its part in the water, and nothing of the way there or your heart rate.',
    unreadable: 'This could not be read on this device. Try again.',
    appleHealth: 'Apple Health',
    healthConnect: 'Health Connect',
    offerSurfs: 'Offer new surfs',
    offerSurfsDetail: 'When the app opens. Nothing is sent until you choose Import.',
    noAccess: (store: string) => `Allow Surf Clips to read workouts in ${store}, then try again.`,
    noWorkouts: (store: string) =>
      `No surfing workouts in the last 30 days. If you have some, allow Surf Clips to read workouts and routes in ${store}.`,
    noRoute:
      'This workout has no route. It may still be syncing from your watch, or routes may not be shared.',
    routeNotShared: 'The route was not shared, so its waves cannot be found.',
    newSurfs: (count: number): string =>
      count === 1 ? 'A new surf on your watch' : 'New surfs on your watch',
    newSurfsBody: 'Importing sends the route, logs the session and puts your waves first.',
    import: 'Import',
    waves: 'Waves',
    waveUnit: '',
    longestRide: 'Longest ride',
    topSpeed: 'Top speed',
    map: (waves: number) => `Map of the session, with ${counted(waves, 'wave')}`,
    shoreward: 'To the shore ↓',
    wave: (number: number) => `Wave ${number}`,
    seconds: (seconds: number) => `${seconds} s`,
    clipOf: (number: number) => `Clip of wave ${number}`,
    strike: 'Not a wave',
    struck: 'Struck out. It no longer counts.',
    struckWave: 'Struck out',
    restore: 'Bring back',
    deleteTrack: 'Delete the track',
    deleteTrackTitle: 'Delete this track?',
    deleteTrackBody: 'Its positions and waves are erased. The session stays in your log.',
    delete: 'Delete',
  },
  ja: {
    importTrack: 'ウォッチの記録を取り込む',
    pitch: '自分の波を、先頭に',
    pitchBody:
      'ウォッチの記録から、テイクオフの時刻がわかります。取り込むとセッションがログに残り、乗った波が地図になり、そのクリップが先頭に並びます。チェックインは不要です。',
    chooseFiles: 'ファイルを選ぶ',
    finding: '波を探しています…',
    found: (waves: number) =>
      waves > 0
        ? `波が${waves}本見つかりました。`
        : 'セッションを記録しました。はっきりしたライディングは見つかりませんでした。',
    openSession: 'セッションを開く',
    suggestSpot: 'このポイントを提案',
    fromFile: 'ファイルから',
    exports: [
      ['Garmin Connect', 'ウェブ版でアクティビティを開き、歯車のメニューからファイルをエクスポートします。'],
      ['Strava', 'ウェブ版でアクティビティを開き、「⋯」から元のファイルをエクスポートします。'],
      ['COROS、Suuntoなど', 'FIT・GPX・TCXのいずれかで書き出します。圧縮ファイルのままでも使えます。'],
    ] as Exports,
    private:
      '記録を見られるのはあなただけです。保存するのは海に入っていた部分のみで、行き帰りの経路や心拍数は残しません。',
    unreadable: 'この端末で読み込めませんでした。もう一度お試しください。',
    appleHealth: 'Appleヘルスケア',
    healthConnect: 'ヘルスコネクト',
    offerSurfs: '新しい記録をお知らせ',
    offerSurfsDetail: 'アプリを開いたときに表示します。「取り込む」を選ぶまで送信しません。',
    noAccess: (store: string) => `${store}でワークアウトの読み取りを許可してから、もう一度お試しください。`,
    noWorkouts: (store: string) =>
      `過去30日間にサーフィンの記録はありません。記録がある場合は、${store}でワークアウトと経路の読み取りを許可してください。`,
    noRoute:
      'このワークアウトには経路がありません。ウォッチから同期中か、経路の読み取りが許可されていない可能性があります。',
    routeNotShared: '経路が共有されなかったため、波を探せませんでした。',
    newSurfs: () => 'ウォッチに新しい記録があります',
    newSurfsBody: '取り込むと経路を送信してセッションを記録し、自分の波のクリップを先頭に並べます。',
    import: '取り込む',
    waves: '乗った波',
    waveUnit: '本',
    longestRide: '最長ライド',
    topSpeed: '最高速度',
    map: (waves: number) => `セッションの地図、波${waves}本`,
    shoreward: '岸の方向 ↓',
    wave: (number: number) => `${number}本目`,
    seconds: (seconds: number) => `${seconds}秒`,
    clipOf: (number: number) => `${number}本目のクリップ`,
    strike: '波ではない',
    struck: '除外しました。本数には含まれません。',
    struckWave: '除外済み',
    restore: '元に戻す',
    deleteTrack: 'ウォッチの記録を削除',
    deleteTrackTitle: 'この記録を削除しますか？',
    deleteTrackBody: '位置と波のデータを消去します。セッションはログに残ります。',
    delete: '削除',
  },
});
