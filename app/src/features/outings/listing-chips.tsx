import type { OutingClip } from '@surf/core/outings';
import { useVideoPlayer, VideoView } from 'expo-video';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactNode } from 'react';
import { useStrings } from '@/platform/i18n';
import { Chip } from '@/ui/choices';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { Sheet } from '@/ui/sheet';
import { overFootage } from '@/ui/theme';
import { DownloadChip } from './download-chip';
import type { Edit } from './edits';
import { strings } from './strings';

function Player({ url, upright }: { url: string; upright: boolean }): ReactNode {
  // The list's next refresh brings a new link, which must not restart the clip.
  const player = useVideoPlayer(useState(url)[0], (created) => {
    created.loop = created.muted = true;
  });
  useEffect(() => player.play(), [player]);
  return (
    <VideoView
      player={player}
      playsInline
      style={{ aspectRatio: upright ? 3 / 4 : 16 / 9, backgroundColor: overFootage.ground }}
    />
  );
}

/** What only a clip on the server can do: be watched, withdrawn, republished or discarded. */
export function ListingChips({
  clips,
  onEdit,
}: {
  clips: OutingClip[];
  onEdit: (edit: Edit) => void;
}): ReactNode {
  const t = useStrings(strings);
  const [sheet, setSheet] = useState<'watch' | 'discard' | null>(null);
  const idsWhere = (test: (clip: OutingClip) => boolean): string[] => clips.filter(test).map(({ id }) => id);
  const published = idsWhere(({ state }) => state === 'published');
  const withdrawn = idsWhere(({ state }) => state === 'withdrawn');
  const neverSold = idsWhere(
    (clip) => clip.original !== 'verified' || clip.hold !== null || clip.state === 'removed',
  );
  const only = clips.length === 1 ? clips[0] : undefined;
  const close = (): void => setSheet(null);
  return (
    <>
      {only?.previewUrl && <Chip icon={Play} label={t.watch} onPress={() => setSheet('watch')} />}
      {published.length > 0 && (
        <Chip
          icon={EyeOff}
          label={t.withdraw}
          onPress={() => onEdit({ ids: published, state: 'withdrawn' })}
        />
      )}
      {withdrawn.length > 0 && (
        <Chip icon={Eye} label={t.republish} onPress={() => onEdit({ ids: withdrawn, state: 'published' })} />
      )}
      {only?.downloadable && <DownloadChip clipId={only.id} />}
      {neverSold.length > 0 && <Chip icon={Trash} label={t.discard} onPress={() => setSheet('discard')} />}
      {sheet === 'watch' && only?.previewUrl && (
        <Sheet title={only.fileName} onClose={close}>
          <Player url={only.closeUpUrl ?? only.previewUrl} upright={Boolean(only.closeUpUrl)} />
        </Sheet>
      )}
      {sheet === 'discard' && (
        <ConfirmSheet
          title={t.discardTitle(neverSold.length)}
          body={t.discardBody}
          action={t.discard}
          onConfirm={() => onEdit({ ids: neverSold, cancel: true })}
          onClose={close}
        />
      )}
    </>
  );
}
