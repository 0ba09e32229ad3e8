import { useMutation } from '@tanstack/react-query';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useStrings } from '@/platform/i18n';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/feedback';
import { SettingsButton } from '@/ui/settings-button';
import { saveRecordings, useUnsavedRecordings } from './device/recordings';
import { strings } from './strings';

/** Stays until every recording that exists only in the app has reached the camera roll. */
export function UnsavedRecordings(): ReactNode {
  const t = useStrings(strings);
  const count = useUnsavedRecordings(({ items }) => items.length);
  const save = useMutation({ mutationFn: saveRecordings, networkMode: 'always' });
  if (count === 0) return null;
  const problem = save.data === 'denied' || save.data === 'failed' ? save.data : null;
  return (
    <Notice
      tone="warning"
      icon={Video}
      title={t.unsaved(count)}
      text={t.unsavedBody[problem ?? (Platform.OS === 'web' ? 'inPage' : 'inApp')]}
    >
      {problem === 'denied' && <SettingsButton />}
      <Button kind="plain" label={t.saveRecordings} busy={save.isPending} onPress={() => save.mutate()} />
    </Notice>
  );
}
