import { zodResolver } from '@hookform/resolvers/zod';
import { codeSchema, emailSchema } from '@surf/core/auth';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { api, queries } from '@/platform/api';
import { errorMessage } from '@/platform/errors';
import { useStrings } from '@/platform/i18n';
import { acceptSignIn } from '@/platform/sign-in-state';
import { showToast } from '@/platform/toast';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/feedback';
import { FormField } from '@/ui/field';
import { Column, Row } from '@/ui/layout';
import { strings } from './strings';

function AddressStep({ onSent }: { onSent: (email: string) => void }): ReactNode {
  const t = useStrings(strings);
  const form = useForm({
    resolver: zodResolver(z.object({ email: emailSchema })),
    defaultValues: { email: '' },
  });
  const request = useMutation(
    queries.auth.requestCode.mutationOptions({
      meta: { showsOwnError: true },
      onSuccess: (_done, { email }) => onSent(email),
    }),
  );
  const submit = (): void => void form.handleSubmit((values) => request.mutate(values))();
  return (
    <Column gap="md">
      <FormField
        control={form.control}
        name="email"
        label={t.email}
        invalid={t.emailInvalid}
        error={request.error && errorMessage(request.error)}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      <Button label={t.sendCode} busy={request.isPending} onPress={submit} />
    </Column>
  );
}

type UseCode = (proof: { email: string; code: string }) => Promise<unknown>;

function CodeStep({
  email,
  action,
  onCode,
  onBack,
}: {
  email: string;
  action: string | undefined;
  onCode: UseCode;
  onBack: () => void;
}): ReactNode {
  const t = useStrings(strings);
  const methods = useQuery(queries.auth.methods.queryOptions());
  const form = useForm({
    resolver: zodResolver(z.object({ code: codeSchema })),
    defaultValues: { code: '' },
  });
  const verify = useMutation({ mutationFn: onCode, meta: { showsOwnError: true } });
  const resend = useMutation(
    queries.auth.requestCode.mutationOptions({ onSuccess: () => showToast(t.resent) }),
  );
  const submit = (): void =>
    void form.handleSubmit(({ code }) => verify.isPending || verify.mutate({ email, code }))();
  return (
    <Column gap="md">
      {methods.data?.codeInTerminal && <Notice text={t.inTerminal} />}
      <FormField
        control={form.control}
        name="code"
        label={t.code}
        hint={methods.data?.codeInTerminal ? email : t.sentTo(email)}
        invalid={t.codeInvalid}
        error={verify.error && errorMessage(verify.error)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onChangeText={(code) => codeSchema.safeParse(code).success && submit()}
        onSubmitEditing={submit}
      />
      <Button label={action ?? t.signIn} busy={verify.isPending} onPress={submit} />
      <Row justify="center" gap="xs" wrap>
        <Button kind="plain" label={t.resend} onPress={() => resend.mutate({ email })} />
        <Button kind="plain" label={t.otherAddress} onPress={onBack} />
      </Row>
    </Column>
  );
}

const signInWithCode: UseCode = async (proof) => acceptSignIn(await api.auth.verifyCode(proof));

/** Asks for an address and the code sent to it. The code signs in, unless `onCode` has another use for it, named by `action`. */
export function EmailSignIn({
  onCode = signInWithCode,
  action,
}: {
  onCode?: UseCode;
  action?: string;
}): ReactNode {
  const [email, setEmail] = useState<string | null>(null);
  return email ? (
    <CodeStep email={email} action={action} onCode={onCode} onBack={() => setEmail(null)} />
  ) : (
    <AddressStep onSent={setEmail} />
  );
}
