import { defineStrings } from '@/platform/i18n';

export const strings = defineStrings({
  en: {
    alerts: 'Alerts',
    spotAlert: 'Spot alert',
    spotAlerts: 'Spot alerts',
    timing: 'Once a day at most, and never at night.',
    noForecast: 'Nothing is sent yet: this spot has no current forecast.',
    conditions: 'Conditions',
    conditionsAt: (spot: string) => `Conditions at ${spot}`,
    summary: 'The day’s forecast, whatever the wind',
    wind: (min: number | null, max: number | null, unit: string): string =>
      max === null
        ? `${min} ${unit} or more`
        : min === null
          ? `Up to ${max} ${unit}`
          : `${min}–${max} ${unit}`,
    windFrom: (points: string[]) => `Wind from ${points.join(', ')}`,
    minWind: 'Wind at least',
    maxWind: 'Wind at most',
    any: 'Any',
    less: (what: string) => `${what}: less`,
    more: (what: string) => `${what}: more`,
    direction: 'Wind from',
    noConditions: 'With no conditions you get a summary every morning.',
    fits: (hours: number): string =>
      hours === 0
        ? 'No daylight hour of this forecast fits.'
        : `${hours} daylight ${hours === 1 ? 'hour of this forecast fits' : 'hours of this forecast fit'}.`,
    add: 'Add an alert',
    save: 'Save alert',
    remove: 'Remove alert',
    none: 'No spot alerts yet',
    noneBody: 'Choose a spot in Japan and hear when its wind suits you.',
    chooseSpot: 'Choose a spot in Japan',
    newClips: 'Clips and filmers',
    mail: 'Tell me by e-mail',
    mailBody: 'When no push reaches your phone.',
    mailNeedsAddress: 'Add an e-mail address under Sign-in methods first.',
  },
  ja: {
    alerts: '通知設定',
    spotAlert: 'ポイントのアラート',
    spotAlerts: 'ポイントのアラート',
    timing: '1日1回まで。夜間は届きません。',
    noForecast: '最新の予報がないため、今は通知が届きません。',
    conditions: '条件',
    conditionsAt: (spot: string) => `${spot}の通知条件`,
    summary: '風を問わず、その日の予報をお知らせ',
    wind: (min: number | null, max: number | null, unit: string) =>
      max === null ? `${min}${unit}以上` : min === null ? `${max}${unit}以下` : `${min}〜${max}${unit}`,
    windFrom: (points: string[]) => `${points.join('・')}の風`,
    minWind: '風速の下限',
    maxWind: '風速の上限',
    any: 'なし',
    less: (what: string) => `${what}を下げる`,
    more: (what: string) => `${what}を上げる`,
    direction: '風向',
    noConditions: '条件を指定しない場合は、毎朝その日の予報をお知らせします。',
    fits: (hours: number) =>
      hours === 0
        ? '今の予報には、条件に合う日中の時間帯がありません。'
        : `今の予報では、日中の${hours}時間が条件に合います。`,
    add: 'アラートを追加',
    save: 'アラートを保存',
    remove: 'アラートを削除',
    none: 'アラートはまだありません',
    noneBody: '国内のポイントを選ぶと、好みの風になる日にお知らせします。',
    chooseSpot: '国内のポイントを選ぶ',
    newClips: 'クリップと撮影者',
    mail: 'メールで受け取る',
    mailBody: 'プッシュ通知が届かないときのみ',
    mailNeedsAddress: '先に「ログイン方法」でメールアドレスを追加してください。',
  },
});
