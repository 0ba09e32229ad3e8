import { MAX_UNFINISHED_CLIPS, type OwnClip } from '@surf/core/clips';
import { useQuery } from '@tanstack/react-query';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';
import { useSpot } from '@/features/spots';
import { queries } from '@/platform/api';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { Loaded } from '@/ui/states';
import { LinkChoices, useShare } from './link-choices';
import { strings } from './strings';

function LinkSheet({ id, onClose }: { id: string; onClose: () => void }): ReactNode {
  return (
    <Sheet title={useStrings(strings).share} onClose={onClose}>
      <Loaded query={useShare(id)}>{(share) => <LinkChoices id={id} share={share} />}</Loaded>
    </Sheet>
  );
}

function ShareButton({ clip, alone }: { clip: OwnClip; alone: boolean }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const spot = useSpot(clip.spotId);
  const [open, setOpen] = useState(false);
  const which = `${spot?.label ?? ''} · ${format.day(clip.recordedStart, spot?.timeZone)}`;
  return (
    <>
      <Button
        kind={alone ? 'primary' : 'secondary'}
        icon={Send}
        label={alone ? t.tellSurfers : t.tellSurfersOf(which)}
        onPress={() => setOpen(true)}
      />
      {open && <LinkSheet id={clip.outingId} onClose={() => setOpen(false)} />}
    </>
  );
}

/** Offers the link of each outing that these clips went into. The server decides which that is. */
export function ShareUploaded({ clipIds }: { clipIds: string[] }): ReactNode {
  const step = Math.ceil(clipIds.length / MAX_UNFINISHED_CLIPS);
  const ids = clipIds.filter((_, index) => index % step === 0);
  const { data } = useQuery(queries.clips.status.queryOptions({ input: { ids }, meta: { transient: true } }));
  const published = data?.items.filter(({ state }) => state === 'published') ?? [];
  const oneEach = [...new Map(published.map((clip) => [clip.outingId, clip])).values()];
  return oneEach.map((clip) => <ShareButton key={clip.outingId} clip={clip} alone={oneEach.length === 1} />);
}
