import type { BoughtClip } from '@surf/core/purchases';
import { nearestFrame } from '@surf/core/studio';
import type { UseQueryResult } from '@tanstack/react-query';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useSpot } from '@/features/spots';
import { isRefusal } from '@/platform/errors';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { IconButton } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { ErrorState, Loaded } from '@/ui/states';
import { ForcedScheme } from '@/ui/theme';
import { useBoughtClip } from './bought-clip';
import { Editor } from './editor';
import { EditorLayout } from './editor-layout';
import { useFrameSource, useRun } from './frames/queries';
import type { FrameSource } from './frames/source';
import { useGraphics } from './picture/queries';
import { StageFrame } from './stage/stage-frame';
import { strings } from './strings';

interface OpeningProps<Data> {
  clip: BoughtClip;
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

function Opening<Data>({ clip, query, children }: OpeningProps<Data>): ReactNode {
  if (query.isLoading) return <EditorLayout stage={<StageFrame busy posterUrl={clip.thumbUrl} />} />;
  return <Loaded query={query}>{children}</Loaded>;
}

/** The first frames are fetched while Skia loads. */
function WithFrames({ clip, source }: { clip: BoughtClip; source: FrameSource }): ReactNode {
  const { frameMs } = useLocalSearchParams<{ frameMs?: string }>();
  const start = nearestFrame(
    source.timesMs,
    frameMs ? Number(frameMs) || 0 : (clip.closeUp?.bestS ?? 0) * 1000,
  );
  const graphics = useGraphics();
  useRun(source, start, !graphics.data);
  return (
    <Opening clip={clip} query={graphics}>
      {(loaded) => <Editor {...{ clip, source, start }} graphics={loaded} />}
    </Opening>
  );
}

function Studio({ clip }: { clip: BoughtClip }): ReactNode {
  // Skia starts to load at once, beside the frame times.
  useGraphics();
  return (
    <Opening clip={clip} query={useFrameSource(clip)}>
      {(source) => <WithFrames clip={clip} source={source} />}
    </Opening>
  );
}

export function StudioScreen(): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const focused = useIsFocused();
  const clip = useBoughtClip(useLocalSearchParams<{ clipId: string }>().clipId);
  const spot = useSpot(clip.data?.spotId);
  return (
    <ForcedScheme value="dark">
      {focused && <StatusBar style="light" />}
      <Screen
        fill
        width="wide"
        title={t.studio}
        subtitle={
          clip.data && spot && `${spot.label} · ${format.day(clip.data.recordedStart, spot.timeZone)}`
        }
        actions={<IconButton icon={Images} label={t.gallery} onPress={() => router.push('/frames')} />}
      >
        {isRefusal(clip.error) ? (
          <ErrorState error={clip.error} onRetry={clip.refetch} />
        ) : (
          <Loaded query={clip}>{(bought) => <Studio key={bought.id} clip={bought} />}</Loaded>
        )}
      </Screen>
    </ForcedScheme>
  );
}
