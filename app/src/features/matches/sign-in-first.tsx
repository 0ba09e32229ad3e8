import { useEffect, type ReactNode } from 'react';
import { EmailSignIn, ProviderButtons } from '@/features/auth';
import { flushOutbox } from '@/platform/outbox';
import { useIsSignedIn } from '@/platform/sign-in-state';
import { Text } from '@/ui/text';

/** A visitor from a shared link signs in here, in place, and the verdicts they gave go to their account. */
export function SignInFirst({ reason, children }: { reason: string; children: ReactNode }): ReactNode {
  const signedIn = useIsSignedIn();
  useEffect(() => {
    if (signedIn) void flushOutbox();
  }, [signedIn]);
  if (signedIn) return children;
  return (
    <>
      <Text>{reason}</Text>
      <EmailSignIn />
      <ProviderButtons />
    </>
  );
}
