import type { ClipCard } from '@surf/core/clips';
import { useInfiniteQuery } from '@tanstack/react-query';
import Columns2 from 'lucide-react-native/icons/columns-2';
import type { ReactNode } from 'react';
import { useSpot } from '@/features/spots';
import { byCursor, itemsOf, queries } from '@/platform/api';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { ListRow } from '@/ui/list-row';
import { PagedList } from '@/ui/paged-list';
import { RowThumb, RowThumbsSkeleton } from '@/ui/row-thumb';
import { Sheet } from '@/ui/sheet';
import { EmptyState, Loaded } from '@/ui/states';
import { strings } from './strings';

export function ClipRow({ clip, onPress }: { clip: ClipCard; onPress: () => void }): ReactNode {
  const format = useFormat();
  const spot = useSpot(clip.spotId);
  return (
    <ListRow
      leading={<RowThumb url={clip.thumbUrl} />}
      title={format.dayAndTime(clip.recordedStart, spot?.timeZone)}
      detail={`${spot?.label ?? ''} · ${format.length(clip.durationS)}`}
      onPress={onPress}
    />
  );
}

interface Props {
  clipId: string;
  onChoose: (clip: ClipCard) => void;
  onClose: () => void;
}

export function CompareSheet({ clipId, onChoose, onClose }: Props): ReactNode {
  const t = useStrings(strings);
  const clips = useInfiniteQuery(
    queries.purchases.myClips.infiniteOptions({
      ...byCursor,
      input: (cursor: string | undefined) => ({ cursor }),
    }),
  );
  return (
    <Sheet fill title={t.compareWith} onClose={onClose}>
      <Loaded query={clips} skeleton={<RowThumbsSkeleton />}>
        {(data) => (
          <PagedList
            query={clips}
            data={itemsOf(data).filter(({ id }) => id !== clipId)}
            renderItem={({ item }) => <ClipRow clip={item} onPress={() => onChoose(item)} />}
            ListEmptyComponent={<EmptyState icon={Columns2} title={t.noOther} body={t.noOtherBody} />}
          />
        )}
      </Loaded>
    </Sheet>
  );
}
