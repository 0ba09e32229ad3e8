import { useMutation } from '@tanstack/react-query';
import { api } from '@/platform/api';
import { startDownload } from '@/platform/download';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { showToast } from '@/platform/toast';
import { originalStrings } from './original-strings';

export type Originals = { clipId: string } | { outingId: string };

/** Fetches the filmer's own file, or a whole outing's as one archive. */
export function useDownload(): { download: (originals: Originals) => void; busy: boolean } {
  const t = useStrings(originalStrings);
  const format = useFormat();
  const { mutate: download, isPending: busy } = useMutation({
    async mutationFn(originals: Originals) {
      const { url, fileName, sizeBytes } = await ('clipId' in originals
        ? api.purchases.download({ id: originals.clipId })
        : api.outings.download({ id: originals.outingId }));
      startDownload(url, fileName);
      showToast(t.downloading(fileName, format.bytes(sizeBytes)));
    },
  });
  return { download, busy };
}
