import type { Reel } from '@surf/core/studio';
import { useMutation } from '@tanstack/react-query';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSpot } from '@/features/spots';
import { api } from '@/platform/api';
import { isRefusal } from '@/platform/errors';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { sheetTakesVideos } from '@/platform/share-sheet';
import { Button, IconButton } from '@/ui/button';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { Notice, ProgressBar } from '@/ui/feedback';
import { Column, Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { ErrorState, Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { ForcedScheme, space } from '@/ui/theme';
import { Room } from '../player/footage';
import { OutcomeNotice } from '../saving/outcome-notice';
import { isUnderWay, refreshReels, useOrderReel, useReel } from './queries';
import { saveReel, shareReel, type ReelFile } from './reel-files';
import { ReelStage } from './reel-stage';
import { strings } from './strings';

/** Asks for a new link, since the screen may have been open for longer than one lasts. */
async function fileOf({ id }: Reel): Promise<ReelFile> {
  const { url, fileName } = await api.reels.get({ id });
  return { url: url ?? '', fileName };
}

function Handover({ reel }: { reel: Reel }): ReactNode {
  const t = useStrings(strings);
  const saving = useMutation({ mutationFn: async () => saveReel(await fileOf(reel)) });
  const sharing = useMutation({ mutationFn: async () => shareReel?.(await fileOf(reel)) });
  const viaSheet = sheetTakesVideos();
  return (
    <>
      {saving.data && <OutcomeNotice outcome={saving.data} fileName={reel.fileName} />}
      <Row wrap>
        <Button
          icon={viaSheet ? Share : Download}
          label={viaSheet ? t.saveOrShare : t.save}
          busy={saving.isPending}
          onPress={() => saving.mutate()}
          style={styles.half}
        />
        {shareReel && (
          <Button
            kind="secondary"
            icon={Share}
            label={t.share}
            busy={sharing.isPending}
            onPress={() => sharing.mutate()}
            style={styles.half}
          />
        )}
      </Row>
    </>
  );
}

function Page({ reel }: { reel: Reel }): ReactNode {
  const t = useStrings(strings);
  const { width, height } = useWindowDimensions();
  const again = useOrderReel(({ id }) => {
    void api.reels.remove({ id: reel.id }).then(refreshReels, () => undefined);
    router.replace(`/reels/${id}`);
  });
  const status = reel.state === 'queued' ? t.queued : t.rendering(Math.round(reel.progress * 100));
  return (
    <View style={[styles.page, width > height && styles.across]}>
      <Room>{(room) => <ReelStage reel={reel} room={room} />}</Room>
      <Column gap="sm" justify="center" style={width > height && styles.side}>
        {isUnderWay(reel) && (
          <>
            <Text kind="strong">{status}</Text>
            <ProgressBar label={status} fraction={reel.progress} />
            <Text kind="small" color="muted">
              {t.freeToLeave}
            </Text>
          </>
        )}
        {reel.state === 'failed' && (
          <Notice tone="danger" text={t.failedBody}>
            <Button label={t.retry} busy={again.isPending} onPress={() => again.mutate(reel)} />
          </Notice>
        )}
        {reel.state === 'done' && <Handover reel={reel} />}
        <Button
          kind="secondary"
          icon={SlidersHorizontal}
          label={t.change}
          onPress={() => router.push(`/reels/new?from=${reel.id}`)}
        />
      </Column>
    </View>
  );
}

export function ReelScreen(): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const focused = useIsFocused();
  const { id } = useLocalSearchParams<{ id: string }>();
  const reel = useReel(id);
  const gone = isRefusal(reel.error);
  const spot = useSpot(reel.data?.spotId);
  const [confirming, setConfirming] = useState(false);
  const removal = useMutation({
    mutationFn: () => api.reels.remove({ id }),
    async onSuccess() {
      await refreshReels();
      setConfirming(false);
      router.dismissTo('/frames');
    },
  });
  return (
    <ForcedScheme value="dark">
      {focused && <StatusBar style="light" />}
      <Screen
        fill
        width="wide"
        home="/frames"
        title={t.reel}
        subtitle={
          reel.data && spot && `${spot.label} · ${format.day(reel.data.recordedStart, spot.timeZone)}`
        }
        actions={
          reel.data &&
          !gone && <IconButton icon={Trash} label={t.delete} onPress={() => setConfirming(true)} />
        }
      >
        {gone ? (
          <ErrorState error={reel.error} onRetry={reel.refetch} />
        ) : (
          <Loaded query={reel}>{(data) => <Page key={data.id} reel={data} />}</Loaded>
        )}
        {confirming && (
          <ConfirmSheet
            title={t.deleteTitle}
            body={t.deleteBody}
            action={t.delete}
            busy={removal.isPending}
            onConfirm={() => removal.mutate()}
            onClose={() => setConfirming(false)}
          />
        )}
      </Screen>
    </ForcedScheme>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: space.lg, padding: space.lg, paddingTop: space.xs },
  across: { flexDirection: 'row' },
  side: { width: 320 },
  half: { flexGrow: 1 },
});
