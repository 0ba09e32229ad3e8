import type { OwnPicture } from '@surf/core/log';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/platform/i18n';
import { Row } from '@/ui/layout';
import { SignedImage } from '@/ui/signed-image';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { overFootage, radius, space, useIsWide } from '@/ui/theme';
import { openClip } from '../session-links';
import { strings } from './strings';

/** The surfer's best clip of a session. The play button sits in a corner, clear of the rider. */
export function Hero({ clip }: { clip: OwnPicture }): ReactNode {
  const t = useStrings(strings);
  return (
    <Tap onPress={() => openClip(clip)} style={useIsWide() ? styles.framed : styles.bleeding}>
      <SignedImage url={clip.thumbUrl} style={styles.picture} />
      <View style={styles.caption}>
        <Row>
          <Play size={16} color={overFootage.ink} fill={overFootage.ink} />
          <Text kind="label" style={styles.words}>
            {t.bestRide}
          </Text>
        </Row>
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  framed: { borderRadius: radius.lg, overflow: 'hidden' },
  bleeding: { marginHorizontal: -space.lg },
  picture: { aspectRatio: 16 / 9 },
  caption: {
    position: 'absolute',
    left: space.lg,
    top: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.round,
    backgroundColor: overFootage.scrim,
  },
  words: { color: overFootage.ink },
});
