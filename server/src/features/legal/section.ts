import type { Localized } from '@surf/core/common';
import type { Settings } from '../../settings.ts';

export interface Section {
  heading: Localized;
  text: Localized;
}

/** One of the operator's settings, which only production must have. */
export const detail = (value: string | undefined): Localized => ({
  en: value ?? 'Not set on this test server',
  ja: value ?? 'このテスト用サーバーでは未設定です',
});

export function contact(settings: Settings): Section {
  const details = [
    settings.OPERATOR_NAME,
    settings.OPERATOR_REPRESENTATIVE,
    settings.OPERATOR_ADDRESS,
    settings.OPERATOR_EMAIL,
  ];
  return {
    heading: { en: 'Operator and contact', ja: '運営者・お問い合わせ先' },
    text: detail(details.filter(Boolean).join('\n') || undefined),
  };
}
