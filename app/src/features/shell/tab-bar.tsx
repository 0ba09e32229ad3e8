import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleUser from 'lucide-react-native/icons/circle-user';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import JapaneseYen from 'lucide-react-native/icons/japanese-yen';
import MapPin from 'lucide-react-native/icons/map-pin';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAccount } from '@/features/accounts';
import { useStrings } from '@/platform/i18n';
import { RAIL_WIDTH } from '@/ui/page-size';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { radius, space, TARGET, themedStyles, useColors, useIsCramped, useIsWide } from '@/ui/theme';
import { strings } from './strings';

export const TABS = [
  { name: 'index', href: '/', Icon: MapPin },
  { name: 'clips', href: '/clips', Icon: CirclePlay },
  { name: 'log', href: '/log', Icon: CalendarDays },
  { name: 'film', href: '/film', Icon: Video },
  { name: 'earnings', href: '/earnings', Icon: JapaneseYen },
  { name: 'profile', href: '/profile', Icon: CircleUser },
] as const;

interface Props {
  current: string | undefined;
  /** Sub-pages are open, which choosing a tab closes. */
  overTabs?: boolean;
}

/** Along the bottom of a phone, and down the side of a laptop. */
export function TabBar({ current, overTabs }: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const t = useStrings(strings);
  const wide = useIsWide();
  // Six names do not fit across a zoomed page, and their first letters say less than the icons.
  const cramped = useIsCramped() && !wide;
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isFilmer = useAccount().data?.isFilmer;
  return (
    <View
      role="navigation"
      style={
        wide
          ? [styles.rail, { paddingTop: space.md + top, paddingBottom: space.md + bottom }]
          : [styles.bar, { paddingBottom: bottom, paddingLeft: left, paddingRight: right }]
      }
    >
      {wide && (
        <Text kind="title" color="sea" style={styles.brand}>
          Surf Clips
        </Text>
      )}
      <View role="tablist" style={wide ? styles.railTabs : styles.barTabs}>
        {TABS.filter(({ name }) => name !== 'earnings' || isFilmer).map(({ name, href, Icon }) => {
          const color = name === current ? 'accent' : 'muted';
          return (
            <Tap
              key={name}
              role="tab"
              aria-label={t.tabs[name]}
              aria-selected={name === current}
              onPress={() => (overTabs ? router.dismissTo(href) : router.navigate(href))}
              style={wide ? [styles.railTab, name === current && styles.currentRailTab] : styles.barTab}
            >
              <Icon size={24} color={colors[color]} strokeWidth={name === current ? 2.3 : 1.8} />
              {!cramped && (
                <Text
                  kind={wide ? 'strong' : 'tiny'}
                  color={color}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.2}
                >
                  {t.tabs[name]}
                </Text>
              )}
            </Tap>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.surface },
  barTabs: { flexDirection: 'row' },
  barTab: { flex: 1, minHeight: 58, alignItems: 'center', justifyContent: 'center', gap: 2 },
  rail: {
    width: RAIL_WIDTH,
    padding: space.md,
    borderRightWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  brand: { padding: space.md, marginBottom: space.md, fontWeight: '800' },
  railTabs: { gap: space.xs },
  railTab: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
  currentRailTab: { backgroundColor: colors.ground },
}));
