import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { useColors } from './theme';

/** A picture behind a signed link. It is cached by its path, since the signature changes with every list. */
export function SignedImage({
  url,
  style,
  ...props
}: Omit<ImageProps, 'source'> & { url: string | null }): ReactNode {
  const { sunken } = useColors();
  const cacheKey = url?.split('?')[0];
  return (
    <Image
      accessibilityLabel=""
      source={url ? { uri: url, cacheKey } : null}
      recyclingKey={cacheKey}
      {...props}
      style={[{ backgroundColor: sunken }, style]}
    />
  );
}
