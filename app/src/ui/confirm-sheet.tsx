import type { ReactNode } from 'react';
import { useStrings } from '@/platform/i18n';
import { Button } from './button';
import { Sheet } from './sheet';
import { uiStrings } from './strings';
import { Text } from './text';

interface Props {
  title: string;
  body: string;
  action: string;
  busy?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before something that cannot be undone. */
export function ConfirmSheet({ title, body, action, busy, onConfirm, onClose }: Props): ReactNode {
  const t = useStrings(uiStrings);
  return (
    <Sheet title={title} onClose={onClose}>
      <Text>{body}</Text>
      <Button kind="danger" label={action} busy={busy} onPress={onConfirm} />
      <Button kind="plain" label={t.cancel} onPress={onClose} />
    </Sheet>
  );
}
