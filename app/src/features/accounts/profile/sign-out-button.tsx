import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { signOut } from '@/features/auth';
import { useUnfinishedUploads } from '@/features/uploads';
import { useStrings } from '@/platform/i18n';
import { useOutbox } from '@/platform/outbox';
import { Button } from '@/ui/button';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { strings } from './strings';

export function SignOutButton(): ReactNode {
  const t = useStrings(strings);
  const unsent = useOutbox((state) => state.waiting.length);
  const uploads = useUnfinishedUploads();
  const losses = [unsent > 0 && t.unsentBody(unsent), uploads > 0 && t.uploadsBody(uploads)].filter(Boolean);
  const loses = losses.length > 0;
  const [warning, setWarning] = useState(false);
  return (
    <>
      <Button
        kind="secondary"
        icon={LogOut}
        label={t.signOut}
        onPress={() => (loses ? setWarning(true) : void signOut())}
      />
      {warning && (
        <ConfirmSheet
          title={loses ? t.unsentTitle : t.signOut}
          body={loses ? losses.join('\n\n') : t.allSent}
          action={loses ? t.signOutAnyway : t.signOut}
          onConfirm={() => void signOut()}
          onClose={() => setWarning(false)}
        />
      )}
    </>
  );
}
