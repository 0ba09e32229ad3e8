import type { BoughtClip } from '@surf/core/purchases';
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
import { Editor } from './editor';
import { useBoughtClip, useFrameSource } from './frames/queries';
import { useGraphics } from './picture/queries';
import { strings } from './strings';

function Studio({ clip }: { clip: BoughtClip }): ReactNode {
  const [graphics, source] = [useGraphics(), useFrameSource(clip)];
  return (
    <Loaded query={source}>
      {(frames) => (
        <Loaded query={graphics}>
          {(loaded) => <Editor clip={clip} graphics={loaded} source={frames} />}
        </Loaded>
      )}
    </Loaded>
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
