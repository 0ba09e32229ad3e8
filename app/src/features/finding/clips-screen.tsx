import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MyClips } from '@/features/purchases';
import { MightBeYou, preloadViewers } from '@/features/matches';
import { useStrings } from '@/platform/i18n';
import { Segmented } from '@/ui/choices';
import { Screen } from '@/ui/screen';
import { space } from '@/ui/theme';
import { strings } from './strings';

/** The room that the title and the switch need side by side. */
const HEADER_WIDTH = 388;

/** `/clips` is Might be you, and `/clips?show=mine` is My clips. */
export function ClipsScreen(): ReactNode {
  const t = useStrings(strings);
  const show = useLocalSearchParams<{ show?: string }>().show === 'mine' ? 'mine' : 'matches';
  const { width, fontScale } = useWindowDimensions();
  const inHeader = width / fontScale >= HEADER_WIDTH;
  useEffect(preloadViewers, []);
  const listSwitch = (
    <View style={inHeader ? [styles.beside, { width: 236 * fontScale }] : styles.below}>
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
  );
  return (
    <Screen tab fill width="wide" title={t.clips} actions={inHeader && listSwitch}>
      {!inHeader && listSwitch}
      {show === 'mine' ? <MyClips /> : <MightBeYou />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  beside: { marginRight: space.sm },
  below: { paddingHorizontal: space.lg, paddingBottom: space.xs },
});
