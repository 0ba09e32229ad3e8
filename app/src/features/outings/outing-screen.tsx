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
import { ClipGrid, useSelection } from './editor/clip-grid';
import { ClockSheet, type OnMove } from './editor/clock-sheet';
import { SelectionBar } from './editor/selection-bar';
import { TimeWarning } from './editor/time-warning';
import { ListingChips } from './listing-chips';
import { OutingNotices } from './outing-notices';
import { moveEdits, useEditableClips } from './own-clips';
import { useEditClips, useOuting, type Edit } from './queries';
import { strings } from './strings';

export function OutingScreen(): ReactNode {
  const t = useStrings(strings);
  const query = useOuting(useLocalSearchParams<{ id: string }>().id);
  if (query.data) return <OutingDetails {...query.data} />;
  return (
    <Screen title={t.myUploads}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}

function OutingDetails({ outing, clips }: { outing: Outing; clips: OutingClip[] }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const spot = useSpot(outing.spotId);
  const selection = useSelection();
  const editClips = useEditClips();
  const [timing, setTiming] = useState<string[] | null>(null);
  const tiles = useEditableClips(clips);
  const tilesWhere = (test: (clip: OutingClip) => boolean): typeof tiles =>
    tiles.filter((_, index) => clips[index] && test(clips[index]));
  const live = tilesWhere(({ state }) => state !== 'removed');
  const timed = tilesWhere(({ state, timeSource }) => state !== 'removed' && timeSource !== 'unknown');

  const edit = (...edits: Edit[]): void => {
    const [first] = edits;
    selection.set([]);
    editClips.mutate(edits, {
      onSuccess() {
        if (first && 'cancel' in first && first.ids.length === clips.length) router.dismissTo('/film');
        else showToast(first && 'state' in first && first.state === 'withdrawn' ? t.withdrawn : t.saved);
      },
    });
  };
  const move: OnMove = (moved, really) => edit(...moveEdits(moved, really, clips));

  const header = (
    <Column gap="md">
      <Row wrap style={{ columnGap: space.xl }}>
        <Stat label={t.published} value={`${outing.counts.published} / ${outing.clipCount}`} />
        <Stat
          label={t.surfers}
          value={outing.surfers === null ? t.fewSurfers : format.number(outing.surfers)}
        />
        <Stat label={t.sales} value={format.number(outing.sales)} />
        <Stat label={t.earned} value={format.yen(outing.earnedJpy)} />
      </Row>
      <OutingNotices clips={clips} timeZone={spot?.timeZone ?? 'UTC'} onEdit={edit} onSetTime={setTiming} />
      {outing.sales === 0 && <TimeWarning clips={timed} spot={spot} onMove={move} />}
      <Row wrap>
        {timed.length > 0 && (
          <Chip icon={Clock} label={t.correctClock} onPress={() => setTiming(timed.map(({ id }) => id))} />
        )}
        <Chip icon={CheckCheck} label={t.selectAll} onPress={() => selection.set(live.map(({ id }) => id))} />
      </Row>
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
        busy={editClips.isPending}
        disabled={outing.counts.published === 0}
        onPress={() => router.push(`/share/${outing.id}`)}
      />
    );
  const span = `${format.dayAndTime(outing.startAt, spot?.timeZone)} – ${format.time(outing.endAt, spot?.timeZone)}`;
  return (
    <Screen
      fill
      width="wide"
      title={spot?.label ?? t.myUploads}
      subtitle={outing.counts.held === outing.clipCount ? t.noTime : span}
      footer={footer}
    >
      <ClipGrid sections={[{ key: outing.id, header, clips: tiles }]} selection={selection} />
      {timing && (
        <ClockSheet
          clips={tiles.filter(({ id }) => timing.includes(id))}
          onMove={move}
          onClose={() => setTiming(null)}
        />
      )}
    </Screen>
  );
}
