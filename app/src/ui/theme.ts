import { createContext, useContext } from 'react';
import {
  Appearance,
  Platform,
  StyleSheet,
  useWindowDimensions,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { useLayoutSize, WIDE_FROM } from './page-size';
import { create } from 'zustand';

const light = {
  ground: '#F6F1E7',
  surface: '#FFFDF8',
  sunken: '#EBE3D3',
  chosen: '#FFFDF8',
  line: '#DDD3C0',
  hover: '#0B25300D',
  ink: '#0B2530',
  muted: '#4C5F66',
  sea: '#0D4F63',
  onSea: '#FFFFFF',
  accent: '#B93D0A',
  onAccent: '#FFFFFF',
  good: '#186445',
  warning: '#7D5100',
  danger: '#AE2219',
};
export type Colors = typeof light;

const dark: Colors = {
  ground: '#07171F',
  surface: '#0E242F',
  sunken: '#16323F',
  chosen: '#2C5162',
  line: '#21404E',
  hover: '#F2EDE312',
  ink: '#F2EDE3',
  muted: '#A3B6BD',
  sea: '#7CC4D6',
  onSea: '#07171F',
  accent: '#FF8A5C',
  onAccent: '#1F0C03',
  good: '#6FD3A5',
  warning: '#F0C060',
  danger: '#FF948A',
};

export const palettes = { light, dark };
export type Scheme = keyof typeof palettes;

/** Laid over footage, the same in both schemes. */
export const overFootage = { scrim: 'rgba(4, 14, 19, 0.68)', ink: '#FFFFFF', ground: '#040E13' };

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 40 };
export const radius = { sm: 6, md: 12, lg: 20, round: 999 };
/** The smallest touch target: for wet hands, above the platforms' 44. */
export const TARGET = 48;
export const contentWidth = { narrow: 640, wide: 1120 };

/** React Native's own typeface on the web, for what is not its text there: SVG, and the browser's inputs. */
export const fontFamily = Platform.select({
  web: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
});

export const typeScale = {
  figure: {
    fontSize: 44,
    lineHeight: 50,
    fontWeight: '800',
    letterSpacing: -1.2,
    fontVariant: ['tabular-nums'],
  },
  display: { fontSize: 30, lineHeight: 38, fontWeight: '800', letterSpacing: -0.6 },
  title: { fontSize: 20, lineHeight: 27, fontWeight: '700', letterSpacing: -0.2 },
  strong: { fontSize: 16, lineHeight: 23, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 23 },
  small: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  tiny: { fontSize: 11, lineHeight: 15, fontWeight: '600' },
} satisfies Record<string, TextStyle>;

/** Wrap a screen in `<ForcedScheme value="dark">` where footage fills it. */
export const ForcedScheme = createContext<Scheme | null>(null);

// One subscription for the whole app. On the web, useColorScheme subscribes again at every render and can miss a change.
const systemScheme = (): Scheme => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light');
const useSystemScheme = create<Scheme>(systemScheme);
Appearance.addChangeListener(() => useSystemScheme.setState(systemScheme(), true));

export function useScheme(): Scheme {
  const system = useSystemScheme();
  return useContext(ForcedScheme) ?? system;
}

export const useColors = (): Colors => palettes[useScheme()];

export const useIsWide = (): boolean => useLayoutSize().width >= WIDE_FROM;

/** With large text or a zoomed page, rows give up their ornaments and stack. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 280;
}

/** Makes a hook that gives the styles for the current scheme. */
export function themedStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(build(light)) as Styles,
    dark: StyleSheet.create(build(dark)) as Styles,
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
