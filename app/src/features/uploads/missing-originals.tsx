import type { OwnClip } from '@surf/core/clips';
import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useFileNames } from '@/features/outings';
import { counted } from '@/platform/counted';
import { useFormat } from '@/platform/format';
import { defineStrings, useStrings } from '@/platform/i18n';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/feedback';
import { canChooseFolder, chooseFolder, chooseVideos } from './device/picker';
import { isOpen, useProgress, useQueue } from './queue/store';
import { useIntake } from './use-intake';

const strings = defineStrings({
  en: {
    title: (count: number) => `${counted(count, 'original')} not received`,
    body: (due: string) =>
      `A clip cannot be sold without its original, and is removed if that has not arrived by ${due}. Keep the files, and choose them again to carry on.`,
    resume: 'Resume the upload',
    fromFolder: 'Choose the folder',
  },
  ja: {
    title: (count) => `オリジナル${count}本が届いていません`,
    body: (due) =>
      `オリジナルが届くまで販売できません。${due}を過ぎるとクリップは削除されます。ファイルは消さずに、もう一度選ぶと続きから再開します。`,
    resume: 'アップロードを再開',
    fromFolder: 'フォルダを選ぶ',
  },
});

/** Offers to resume the clips whose originals have not come, and that this device is not sending. */
export function MissingOriginals({ clips }: { clips: OwnClip[] }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const intake = useIntake();
  const queued = new Set(
    useQueue(({ entries }) => entries)
      .filter(isOpen)
      .map(({ clip }) => clip.id),
  );
  const progress = useProgress((all) => all.clips);
  const missing = clips.filter(
    ({ id, originalDueAt }) => originalDueAt && (!queued.has(id) || progress[id]?.activity === 'missing'),
  );
  const [due] = missing.flatMap(({ originalDueAt }) => originalDueAt ?? []).sort();
  const names = useFileNames(missing);
  if (!due) return null;

  const resumeFrom = (choose: typeof chooseVideos) => (): void =>
    intake.take(
      choose().then((files) => {
        // The queue shows on the Film tab.
        if (files.length > 0) router.dismissTo('/film');
        return files;
      }),
    );
  return (
    <Notice
      tone="warning"
      icon={CloudUpload}
      title={t.title(missing.length)}
      text={`${names}\n${t.body(format.dayAndTime(due))}`}
    >
      <Button label={t.resume} onPress={resumeFrom(chooseVideos)} />
      {canChooseFolder && <Button kind="plain" label={t.fromFolder} onPress={resumeFrom(chooseFolder)} />}
    </Notice>
  );
}
