import type { ClipCard } from '@surf/core/clips';
import {
  followPath,
  overlaysFor,
  REEL_SIZES,
  type CutPlan,
  type FollowedRide,
  type ReelStyle,
  type Size,
} from '@surf/core/studio';
import { useQuery } from '@tanstack/react-query';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { queries } from '@/platform/api';
import { useStrings } from '@/platform/i18n';
import { SignedImage } from '@/ui/signed-image';
import { radius } from '@/ui/theme';
import type { FollowProps } from '../player/follow-video';
import { fit, Footage } from '../player/footage';
import { LookLayers } from '../stage/look-layers';
import { strings } from './strings';

interface Props extends Pick<FollowProps, 'playhead' | 'playing' | 'muted' | 'onEnd'> {
  clip: ClipCard;
  rides: FollowedRide[];
  plan: CutPlan;
  style: ReelStyle;
  room: Size;
}

/** One clip's part of a reel as it will be rendered, from the same plan and the same drawings. */
export function ReelPreview({ clip, rides, plan, style, room, ...playback }: Props): ReactNode {
  const t = useStrings(strings);
  const overlays = useQuery(
    queries.reels.overlays.queryOptions({
      input: { id: clip.id },
      gcTime: 60_000,
      meta: { transient: true },
    }),
  ).data?.[style.shape];
  const { picture, slow } = plan;
  const { width, height } = clip;
  const [ride, aspect] = [rides[plan.ride ?? -1], picture.width / picture.height];
  const camera = useMemo(
    () => followPath({ width, height }, ride, aspect, style.zoom),
    [width, height, ride, aspect, style.zoom],
  );
  const reel = REEL_SIZES[style.shape];
  const size = fit(room, reel.width / reel.height);
  const scale = size.width / reel.width;
  return (
    <View role="group" aria-label={t.preview} style={[styles.reel, size]}>
      <LookLayers look={style.look}>
        <SignedImage
          url={clip.closeUp?.frameUrl ?? clip.thumbUrl}
          blurRadius={24}
          style={[StyleSheet.absoluteFill, styles.backdrop]}
        />
      </LookLayers>
      <Footage
        key={clip.id}
        {...{ ...playback, clip, camera }}
        span={plan}
        look={style.look}
        size={{ width: picture.width * scale, height: picture.height * scale }}
        rateAt={(atS) => (slow && atS >= slow.startS && atS < slow.endS ? slow.rate : 1)}
      />
      {overlaysFor(style, plan, ride, camera).map(
        (overlay) =>
          overlays && (
            <View key={overlay} style={[StyleSheet.absoluteFill, styles.overlay]}>
              <SvgXml xml={overlays[overlay]} {...size} />
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  reel: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: '#000',
  },
  backdrop: { opacity: 0.6 },
  overlay: { pointerEvents: 'none' },
});
