import { router } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { MakeGoods, PrintSize } from '../goods';
import { useStrings } from '@/platform/i18n';
import { useIsOnline } from '@/platform/query-client';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/feedback';
import { Column } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { strings } from '../strings';
import { OutcomeNotice } from './outcome-notice';
import type { Saved } from './save-frame';
import { useWaitingFrames } from './uploads';

export function SavedSheet({ saved, onClose }: { saved: Saved; onClose: () => void }): ReactNode {
  const t = useStrings(strings);
  const online = useIsOnline();
  const waiting = useWaitingFrames().some(({ id }) => id === saved.id);
  const openGallery = (): void => {
    onClose();
    router.push('/frames');
  };
  return (
    <Sheet title={t.frameSaved} onClose={onClose}>
      <OutcomeNotice outcome={saved.outcome} fileName={saved.fileName} />
      <PrintSize size={saved} />
      <Column gap="sm">
        {waiting && !online ? (
          <Notice text={t.waiting(1)} />
        ) : (
          <MakeGoods frameId={saved.id} uploading={waiting} />
        )}
        <Button kind="secondary" icon={Images} label={t.openGallery} onPress={openGallery} />
      </Column>
    </Sheet>
  );
}
