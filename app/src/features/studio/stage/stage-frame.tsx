import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type ViewProps } from 'react-native';
import { useStrings } from '@/platform/i18n';
import { SignedImage } from '@/ui/signed-image';
import { uiStrings } from '@/ui/strings';
import { overFootage, radius, space } from '@/ui/theme';

interface Props extends ViewProps {
  /** The clip's thumbnail, shown blurred until there is a frame. */
  posterUrl?: string | null;
  busy: boolean;
}

/** The dark ground that the picture lies on. */
export function StageFrame({ posterUrl, busy, children, ...props }: Props): ReactNode {
  const t = useStrings(uiStrings);
  return (
    <View {...props} style={styles.stage}>
      {posterUrl ? (
        <SignedImage
          url={posterUrl}
          contentFit="contain"
          blurRadius={12}
          style={[StyleSheet.absoluteFill, styles.poster]}
        />
      ) : null}
      {children}
      {busy && (
        <ActivityIndicator
          aria-label={t.loading}
          color={overFootage.ink}
          style={[styles.spinner, !posterUrl && styles.aside]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: overFootage.ground,
  },
  poster: { opacity: 0.6, backgroundColor: 'transparent' },
  spinner: {
    padding: space.sm,
    borderRadius: radius.round,
    backgroundColor: overFootage.scrim,
    pointerEvents: 'none',
  },
  aside: { position: 'absolute', top: space.sm, left: space.sm },
});
