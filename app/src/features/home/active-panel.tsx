import { plusMs } from '@surf/core/common';
import { MAX_OPEN_SESSION_MS, sessionLengthMs } from '@surf/core/sessions';
import { useMutation, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { askForGeofence, checkOut, geofenceAccessQuery, type LoggedSession } from '@/features/sessions';
import { useSpot } from '@/features/spots';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { useIsOnline } from '@/platform/query-client';
import { deviceStore } from '@/platform/store';
import { showToast } from '@/platform/toast';
import { useNow } from '@/platform/use-now';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/feedback';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { SpotHeading } from './spot-heading';
import { strings } from './strings';

const useGeofenceOffer = deviceStore('geofence-offer', { answered: false });

/** The stores want background location explained in the app before the system asks for it. */
function GeofenceOffer(): ReactNode {
  const t = useStrings(strings);
  const access = useQuery(geofenceAccessQuery);
  const answered = useGeofenceOffer((state) => state.answered);
  const close = (): void => useGeofenceOffer.setState({ answered: true });
  const ask = useMutation({ mutationFn: askForGeofence, onSuccess: () => access.refetch().then(close) });
  if (answered || access.data !== 'ask') return null;
  return (
    <Notice icon={MapPinOff} title={t.autoCheckOut} text={t.autoCheckOutBody}>
      <Button kind="secondary" label={t.allow} busy={ask.isPending} onPress={() => ask.mutate()} />
      <Button kind="plain" label={t.notNow} onPress={close} />
    </Notice>
  );
}

function Elapsed({ session }: { session: LoggedSession }): ReactNode {
  const seconds = Math.floor(sessionLengthMs(session, useNow(1000)) / 1000);
  return (
    <Text kind="figure" role="timer">
      {useFormat().length(seconds)}
    </Text>
  );
}

/** With a signal a check-in is sent within this, and a notice would only flash by and move the button. */
const USUAL_SEND_MS = 3000;

function Unsent({ session }: { session: LoggedSession }): ReactNode {
  const t = useStrings(strings);
  const { warning } = useColors();
  const online = useIsOnline();
  const waitedMs = sessionLengthMs(session, useNow(1000));
  if (online && waitedMs < USUAL_SEND_MS) return null;
  return (
    <Row role="status">
      <CloudOff size={18} color={warning} />
      <Text kind="small" color="warning" style={{ flex: 1 }}>
        {t.queued}
      </Text>
    </Row>
  );
}

export function ActivePanel({ session }: { session: LoggedSession }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const spot = useSpot(session.spotId);
  const finish = (): void => {
    const undo = checkOut(session);
    showToast(
      t.checkedOut,
      { label: t.undo, run: undo },
      { label: t.addNote, run: () => router.push(`/sessions/${session.id}/edit`) },
    );
  };
  return (
    <Column gap="md">
      {spot && <SpotHeading spot={spot} caption={t.inTheWater} live />}
      <Column>
        <Elapsed session={session} />
        <Text kind="small" color="muted">
          {t.since(
            format.time(session.startAt, spot?.timeZone),
            format.time(plusMs(session.startAt, MAX_OPEN_SESSION_MS), spot?.timeZone),
          )}
        </Text>
      </Column>
      {session.unsent && <Unsent session={session} />}
      <Button large label={t.checkOut} onPress={finish} />
      <GeofenceOffer />
    </Column>
  );
}
