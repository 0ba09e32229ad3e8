import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { api } from '@/platform/api';
import { useStrings } from '@/platform/i18n';
import { shareFile } from '@/platform/share-file';
import { ListRow } from '@/ui/list-row';
import { strings } from './strings';

async function exportData(): Promise<void> {
  const everything = await api.profile.exportData();
  const fileName = `surf-clips-${everything.exportedAt.slice(0, 10)}.json`;
  await shareFile(fileName, 'application/json', JSON.stringify(everything, null, 2));
}

export function ExportRow(): ReactNode {
  const t = useStrings(strings);
  const { mutate, isPending } = useMutation({ mutationFn: exportData });
  return (
    <ListRow
      icon={Download}
      title={t.exportData}
      detail={isPending ? t.exporting : undefined}
      onPress={() => void (isPending || mutate())}
    />
  );
}
