import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { defineStrings, useStrings } from '@/platform/i18n';
import { Button } from './button';

export const openSettingsLabel = defineStrings({ en: 'Open Settings', ja: '設定を開く' });

/** The way out of a refused permission, on a phone. */
export function SettingsButton(): ReactNode {
  return (
    <Button
      kind="secondary"
      label={useStrings(openSettingsLabel)}
      onPress={() => void Linking.openSettings()}
    />
  );
}
