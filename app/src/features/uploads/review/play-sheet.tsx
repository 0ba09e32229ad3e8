import { useMutation } from '@tanstack/react-query';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Minus from 'lucide-react-native/icons/circle-minus';
import Layers from 'lucide-react-native/icons/layers';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactNode } from 'react';
import { sameRider, type EditableClip } from '@/features/outings';
import { useStrings } from '@/platform/i18n';
import { newId } from '@/platform/new-id';
import { IconButton } from '@/ui/button';
import { Chip } from '@/ui/choices';
import { Notice } from '@/ui/feedback';
import { Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { ClipPlayer } from '../cutter/clip-player';
import { trimClip } from '../cutter/open';
import { isAvailable } from '../device/files';
import { changeClips, draftClips, removeClips } from './draft';
import { strings } from './strings';

interface Props {
  outings: EditableClip[][];
  id: string;
  /** Null closes the sheet. */
  onShow: (id: string | null) => void;
}

/** Goes through the review's clips one by one, to drop, trim or stack each. */
export function PlaySheet({ outings, id, onShow }: Props): ReactNode {
  const t = useStrings(strings);
  const close = (): void => onShow(null);
  const trim = useMutation({ mutationFn: trimClip, onSuccess: close });
  const all = outings.flat();
  const place = all.findIndex((each) => each.id === id);
  const [previous, shown, next] = [all[place - 1], all[place], all[place + 1]];
  const clip = draftClips().find((each) => each.id === id);
  if (!clip || !shown) return null;

  const outing = outings.find((clips) => clips.includes(shown)) ?? [];
  const rider = sameRider(outing, [shown]);
  const stacked = outing[0] !== shown && rider.length === 0;
  const stack = (): void => {
    const stackId = stacked ? null : (rider.find((each) => each.stackId)?.stackId ?? newId());
    changeClips(stacked ? [id] : rider.map((each) => each.id), () => ({ stackId }));
  };
  const leaveOut = (): void => {
    onShow((next ?? previous)?.id ?? null);
    removeClips([id]);
  };
  const atHand = isAvailable(clip.file);
  return (
    <Sheet title={clip.fileName} onClose={close}>
      {atHand ? <ClipPlayer key={id} file={clip.file} /> : <Notice tone="warning" text={t.editsKept(1)} />}
      <Row wrap>
        {atHand && <Chip icon={Scissors} label={t.trim} onPress={() => trim.mutate(clip)} />}
        <Chip icon={Minus} label={t.remove} onPress={leaveOut} />
        {outing[0] !== shown && <Chip icon={Layers} label={t.sameRider} selected={stacked} onPress={stack} />}
      </Row>
      <Row justify="space-between">
        <IconButton
          kind="secondary"
          icon={ChevronLeft}
          label={t.previous}
          disabled={!previous}
          onPress={() => onShow(previous?.id ?? id)}
        />
        <Text kind="strong" role="status">
          {place + 1} / {all.length}
        </Text>
        <IconButton
          kind="secondary"
          icon={ChevronRight}
          label={t.next}
          disabled={!next}
          onPress={() => onShow(next?.id ?? id)}
        />
      </Row>
    </Sheet>
  );
}
