import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { defineStrings, useStrings } from '@/platform/i18n';
import {
  dismissRefused,
  isWriteTo,
  retryRefused,
  useOutbox,
  type RefusedWrite,
  type Write,
} from '@/platform/outbox';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/feedback';

const strings = defineStrings({
  en: {
    notSaved: (label: string) => `Not saved: ${label}`,
    addByHand: 'Add it by hand',
    retry: 'Try again',
    dismiss: 'Dismiss',
  },
  ja: {
    notSaved: (label: string) => `保存できませんでした：${label}`,
    addByHand: '手入力で追加',
    retry: '再送信',
    dismiss: '破棄',
  },
});

/** The check-out of a refused check-in is refused too. It belongs to the same notice. */
const endsCheckIn = (write: Write, checkIn: Write): boolean =>
  isWriteTo(write, 'sessions.checkOut') &&
  isWriteTo(checkIn, 'sessions.checkIn') &&
  write.input.id === checkIn.input.id;

/** What the session form can be filled with, if the write would have made a session. */
function sessionIn(write: Write, checkOut: Write | undefined): Record<string, string | undefined> | null {
  if (isWriteTo(write, 'sessions.add')) {
    const { spotId, startAt, endAt, board, note } = write.input;
    return { spotId, startAt, endAt, board, note };
  }
  if (!isWriteTo(write, 'sessions.checkIn')) return null;
  const endAt = checkOut && isWriteTo(checkOut, 'sessions.checkOut') ? checkOut.input.at : undefined;
  return { spotId: write.input.spotId, startAt: write.input.at, endAt };
}

function Refused({ write, checkOut }: { write: RefusedWrite; checkOut?: Write }): ReactNode {
  const t = useStrings(strings);
  const ids = checkOut ? [write.id, checkOut.id] : [write.id];
  const session = sessionIn(write, checkOut);
  return (
    <Notice tone="danger" icon={TriangleAlert} title={t.notSaved(write.label)} text={write.reason}>
      {session ? (
        <Button
          kind="secondary"
          label={t.addByHand}
          onPress={() =>
            router.push({ pathname: '/sessions/new', params: { ...session, replaces: ids.join() } })
          }
        />
      ) : (
        <Button kind="secondary" label={t.retry} onPress={() => retryRefused(write.id)} />
      )}
      <Button kind="plain" label={t.dismiss} onPress={() => ids.forEach(dismissRefused)} />
    </Notice>
  );
}

/** Every queued write that the server turned down, with its reason, until the user deals with it. */
export function RefusedWrites(): ReactNode {
  const refused = useOutbox((state) => state.refused);
  return refused
    .filter((write) => !refused.some((other) => endsCheckIn(write, other)))
    .map((write) => (
      <Refused key={write.id} write={write} checkOut={refused.find((other) => endsCheckIn(other, write))} />
    ));
}
