import { parsePrice } from '@surf/core/uploads';
import { displayNameSchema } from '@surf/core/accounts';
import Minus from 'lucide-react-native/icons/circle-minus';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '@/features/accounts';
import { ClipGrid, SelectionBar, useSelection, type EditableClip, type OnMove } from '@/features/outings';
import { useSpots } from '@/features/spots';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { queueWrite } from '@/platform/outbox';
import { Button, IconButton } from '@/ui/button';
import { Chip } from '@/ui/choices';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { TextField } from '@/ui/field';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useIsWide } from '@/ui/theme';
import { useCutsRestored } from '../cutter/device/cut-files';
import { LongRecordings } from '../cutter/long-recordings';
import { isAvailable } from '../device/files';
import { chooseVideos } from '../device/picker';
import { LocalThumbnail } from '../local-thumbnail';
import { UnsavedRecordings } from '../unsaved-recordings';
import type { Intake } from '../use-intake';
import {
  changeClips,
  correctClock,
  deviceZone,
  discardDraft,
  onCamera,
  placeOf,
  removeClips,
  useDraft,
  type DraftOuting,
} from './draft';
import { MissingFiles } from './missing-files';
import { OutingHeader, useDayOf } from './outing-header';
import { PlaySheet } from './play-sheet';
import { publishDraft, stillNeeded } from './publish';
import { ReadingProgress } from './reading-progress';
import { Skipped } from './skipped';
import { strings } from './strings';

const move: OnMove = (clips, really) =>
  correctClock(
    clips.map(({ id }) => id),
    really,
  );

function useEditable(): (outing: DraftOuting) => EditableClip[] {
  const format = useFormat();
  return ({ clips, spot, price }) =>
    clips.map(onCamera).map(({ file, fingerprint, video, camera, own, ...clip }) => ({
      ...clip,
      cameraName: camera?.name ?? '',
      durationS: video?.durationS ?? 0,
      timeZone: spot?.timeZone ?? deviceZone,
      spotId: spot?.id ?? null,
      priceJpy: own.priceJpy ?? parsePrice(price),
      picture: <LocalThumbnail fingerprint={fingerprint} file={isAvailable(file) ? file : undefined} />,
      badge: own.priceJpy ? { label: format.yen(own.priceJpy), tone: 'sea' } : undefined,
    }));
}

/** The chosen clips by outing, before anything is uploaded. */
export function ReviewScreen({ intake }: { intake: Intake }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const spots = useSpots().data ?? [];
  const nameless = useAccount().data?.displayName === '';
  const outings = useDraft((draft) => draft.outings);
  const skipped = useDraft(({ left }) => left.length > 0);
  const wide = useIsWide();
  const selection = useSelection();
  const [name, setName] = useState('');
  const [discarding, setDiscarding] = useState(false);
  const [playing, setPlaying] = useState<string | null>(null);
  const restored = useCutsRestored();
  const publish = (): void => {
    const displayName = displayNameSchema.safeParse(name).data;
    if (displayName)
      queueWrite('accounts.update', { displayName }, { label: displayName, refresh: ['accounts'] });
    publishDraft();
  };

  const editable = useEditable();
  const dayOf = useDayOf();
  const shown = outings.map((outing) => ({ outing, clips: editable(outing) }));
  const among = shown.flatMap(({ clips }) => clips);
  const sections = shown.map(({ outing, clips }) => ({
    key: outing.id,
    clips,
    header: <OutingHeader outing={outing} clips={clips} among={among} onMove={move} />,
  }));
  const files = outings.flatMap(({ clips }) => clips.map(({ file }) => file));
  const unready = outings.find(stillNeeded);
  const needed = unready && stillNeeded(unready);
  const top = (
    <Column gap="sm">
      <ReadingProgress />
      {restored && <MissingFiles files={files} intake={intake} />}
      <LongRecordings uncutOnly />
      <UnsavedRecordings />
      <Column gap={wide ? 'xl' : 'sm'} style={wide && styles.beside}>
        {skipped && (
          <Column gap="sm" grow={wide}>
            <Skipped />
          </Column>
        )}
        {nameless && (
          <Column style={wide && styles.name}>
            <TextField
              label={t.name}
              placeholder={t.nameExample}
              value={name}
              maxLength={40}
              autoComplete="nickname"
              onChangeText={setName}
            />
          </Column>
        )}
      </Column>
    </Column>
  );
  const leaveOut = (): void => {
    removeClips([...selection.ids]);
    selection.set([]);
  };
  const footer =
    selection.ids.size > 0 ? (
      <SelectionBar
        outings={sections.map(({ clips }) => clips)}
        selection={selection}
        onMove={move}
        onChange={(ids, { stackId, priceJpy, spotId }) => {
          const spot = spots.find(({ id }) => id === spotId);
          const own = { ...(priceJpy && { priceJpy }), ...(spot && { spot: placeOf(spot) }) };
          changeClips(ids, (clip) =>
            stackId === undefined ? { own: { ...clip.own, ...own } } : { stackId },
          );
        }}
      >
        <Chip icon={Minus} label={t.remove} onPress={leaveOut} />
      </SelectionBar>
    ) : (
      <>
        {(needed || files.length > 1) && (
          <Text kind="small" color={needed ? 'warning' : 'muted'} center role="status">
            {needed && outings.length > 1 && t.inOuting(dayOf(editable(unready)))}
            {needed ? t.needs[needed] : t.stackHint}
          </Text>
        )}
        <Button label={t.publish(files.length)} disabled={Boolean(needed) || intake.busy} onPress={publish} />
      </>
    );

  return (
    <Screen
      tab
      fill
      width="wide"
      title={t.review}
      subtitle={`${t.clips(files.length)} · ${format.bytes(files.reduce((sum, { size }) => sum + size, 0))}`}
      footer={footer}
      actions={
        <>
          <IconButton icon={Plus} label={t.addMore} onPress={() => intake.take(chooseVideos())} />
          <IconButton icon={X} label={t.discard} onPress={() => setDiscarding(true)} />
        </>
      }
    >
      <ClipGrid
        sections={[{ key: 'top', header: top, clips: [] }, ...sections]}
        selection={selection}
        onPlay={setPlaying}
      />
      {playing && <PlaySheet outings={sections.map(({ clips }) => clips)} id={playing} onShow={setPlaying} />}
      {discarding && (
        <ConfirmSheet
          title={t.discardTitle}
          body={t.discardBody}
          action={t.discard}
          onConfirm={discardDraft}
          onClose={() => setDiscarding(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'flex-end' },
  name: { width: '55%' },
});
