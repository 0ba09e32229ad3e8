import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { MyClips } from '@/features/purchases';
import { useStrings } from '@/platform/i18n';
import { Segmented } from '@/ui/choices';
import { Screen } from '@/ui/screen';
import { space } from '@/ui/theme';
import { preloadViewers } from './lazy';
import { MightBeYou } from './might-be-you';
import { strings } from './strings';

/** `/clips` is Might be you, and `/clips?show=mine` is My clips. */
export function ClipsScreen(): ReactNode {
  const t = useStrings(strings);
  const show = useLocalSearchParams<{ show?: string }>().show === 'mine' ? 'mine' : 'matches';
  useEffect(preloadViewers, []);
  return (
    <Screen tab fill width="wide" title={t.clips}>
      <View style={{ maxWidth: 460, paddingHorizontal: space.lg, paddingBottom: space.xs }}>
        <Segmented
          label={t.clips}
          value={show}
          onChange={(value) => router.setParams({ show: value })}
          options={[
            { value: 'matches', label: t.mightBeYou },
            { value: 'mine', label: t.myClips },
          ]}
        />
      </View>
      {show === 'mine' ? <MyClips /> : <MightBeYou />}
    </Screen>
  );
}
