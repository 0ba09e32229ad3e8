import { ORIGINAL_DUE_HOURS } from '@surf/core/clips';
import { counted } from '@/platform/counted';
import { defineStrings } from '@/platform/i18n';

const minutes = (seconds: number): number => Math.round(seconds / 60);

export const strings = defineStrings({
  en: {
    uploading: 'Uploading',
    verifying: 'Verifying',
    delayed: 'Received. Our server has a problem, and will carry on by itself',
    paused: 'Paused',
    stopped: 'Some clips did not upload',
    waitingFor: {
      signal: 'Waiting for a signal',
      wifi: 'Waiting for Wi-Fi',
      server: 'Cannot reach the server; retrying',
    },
    otherTab: 'Uploading in another tab',
    otherTabBody: 'Follow it there. Clips that you publish here start when it has finished.',
    watchable: 'Watchable',
    verified: 'Verified',
    timeLeft: 'Time left',
    duration: (seconds: number) =>
      seconds < 60
        ? `${Math.ceil(seconds)} s`
        : minutes(seconds) < 60
          ? `${minutes(seconds)} min`
          : `${Math.floor(minutes(seconds) / 60)} h ${minutes(seconds) % 60} min`,
    left: (time: string) => `${time} left`,
    keep: `Delete nothing until every original is verified. A clip whose original takes over ${ORIGINAL_DUE_HOURS} hours is unlisted.`,
    clipsLeft: (count: number) => `${counted(count, 'clip')} to go`,
    pocket: {
      ready: 'You can put your phone away. Uploads carry on unless you quit the app.',
      soon: 'Keep the app open for a moment. Then uploads carry on by themselves.',
      never: 'With Wi-Fi only, uploads run while the app is open.',
    },
    pauseAll: 'Pause all',
    resumeAll: 'Resume all',
    stopAll: 'Stop uploading',
    clearFailed: 'Clear',
    stopTitle: 'Stop the remaining uploads?',
    stopBody: 'Clips whose originals have not arrived are unlisted. Your own files stay as they are.',
    showAll: (count: number) => `Show all ${count}`,
    queue: 'Upload queue',
    missingTitle: 'Choose the files again',
    missingBody: (count: number) =>
      `${counted(count, 'upload is', 'uploads are')} waiting. Choose the same folder or videos, and they carry on where they stopped.`,
    sameFolder: 'Choose the same folder',
    sameVideos: 'Choose the same videos',
    doneTitle: 'Uploaded and verified',
    held: (count: number, names: string) =>
      `The server holds ${counted(count, 'video')}, safe to erase: ${names}.`,
    restOfCard:
      'Nothing else on the card went up with them, such as files that you did not choose or folders that could not be opened.',
    notHeld: 'Not on the server, so keep what you need',
    line: (title: string, names: string) => (names ? `${title}: ${names}` : title),
    done: 'Done',
    activity: {
      waiting: 'Waiting',
      copying: 'Preparing',
      sendingCopy: 'Sending preview',
      sending: 'Sending',
      retrying: 'Retrying soon',
      missing: 'Needs its file',
    },
    wanted: 'A surfer is waiting',
    pause: (name: string) => `Pause ${name}`,
    resume: (name: string) => `Resume ${name}`,
    retry: (name: string) => `Retry ${name}`,
    cancel: (name: string) => `Cancel ${name}`,
  },
  ja: {
    uploading: 'アップロード中',
    verifying: 'ファイルを確認中',
    delayed: '受信済み。サーバーの復旧後に自動で再開します',
    paused: '一時停止中',
    stopped: 'アップロードできなかったクリップがあります',
    waitingFor: {
      signal: '電波が戻るのを待っています',
      wifi: 'Wi-Fi接続を待っています',
      server: 'サーバーに再接続しています',
    },
    otherTab: '別のタブでアップロード中です',
    otherTabBody:
      '進み具合はそちらのタブで確認できます。ここで公開したクリップは、そのあとにアップロードされます。',
    watchable: 'プレビュー公開',
    verified: '保管済み',
    timeLeft: '残り時間',
    duration: (seconds) =>
      seconds < 60
        ? `${Math.ceil(seconds)}秒`
        : minutes(seconds) < 60
          ? `${minutes(seconds)}分`
          : `${Math.floor(minutes(seconds) / 60)}時間${minutes(seconds) % 60}分`,
    left: (time) => `残り${time}`,
    keep: `すべて保管済みになるまで、元の動画は消さないでください。オリジナルが${ORIGINAL_DUE_HOURS}時間以内に届かないクリップは非公開になります。`,
    clipsLeft: (count) => `残り${count}本`,
    pocket: {
      ready: 'スマホをしまっても大丈夫です。アプリを終了しないかぎり、アップロードは続きます。',
      soon: '少しの間、アプリを開いたままにしてください。そのあとは自動で続きます。',
      never: '「Wi-Fiのみ」では、アプリを開いている間だけアップロードします。',
    },
    pauseAll: 'すべて一時停止',
    resumeAll: 'すべて再開',
    stopAll: '残りを中止',
    clearFailed: '一覧から消す',
    stopTitle: '残りのアップロードを中止しますか？',
    stopBody: 'オリジナルが届いていないクリップは非公開になります。お手元のファイルはそのまま残ります。',
    showAll: (count) => `${count}本すべて表示`,
    queue: 'アップロード状況',
    missingTitle: 'ファイルをもう一度選んでください',
    missingBody: (count) => `${count}本が待機中です。同じフォルダか動画を選ぶと、続きから再開します。`,
    sameFolder: '同じフォルダを選ぶ',
    sameVideos: '同じ動画を選ぶ',
    doneTitle: 'アップロードが完了しました',
    held: (count, names) => `次の${count}本はサーバーに保管済みで、消去しても大丈夫です：${names}`,
    restOfCard:
      '選ばなかったファイルや開けなかったフォルダなど、カード内のほかのものは今回アップロードされていません。',
    notHeld: 'サーバーにないもの（必要なら残してください）',
    line: (title, names) => (names ? `${title}：${names}` : title),
    done: '完了',
    activity: {
      waiting: '待機中',
      copying: '準備中',
      sendingCopy: 'プレビュー送信中',
      sending: '送信中',
      retrying: '再試行待ち',
      missing: 'ファイルが必要です',
    },
    wanted: '購入待ちの人がいます',
    pause: (name) => `${name}を一時停止`,
    resume: (name) => `${name}を再開`,
    retry: (name) => `${name}を再試行`,
    cancel: (name) => `${name}を取り消す`,
  },
});
