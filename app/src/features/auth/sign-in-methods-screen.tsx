import type { LinkedMethods, SignInMethod } from '@surf/core/auth';
import { useMutation, useQuery } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactNode } from 'react';
import { api, queries } from '@/platform/api';
import { useStrings } from '@/platform/i18n';
import { Button } from '@/ui/button';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { showMethodsChanged } from './accept-proof';
import { EmailSignIn } from './email-sign-in';
import { ProviderButtons } from './provider-buttons';
import { strings } from './strings';

function Methods({ linked }: { linked: LinkedMethods }): ReactNode {
  const t = useStrings(strings);
  const [settingEmail, setSettingEmail] = useState(false);
  const [removing, setRemoving] = useState<SignInMethod | null>(null);
  const changed = (methods: LinkedMethods): void => {
    showMethodsChanged(methods);
    setSettingEmail(false);
    setRemoving(null);
  };
  const unlink = useMutation(queries.auth.unlink.mutationOptions({ onSuccess: changed }));
  const names = { email: t.email, apple: 'Apple', google: 'Google' };
  const inUse = (['email', 'apple', 'google'] as const).filter((method) => linked[method]);
  const emailAction = linked.email ? t.changeEmail : t.addEmail;
  return (
    <>
      <Text color="muted">{t.methodsBody}</Text>
      <Column>
        {inUse.map((method) => (
          <ListRow
            key={method}
            icon={method === 'email' ? Mail : KeyRound}
            title={names[method]}
            detail={method === 'email' ? (linked.email ?? '') : t.linked}
            trailing={
              inUse.length > 1 && (
                <Button
                  kind="plain"
                  label={t.remove}
                  aria-label={t.removeMethod(names[method])}
                  onPress={() => setRemoving(method)}
                />
              )
            }
          />
        ))}
      </Column>
      <Column gap="sm">
        <Button kind="secondary" label={emailAction} onPress={() => setSettingEmail(true)} />
        <ProviderButtons except={linked} />
      </Column>
      {settingEmail && (
        <Sheet title={emailAction} onClose={() => setSettingEmail(false)}>
          <EmailSignIn
            action={t.confirm}
            onCode={async (proof) => changed(await api.auth.linkEmail(proof))}
          />
        </Sheet>
      )}
      {removing && (
        <ConfirmSheet
          title={t.removeMethod(names[removing])}
          body={t.removeBody}
          action={t.remove}
          busy={unlink.isPending}
          onConfirm={() => unlink.mutate({ method: removing })}
          onClose={() => setRemoving(null)}
        />
      )}
    </>
  );
}

export function SignInMethodsScreen(): ReactNode {
  const t = useStrings(strings);
  const linked = useQuery(queries.auth.linked.queryOptions());
  return (
    <Screen title={t.methods}>
      <Loaded query={linked}>{(methods) => <Methods linked={methods} />}</Loaded>
    </Screen>
  );
}
