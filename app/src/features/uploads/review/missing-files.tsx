import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { useStrings } from '@/platform/i18n';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/feedback';
import { isAvailable, type LocalFile } from '../device/files';
import { chooseFolder, chooseVideos } from '../device/picker';
import { strings as queueStrings } from '../queue/strings';
import type { Intake } from '../use-intake';
import { strings } from './strings';

/** A reload keeps the review, but a page may read only the files that it was handed since. */
export function MissingFiles({ files, intake }: { files: LocalFile[]; intake: Intake }): ReactNode {
  const t = useStrings(strings);
  const { missingTitle, sameFolder, sameVideos } = useStrings(queueStrings);
  const missing = files.filter((file) => !isAvailable(file));
  if (missing.length === 0) return null;
  const fromFolder = missing.some(({ path }) => path?.includes('/'));
  return (
    <Notice tone="warning" icon={FolderOpen} title={missingTitle} text={t.editsKept(missing.length)}>
      <Button
        label={fromFolder ? sameFolder : sameVideos}
        busy={intake.busy}
        onPress={() => intake.take(fromFolder ? chooseFolder() : chooseVideos())}
      />
    </Notice>
  );
}
