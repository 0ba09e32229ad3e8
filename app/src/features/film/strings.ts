import { defineStrings } from '@/platform/i18n';

export const strings = defineStrings({
  en: {
    film: 'Film',
    wifiOnly: 'Upload on Wi-Fi only',
  },
  ja: {
    film: '撮影',
    wifiOnly: 'Wi-Fi接続時のみアップロード',
  },
});
