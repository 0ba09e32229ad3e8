import { DEFAULT_REEL_STYLE, type Reel } from '@surf/core/studio';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { queries } from '@/platform/api';
import { useStrings } from '@/platform/i18n';
import { Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { ForcedScheme } from '@/ui/theme';
import { ReelEditor } from './editor';
import { useReel } from './queries';
import { strings } from './strings';

function WithClips({ start }: { start: Pick<Reel, 'cuts' | 'style'> }): ReactNode {
  const companions = useQuery(
    queries.reels.companions.queryOptions({
      input: { id: start.cuts[0]?.clipId ?? '' },
      gcTime: 0,
      meta: { transient: true },
    }),
  );
  return <Loaded query={companions}>{({ items }) => <ReelEditor start={start} companions={items} />}</Loaded>;
}

/** Starts from `clips`, which are ids with commas between, or from the choices of the reel `from`. */
export function ReelEditorScreen(): ReactNode {
  const t = useStrings(strings);
  const focused = useIsFocused();
  const { clips = '', from = '' } = useLocalSearchParams<{ clips?: string; from?: string }>();
  const earlier = useReel(from, from !== '');
  return (
    <ForcedScheme value="dark">
      {focused && <StatusBar style="light" />}
      <Screen fill width="wide" title={t.editor} home="/clips?show=mine">
        {from ? (
          <Loaded query={earlier}>{(reel) => <WithClips start={reel} />}</Loaded>
        ) : (
          <WithClips
            start={{
              cuts: [...new Set(clips.split(','))].map((clipId) => ({ clipId })),
              style: DEFAULT_REEL_STYLE,
            }}
          />
        )}
      </Screen>
    </ForcedScheme>
  );
}
