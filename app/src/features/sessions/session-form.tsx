import { userText } from '@surf/core/common';
import { logDay } from '@surf/core/log';
import {
  fromClockTimes,
  manualSessionProblem,
  MAX_BOARD_NAME,
  MAX_SESSION_NOTE,
  sessionProblems,
  type ClockTimes,
  type ManualSession,
  type Session,
} from '@surf/core/sessions';
import { router, useNavigation, usePreventRemove } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactNode } from 'react';
import { SpotField, useSpot } from '@/features/spots';
import { trueNow } from '@/platform/clock';
import { deviceTimeZone } from '@/platform/time-zone';
import { useLocale, useStrings } from '@/platform/i18n';
import { Button, IconButton } from '@/ui/button';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { Notice } from '@/ui/feedback';
import { TextField } from '@/ui/field';
import { goBack, Screen } from '@/ui/screen';
import { uiStrings } from '@/ui/strings';
import { BoardField } from './board-field';
import { useOverlapping } from './queries';
import { RatingField } from './rating-field';
import { strings } from './strings';
import { TimesField } from './times-field';
import { removeSession } from './writes';

interface Draft {
  spotId: string | null;
  times: ClockTimes;
  rating: number | null;
  board: string;
  note: string;
}

type Fields = Omit<ManualSession, 'id'>;

interface Props {
  /** The session being edited, if it is not a new one. */
  session?: Session;
  initial: Draft;
  /** `changes` holds only what the surfer touched, so that an edit made on another device is not undone. */
  onSave: (whole: Fields, changes: Partial<Fields>) => unknown;
}

const same = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

function fieldsOf({ times, board, note, rating }: Draft, spotId: string, timeZone: string): Fields {
  const { startAt, endAt } = fromClockTimes(times, timeZone);
  return {
    spotId,
    startAt: startAt.toISOString(),
    endAt: endAt.toISOString(),
    rating,
    board: board.trim(),
    note: note.trim(),
  };
}

export function SessionForm({ session, initial, onSave }: Props): ReactNode {
  const t = useStrings(strings);
  const ui = useStrings(uiStrings);
  const locale = useLocale();
  const navigation = useNavigation();
  const [opened] = useState(initial);
  const [draft, setDraft] = useState(initial);
  const [step, setStep] = useState<'editing' | 'refused' | 'deleting' | 'saved' | 'deleted'>('editing');
  const [leave, setLeave] = useState<(() => void) | null>(null);
  const set = (part: Partial<Draft>): void => setDraft({ ...draft, ...part });
  const { spotId, times, rating, board, note } = draft;
  const timeZone = useSpot(spotId)?.timeZone ?? deviceTimeZone();
  const openedZone = useSpot(opened.spotId)?.timeZone ?? deviceTimeZone();

  const done = step === 'saved' || step === 'deleted';
  usePreventRemove(!done && !same(draft, opened), ({ data }) =>
    setLeave(() => () => navigation.dispatch(data.action)),
  );
  useEffect(() => {
    if (step === 'saved') goBack();
    // Going back would show the page of what was just deleted.
    if (step === 'deleted') router.dismissTo('/log');
  }, [step]);

  // The form shows minutes, so times that were not touched are neither checked nor sent, and keep their seconds.
  const untouched = session && spotId === opened.spotId && same(times, opened.times);
  const complete = logDay.safeParse(times.day).success && times.start !== '' && times.end !== '';
  const span = complete ? fromClockTimes(times, timeZone) : null;
  const problem = span && !untouched ? manualSessionProblem(span.startAt, span.endAt, trueNow()) : null;
  const timesError = span ? problem && sessionProblems[problem][locale] : t.timeMissing;
  const noteError = userText(MAX_SESSION_NOTE).safeParse(note).success ? null : t.noteWrong;
  const boardError = userText(MAX_BOARD_NAME).safeParse(board).success ? null : t.noteWrong;
  const overlaps = useOverlapping(untouched ? null : span, timeZone, session?.id);

  const save = (): void => {
    if (!spotId || !span || timesError || boardError || noteError) return setStep('refused');
    const whole = fieldsOf(draft, spotId, timeZone);
    const before = new Map<string, unknown>(
      session ? Object.entries(fieldsOf(opened, session.spotId, openedZone)) : [],
    );
    onSave(
      whole,
      Object.fromEntries(Object.entries(whole).filter(([name, value]) => value !== before.get(name))),
    );
    setStep('saved');
  };

  return (
    <Screen
      title={session ? t.editSession : t.addSession}
      actions={
        session && <IconButton icon={Trash} label={t.deleteSession} onPress={() => setStep('deleting')} />
      }
      footer={<Button label={ui.save} disabled={done} onPress={save} />}
    >
      {session?.autoClosed && <Notice tone="warning" text={t.autoClosed} />}
      {session?.state === 'active' ? (
        <Notice text={t.stillActive} />
      ) : (
        <>
          <SpotField
            spotId={spotId}
            error={step === 'refused' && !spotId ? t.chooseSpot : null}
            onChange={({ id }) => set({ spotId: id })}
          />
          <TimesField
            value={times}
            timeZone={timeZone}
            hint={overlaps ? t.overlaps : timeZone === deviceTimeZone() ? null : t.localTime(timeZone)}
            error={step === 'refused' ? timesError : null}
            onChange={(changed) => set({ times: changed })}
          />
        </>
      )}
      <RatingField value={rating} onChange={(changed) => set({ rating: changed })} />
      <BoardField value={board} error={boardError} onChange={(changed) => set({ board: changed })} />
      <TextField
        label={t.note}
        placeholder={t.notePrompt}
        error={noteError}
        value={note}
        onChangeText={(changed) => set({ note: changed })}
        maxLength={MAX_SESSION_NOTE}
        multiline
        style={{ minHeight: 96, textAlignVertical: 'top' }}
      />
      {session && step === 'deleting' && (
        <ConfirmSheet
          title={t.deleteTitle}
          body={t.deleteBody}
          action={t.delete}
          onConfirm={() => {
            removeSession(session.id);
            setStep('deleted');
          }}
          onClose={() => setStep('editing')}
        />
      )}
      {leave && (
        <ConfirmSheet
          title={t.discardTitle}
          body={t.discardBody}
          action={t.discard}
          onConfirm={leave}
          onClose={() => setLeave(null)}
        />
      )}
    </Screen>
  );
}
