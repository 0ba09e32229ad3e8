import { CLEANUP_RADIUS_M, CLEANUP_TRIES } from '@surf/core/art';
import { distanceM } from '@surf/core/common';
import { useMutation, useQuery } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect, type ReactNode } from 'react';
import { refreshTries } from '..';
import { useSpots } from '@/features/spots';
import { queries } from '@/platform/api';
import { errorMessage, isRefusal } from '@/platform/errors';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { newId } from '@/platform/new-id';
import { useWhereabouts } from '@/platform/position';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/feedback';
import { Column, Row, Split } from '@/ui/layout';
import { goBack, Screen } from '@/ui/screen';
import { SettingsButton } from '@/ui/settings-button';
import { Text } from '@/ui/text';
import { useIsWide } from '@/ui/theme';
import { takePhoto, Viewfinder } from './camera';
import { useTaken } from './recovery';
import { sendPhoto } from './send-photo';
import { ShorePicture } from './shore-picture';
import { cleanupStrings } from './strings';

/** The picture above the words on a phone, and beside them on a laptop, where the action joins them. */
function Layout({
  clean,
  action,
  children,
}: {
  clean: boolean;
  action: ReactNode;
  children: ReactNode;
}): ReactNode {
  const t = useStrings(cleanupStrings);
  const wide = useIsWide();
  return (
    <Screen title={t.title} width="split" footer={!wide && action}>
      <Split shares={[3, 2]}>
        <ShorePicture clean={clean} />
        <>
          {children}
          {wide && <Column gap="sm">{action}</Column>}
        </>
      </Split>
    </Screen>
  );
}

export function CleanupScreen(): ReactNode {
  const t = useStrings(cleanupStrings);
  const format = useFormat();
  const today = useQuery(queries.cleanup.today.queryOptions({ meta: { transient: true } }));
  // With `gcTime: 0` the photo leaves memory with the screen.
  const options = { gcTime: 0, meta: { showsOwnError: true } };
  const check = useMutation({
    ...options,
    mutationFn: sendPhoto,
    onSettled: () => void Promise.all([today.refetch(), refreshTries()]),
  });
  const camera = useMutation({
    ...options,
    mutationFn: takePhoto,
    onSuccess: (bytes) => typeof bytes !== 'string' && useTaken.setState({ bytes }),
  });
  const { status, fix } = useWhereabouts(true);
  const spots = useSpots().data;
  const isFar = !!fix && !!spots && !spots.some((spot) => distanceM(spot, fix) <= CLEANUP_RADIUS_M);
  const isLost = !fix && status !== 'locating';

  // A photo waits for a position, which takes a moment after the app has been started again.
  const taken = useTaken(({ bytes }) => bytes);
  const { mutate: send } = check;
  useEffect(() => {
    if (!taken || !fix) return;
    useTaken.setState({ bytes: null });
    send({ id: newId(), bytes: taken, position: fix });
  }, [taken, fix, send]);
  useEffect(() => () => useTaken.setState({ bytes: null }), []);
  const nextAt = today.data?.nextAt;

  if (check.data?.accepted || nextAt) {
    return (
      <Layout clean action={<Button large label={t.done} onPress={goBack} />}>
        <Column gap="sm" role="status">
          <Text kind="display">{check.data?.accepted ? check.data.message : t.doneToday}</Text>
          <Text color="muted">{t.thanks}</Text>
          {nextAt ? <Text color="muted">{t.next(format.dayAndTime(nextAt))}</Text> : null}
        </Column>
      </Layout>
    );
  }

  const unsent = check.error && !isRefusal(check.error) ? check.variables : undefined;
  const action = (
    <>
      {camera.data === 'denied' && (
        <Notice tone="warning" text={t.denied}>
          <SettingsButton />
        </Notice>
      )}
      {camera.data === 'absent' && <Notice tone="warning" text={t.noCamera} />}
      {isLost && (
        <Notice tone="warning" text={t.noPosition}>
          {status === 'denied' && <SettingsButton />}
        </Notice>
      )}
      {isFar && <Notice tone="warning" text={t.tooFar} />}
      {camera.error && <Notice tone="danger" text={t.unreadable} />}
      {check.data && <Notice tone="warning" title={t.notAccepted} text={check.data.message} />}
      {check.error && (
        <Notice tone="danger" text={errorMessage(check.error)}>
          {unsent && <Button kind="plain" label={t.sendAgain} onPress={() => check.mutate(unsent)} />}
        </Notice>
      )}
      <Button
        large
        icon={Camera}
        label={check.isPending ? t.checking : t.takePhoto}
        busy={check.isPending || (!!taken && !isLost)}
        disabled={isFar || isLost}
        onPress={() => camera.mutate()}
      />
    </>
  );
  return (
    <Layout clean={false} action={action}>
      <Column gap="md">
        <Text kind="display">{t.pitch(CLEANUP_TRIES)}</Text>
        {t.steps.map((step, index) => (
          <Row key={step} gap="md" align="flex-start">
            <Text kind="strong" color="sea">
              {index + 1}
            </Text>
            <Text style={{ flex: 1 }}>{step}</Text>
          </Row>
        ))}
      </Column>
      <Notice icon={ShieldCheck} text={t.privacy} />
      <Viewfinder />
    </Layout>
  );
}
