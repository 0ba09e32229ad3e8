import { CannotCut, formatName } from '@surf/core/uploads';
import { router, Stack, useLocalSearchParams } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Scissors from 'lucide-react-native/icons/scissors';
import { useEffect, type ReactNode } from 'react';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { EmptyState, Loading } from '@/ui/states';
import { ForcedScheme } from '@/ui/theme';
import { isAvailable } from '../device/files';
import { chooseVideos } from '../device/picker';
import { useDraft } from '../review/draft';
import { useIntake } from '../use-intake';
import { useCutsRestored } from './device/cut-files';
import { Editor } from './editor';
import { changeRecording, filesOf, isAtHand, lengthOf, nameOf, useCutter, type LongRecording } from './store';
import { strings } from './strings';
import { useOpened } from './use-opened';

function BackToFilm(): ReactNode {
  return (
    <Button kind="secondary" label={useStrings(strings).toFilm} onPress={() => router.dismissTo('/film')} />
  );
}

function ChooseAgain({ recording, body }: { recording: LongRecording; body: string }): ReactNode {
  const t = useStrings(strings);
  const intake = useIntake();
  const files = filesOf(recording);
  const wanted = isAtHand(recording) ? files : files.filter((file) => !isAvailable(file));
  return (
    <EmptyState
      icon={FolderOpen}
      title={t.chooseAgainTitle}
      body={`${body}\n${wanted.map(({ name }) => name).join(', ')}`}
    >
      <Button label={t.chooseAgain} busy={intake.busy} onPress={() => intake.take(chooseVideos())} />
    </EmptyState>
  );
}

function Opening({ recording }: { recording: LongRecording }): ReactNode {
  const t = useStrings(strings);
  const opened = useOpened(recording.parts);
  if (!opened) return <Loading />;
  if (!('error' in opened)) return <Editor recording={recording} opened={opened} />;
  const { error } = opened;
  if (!(error instanceof CannotCut)) return <ChooseAgain recording={recording} body={t.unread} />;
  const title =
    error.why === 'format' ? t.cannotCut(formatName(error.format, nameOf(recording))) : t.refusals[error.why];
  return (
    <EmptyState icon={FileX} title={title} body={t.cutElsewhere}>
      <BackToFilm />
    </EmptyState>
  );
}

/** After a reload, the review gets a trimmed clip's file back first. */
function useReviewedFile(recording: LongRecording | undefined): void {
  const file = useDraft(
    ({ outings }) => outings.flatMap(({ clips }) => clips).find(({ id }) => id === recording?.clipId)?.file,
  );
  useEffect(() => {
    if (recording && file && file.uri !== recording.parts[0].file.uri)
      changeRecording(recording.id, ({ parts: [part] }) => ({ parts: [{ ...part, file }] }));
  }, [recording, file]);
}

export function CutterScreen(): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const { id } = useLocalSearchParams<{ id: string }>();
  const recording = useCutter(({ recordings }) => recordings.find((each) => each.id === id));
  const restored = useCutsRestored();
  useReviewedFile(recording);
  const facts = recording && [
    nameOf(recording),
    recording.parts.length > 1 && t.chapters(recording.parts.length),
    lengthOf(recording) > 0 && format.length(lengthOf(recording)),
  ];
  return (
    <ForcedScheme value="dark">
      {/* A swipe along the filmstrip must not go back. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <Screen
        fill
        width="wide"
        title={recording?.clipId ? t.trim : t.title}
        subtitle={facts?.filter(Boolean).join(' · ')}
      >
        {!recording ? (
          <EmptyState icon={Scissors} title={t.notHere} body={t.notHereBody}>
            <BackToFilm />
          </EmptyState>
        ) : !restored ? (
          <Loading />
        ) : isAtHand(recording) ? (
          <Opening key={recording.id} recording={recording} />
        ) : (
          <ChooseAgain recording={recording} body={t.marksKept} />
        )}
      </Screen>
    </ForcedScheme>
  );
}
