import { CLEANUP_TRIES } from '@surf/core/art';
import type { Localized } from '@surf/core/common';
import type { LitterReason } from '../../../services/image-model/index.ts';

export const messages: Record<LitterReason, Localized> = {
  litter: { en: `Accepted: +${CLEANUP_TRIES} tries`, ja: `承認されました：+${CLEANUP_TRIES}回` },
  old: {
    en: 'This photo was taken earlier. Take a new one of the litter you picked up today.',
    ja: '以前に撮った写真のようです。今日拾ったごみを撮影してください。',
  },
  dark: {
    en: 'The photo is too dark. Move into the light or use the flash.',
    ja: '写真が暗すぎます。明るい場所に移動するか、フラッシュを使ってください。',
  },
  blank: {
    en: 'The photo is blank. Check that nothing covers the lens.',
    ja: '何も写っていないようです。レンズがふさがれていないか確認してください。',
  },
  blurred: {
    en: 'The photo is blurred. Wipe the lens and hold the phone still.',
    ja: '写真がぼやけています。レンズを拭き、スマートフォンを動かさずに撮ってください。',
  },
  screenshot: {
    en: 'This looks like a screenshot. Take a new photo of the litter you picked up.',
    ja: 'スクリーンショットのようです。拾ったごみをカメラで撮影してください。',
  },
  portrait: {
    en: 'This looks like a photo of a person. Put the litter down and photograph it on its own.',
    ja: '人物の写真のようです。ごみを地面に置いて、ごみだけを撮影してください。',
  },
  scenery: {
    en: 'This looks like scenery. Point the camera down at the litter, from closer.',
    ja: '風景の写真のようです。ごみに近づき、カメラを下に向けて撮影してください。',
  },
  no_litter: {
    en: 'No litter stands out. Gather it in the middle of the photo and move closer.',
    ja: 'ごみが見つかりませんでした。ごみを中央に集めて、近くから撮影してください。',
  },
};
