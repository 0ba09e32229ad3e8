import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useStrings } from '@/platform/i18n';
import { Chip } from '@/ui/choices';
import { originalStrings } from './original-strings';
import { useDownload, type Originals } from './use-download';

export function DownloadChip(originals: Originals): ReactNode {
  const t = useStrings(originalStrings);
  const { download, busy } = useDownload();
  return (
    <Chip
      icon={Download}
      label={'clipId' in originals ? t.download : t.downloadAll}
      onPress={() => void (busy || download(originals))}
    />
  );
}
