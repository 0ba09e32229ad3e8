import type { Outing, OutingClip } from '@surf/core/outings';
import { router, useLocalSearchParams } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState, type ReactNode } from 'react';
import { useSpot } from '@/features/spots';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { showToast } from '@/platform/toast';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/choices';
import { Stat } from '@/ui/feedback';
import { Column, Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { space } from '@/ui/theme';
import { CameraSheet } from './editor/camera-sheet';
import { DownloadChip } from './download-chip';
import { ClipGrid, ClipGridSkeleton, useSelection } from './editor/clip-grid';
import type { OnMove } from './editor/clock-sheet';
import { byCamera } from './editor/editable-clip';
import { SelectionBar } from './editor/selection-bar';
import { TimeWarning } from './editor/time-warning';
import { useCameraLabel } from './editor/use-camera-label';
import { queueEdits, queueMove, useUnsavedIds, type Edit } from './edits';
import { ListingChips } from './listing-chips';
import { OutingNotices } from './outing-notices';
import { useEditableClips } from './own-clips';
import { useOuting } from './queries';
import { SessionPriceChip } from './session-price';
import { strings } from './strings';
import { useWhen } from './use-when';

interface Props {
  /** What the upload queue has to say about these clips. */
  uploadNotice: (clips: OutingClip[]) => ReactNode;
}

export function OutingScreen({ uploadNotice }: Props): ReactNode {
  const t = useStrings(strings);
  const query = useOuting(useLocalSearchParams<{ id: string }>().id);
  if (query.data) return <OutingDetails {...query.data} uploadNotice={uploadNotice} />;
  return (
    <Screen fill width="wide" title={t.myUploads}>
      <Loaded query={query} skeleton={<ClipGridSkeleton />}>
        {() => null}
      </Loaded>
    </Screen>
  );
}

function OutingDetails({
  outing,
  clips,
  uploadNotice,
}: Props & { outing: Outing; clips: OutingClip[] }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const spot = useSpot(outing.spotId);
  const selection = useSelection();
  const when = useWhen(outing);
  const unsavedIds = useUnsavedIds();
  const title = spot?.label ?? t.myUploads;
  const [timing, setTiming] = useState<string[] | null>(null);
  const tiles = useEditableClips(clips, unsavedIds);
  const tilesWhere = (test: (clip: OutingClip) => boolean): typeof tiles =>
    tiles.filter((_, index) => clips[index] && test(clips[index]));
  const live = tilesWhere(({ state }) => state !== 'removed');
  const timed = live.filter(({ placeholder, proven }) => !placeholder && !proven);
  const cameraOf = useCameraLabel(live);

  const edit = (...edits: Edit[]): void => {
    const [first] = edits;
    selection.set([]);
    queueEdits(edits, title);
    if (first && 'cancel' in first && first.ids.length === clips.length) router.dismissTo('/film');
    if (first && 'state' in first && first.state === 'withdrawn') showToast(t.buyersKeep);
  };
  const move: OnMove = (moved, really) => {
    selection.set([]);
    queueMove(moved, really, title);
  };

  const header = (
    <Column gap="md">
      <Row wrap justify="space-between" gap="md">
        <Row wrap style={{ columnGap: space.xl, flexShrink: 1 }}>
          <Stat label={t.published} value={`${outing.counts.published} / ${outing.clipCount}`} />
          <Stat label={t.surfers} value={t.surferBand(outing.surfers)} />
          <Stat label={t.watched} value={format.number(outing.watched)} />
          <Stat label={t.marked} value={t.clipBand(outing.marked)} />
          <Stat label={t.sales} value={format.number(outing.sales)} />
          <Stat label={t.earned} value={format.yen(outing.earnedJpy)} />
        </Row>
        <Row wrap style={{ flexShrink: 1 }}>
          <SessionPriceChip outing={outing} />
          {timed.length > 0 && (
            <Chip icon={Clock} label={t.correctClock} onPress={() => setTiming(timed.map(({ id }) => id))} />
          )}
          <Chip
            icon={CheckCheck}
            label={t.selectAll}
            onPress={() => selection.set(live.map(({ id }) => id))}
          />
          {clips.some(({ downloadable }) => downloadable) && <DownloadChip outingId={outing.id} />}
        </Row>
      </Row>
      {uploadNotice(clips)}
      <OutingNotices
        clips={clips.filter(({ id }) => !unsavedIds.has(id))}
        timeZone={spot?.timeZone ?? 'UTC'}
        onEdit={edit}
        onSetTime={setTiming}
      />
      {(outing.sales === 0 ? byCamera(timed) : []).map((camera) => (
        <TimeWarning
          key={camera[0]?.cameraId}
          clips={camera}
          among={live}
          camera={cameraOf(camera)}
          spot={spot}
          onMove={move}
        />
      ))}
    </Column>
  );
  const footer =
    selection.ids.size > 0 ? (
      <SelectionBar
        outings={[live]}
        selection={selection}
        onChange={(ids, changes) => edit({ ids, ...changes })}
        onMove={move}
      >
        <ListingChips clips={clips.filter(({ id }) => selection.ids.has(id))} onEdit={edit} />
      </SelectionBar>
    ) : (
      <Button
        icon={QrCode}
        label={t.share}
        disabled={outing.counts.published === 0}
        onPress={() => router.push(`/share/${outing.id}`)}
      />
    );
  return (
    <Screen fill width="wide" title={title} subtitle={when} footer={footer}>
      <ClipGrid sections={[{ key: outing.id, header, clips: tiles }]} selection={selection} />
      {timing && (
        <CameraSheet
          among={live}
          clips={tiles.filter(({ id }) => timing.includes(id))}
          onMove={move}
          onClose={() => setTiming(null)}
        />
      )}
    </Screen>
  );
}
