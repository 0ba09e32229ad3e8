import { NotoSansJP_800ExtraBold } from '@expo-google-fonts/noto-sans-jp/800ExtraBold';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { Asset } from 'expo-asset';
import { loadGraphics, type Graphics } from './graphics';
import { letteringFont } from './lettering';
import type { SkFont } from './skia-types';

/** Loaded once, and tried offline too, since a phone has both in the app. */
const once = {
  staleTime: Infinity,
  networkMode: 'offlineFirst',
  structuralSharing: false,
  meta: { transient: true },
} as const;

export const useGraphics = (): UseQueryResult<Graphics> =>
  useQuery({ ...once, queryKey: ['graphics'], queryFn: loadGraphics });

/** The font is 5 MB, so it waits until lettering is wanted. */
export const useLetteringFont = ({ Skia }: Graphics, enabled: boolean): UseQueryResult<SkFont> =>
  useQuery({
    ...once,
    enabled,
    queryKey: ['lettering font'],
    async queryFn() {
      const { localUri, uri } = await Asset.fromModule(NotoSansJP_800ExtraBold).downloadAsync();
      const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(await Skia.Data.fromURI(localUri ?? uri));
      if (!typeface) throw new Error('The font did not load');
      return letteringFont(Skia, typeface);
    },
  });
