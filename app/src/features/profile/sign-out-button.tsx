import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { signOut } from '@/features/auth';
import { useStrings } from '@/platform/i18n';
import { useOutbox } from '@/platform/outbox';
import { Button } from '@/ui/button';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { strings } from './strings';

export function SignOutButton(): ReactNode {
  const t = useStrings(strings);
  const unsent = useOutbox((state) => state.waiting.length);
  const [warning, setWarning] = useState(false);
  return (
    <>
      <Button
        kind="secondary"
        icon={LogOut}
        label={t.signOut}
        onPress={() => (unsent > 0 ? setWarning(true) : void signOut())}
      />
      {warning && (
        <ConfirmSheet
          title={unsent > 0 ? t.unsentTitle : t.signOut}
          body={unsent > 0 ? t.unsentBody(unsent) : t.allSent}
          action={unsent > 0 ? t.signOutAnyway : t.signOut}
          onConfirm={() => void signOut()}
          onClose={() => setWarning(false)}
        />
      )}
    </>
  );
}
