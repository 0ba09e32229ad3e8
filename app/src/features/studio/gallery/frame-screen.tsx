import type { SavedFrame } from '@surf/core/studio';
import { useMutation, useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Film from 'lucide-react-native/icons/film';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { MakeGoods, PrintSize } from '../goods';
import { api, queries } from '@/platform/api';
import { isRefusal } from '@/platform/errors';
import { useLocale, useStrings } from '@/platform/i18n';
import { queryClient } from '@/platform/query-client';
import { shareFile } from '@/platform/share-file';
import { Button, IconButton } from '@/ui/button';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { SignedImage } from '@/ui/signed-image';
import { ErrorState, Loaded } from '@/ui/states';
import { space, useIsWide } from '@/ui/theme';
import { fetchLink } from '@/platform/fetch-link';
import type { Jpeg } from '../picture/images';
import { OutcomeNotice } from '../saving/outcome-notice';
import { saveToDevice } from '../saving/picture-files';
import { strings } from '../strings';
import { useFrameWords } from './frame-words';

/** Asks for a new link, since the screen may have been open for longer than one lasts. */
const download = async ({ id }: SavedFrame): Promise<Jpeg> =>
  fetchLink((await api.studio.get({ id })).imageUrl);

function Frame({ frame }: { frame: SavedFrame }): ReactNode {
  const t = useStrings(strings);
  const wide = useIsWide();
  const { height } = useWindowDimensions();
  const saving = useMutation({ mutationFn: async () => saveToDevice(frame.fileName, await download(frame)) });
  const sharing = useMutation({
    mutationFn: async () => shareFile(frame.fileName, 'image/jpeg', await download(frame)),
  });
  const { clipId, frameMs, look, crop } = frame;
  const likelyScript = useLocale() === 'ja' ? 'ja' : 'latin';
  const lettering = frame.lettering ?? (frame.lettered ? likelyScript : 'none');
  const aspectRatio = frame.width / frame.height;
  return (
    <View style={[styles.page, wide && styles.wide]}>
      <Column align="center" grow={wide}>
        <View style={[styles.print, { aspectRatio, maxWidth: height * (wide ? 0.8 : 0.5) * aspectRatio }]}>
          <SignedImage
            url={frame.imageUrl}
            placeholder={{ uri: frame.thumbUrl }}
            placeholderContentFit="cover"
            accessibilityLabel={t.savedFrame}
            style={StyleSheet.absoluteFill}
          />
        </View>
      </Column>
      <Column gap="lg" style={wide && styles.side}>
        <PrintSize size={frame} />
        <Column gap="sm">
          <MakeGoods frameId={frame.id} />
          <Button
            kind="secondary"
            icon={Download}
            label={Platform.OS === 'web' ? t.download : t.toCameraRoll}
            busy={saving.isPending}
            onPress={() => saving.mutate()}
          />
          {saving.data && <OutcomeNotice outcome={saving.data} fileName={frame.fileName} />}
          {Platform.OS !== 'web' && (
            <Button
              kind="secondary"
              icon={Share}
              label={t.share}
              busy={sharing.isPending}
              onPress={() => sharing.mutate()}
            />
          )}
          <Button
            kind="plain"
            icon={Film}
            label={t.toStudio}
            onPress={() =>
              router.push(
                `/studio/${clipId}?frameMs=${frameMs}&look=${look}&crop=${crop}&lettering=${lettering}`,
              )
            }
          />
        </Column>
      </Column>
    </View>
  );
}

export function FrameScreen(): ReactNode {
  const t = useStrings(strings);
  const { id } = useLocalSearchParams<{ id: string }>();
  const frame = useQuery(queries.studio.get.queryOptions({ input: { id } }));
  const gone = isRefusal(frame.error);
  const [confirming, setConfirming] = useState(false);
  const removal = useMutation({
    mutationFn: () => api.studio.remove({ id }),
    async onSuccess() {
      await queryClient.invalidateQueries({ queryKey: queries.studio.list.key() });
      setConfirming(false);
      router.dismissTo('/frames');
    },
  });
  return (
    <Screen
      {...useFrameWords(frame.data)}
      width="wide"
      actions={
        frame.data &&
        !gone && <IconButton icon={Trash} label={t.delete} onPress={() => setConfirming(true)} />
      }
    >
      {gone ? (
        <ErrorState error={frame.error} onRetry={frame.refetch} />
      ) : (
        <Loaded query={frame}>{(saved) => <Frame frame={saved} />}</Loaded>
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
  );
}

const styles = StyleSheet.create({
  page: { gap: space.xl },
  wide: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: space.xxl },
  print: { width: '100%', boxShadow: '0 12px 32px rgba(4, 14, 19, 0.3)' },
  side: { width: 320 },
});
