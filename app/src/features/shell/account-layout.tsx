import { Stack } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { ArtWatchers } from '@/features/art';
import { SignInScreen } from '@/features/auth';
import { UploadRunner } from '@/features/uploads';
import { PushRegistration } from '@/features/notifications';
import { Deliveries } from '@/features/purchases';
import { SessionWatcher } from '@/features/sessions';
import { adoptWaitingFrames } from '@/features/studio';
import { WorkoutOffer } from '@/features/waves';
import { flushOutbox } from '@/platform/outbox';
import { useIsSignedIn } from '@/platform/sign-in-state';

/** Signing in happens in place, so that a link opens where it pointed afterwards. */
export function AccountLayout(): ReactNode {
  const signedIn = useIsSignedIn();
  useEffect(() => {
    if (!signedIn) return;
    adoptWaitingFrames();
    void flushOutbox();
  }, [signedIn]);
  if (!signedIn) return <SignInScreen />;
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <Deliveries />
      <ArtWatchers />
      <PushRegistration />
      <SessionWatcher />
      <UploadRunner />
      <WorkoutOffer />
    </>
  );
}
