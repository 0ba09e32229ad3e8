// The package's own entry point would bring its renderer and Reanimated into the web bundle.
export {
  FilterMode,
  MipmapMode,
  type SkCanvas,
  type SkFont,
  type Skia as SkiaApi,
  type SkImage,
  type SkTypeface,
} from '@shopify/react-native-skia/lib/module/skia/types';
