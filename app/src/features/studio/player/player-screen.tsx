import type { ClipCard } from '@surf/core/clips';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import Camera from 'lucide-react-native/icons/camera';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Square from 'lucide-react-native/icons/square';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useSpot } from '@/features/spots';
import { isRefusal } from '@/platform/errors';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { IconButton } from '@/ui/button';
import { Row } from '@/ui/layout';
import { usePageTitle } from '@/ui/page-title';
import { goBackOr } from '@/ui/screen';
import { ErrorState, Loaded } from '@/ui/states';
import { uiStrings } from '@/ui/strings';
import { Text } from '@/ui/text';
import { ForcedScheme, overFootage, space } from '@/ui/theme';
import { useBoughtClip } from '../bought-clip';
import { MakeReel } from '../reels/make-reel';
import { CompareSheet } from './compare-sheet';
import { strings } from './strings';
import { Viewer } from './viewer';

export function PlayerScreen(): ReactNode {
  const t = useStrings(strings);
  const ui = useStrings(uiStrings);
  const format = useFormat();
  const focused = useIsFocused();
  const { clipId } = useLocalSearchParams<{ clipId: string }>();
  const clip = useBoughtClip(clipId);
  const gone = isRefusal(clip.error);
  const spot = useSpot(clip.data?.spotId);
  const [other, setOther] = useState<ClipCard | null>(null);
  const [choosing, setChoosing] = useState(false);
  const title =
    clip.data && spot ? `${spot.label} · ${format.day(clip.data.recordedStart, spot.timeZone)}` : t.player;
  usePageTitle(title);
  return (
    <ForcedScheme value="dark">
      {focused && <StatusBar style="light" />}
      <SafeAreaView role="main" style={styles.screen}>
        <Row gap="xs" style={styles.header}>
          <IconButton icon={X} label={ui.close} onPress={() => goBackOr('/clips?show=mine')} />
          <Text kind="strong" role="heading" aria-level={1} numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          {!gone && (
            <>
              <IconButton
                icon={other ? Square : Columns2}
                label={other ? t.alone : t.compare}
                onPress={() => (other ? setOther(null) : setChoosing(true))}
              />
              <IconButton icon={Camera} label={t.toStudio} onPress={() => router.push(`/studio/${clipId}`)} />
            </>
          )}
        </Row>
        {gone ? (
          <ErrorState error={clip.error} onRetry={clip.refetch} />
        ) : (
          <Loaded query={clip}>
            {(bought) => (
              <Viewer
                key={`${bought.id} ${other?.id}`}
                clips={other ? [bought, other] : [bought]}
                action={!other && <MakeReel clipIds={[bought.id]} />}
              />
            )}
          </Loaded>
        )}
        {choosing && (
          <CompareSheet
            clipId={clipId}
            onChoose={(chosen) => (setOther(chosen), setChoosing(false))}
            onClose={() => setChoosing(false)}
          />
        )}
      </SafeAreaView>
    </ForcedScheme>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: overFootage.ground },
  header: { paddingHorizontal: space.xs },
  title: { flex: 1 },
});
