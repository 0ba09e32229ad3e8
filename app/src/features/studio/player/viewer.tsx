import type { ClipCard } from '@surf/core/clips';
import { alignRides, followPath, mainRide, type FollowedRide, type Size } from '@surf/core/studio';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Focus from 'lucide-react-native/icons/focus';
import Repeat from 'lucide-react-native/icons/repeat';
import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStrings } from '@/platform/i18n';
import { IconButton } from '@/ui/button';
import { Chip } from '@/ui/choices';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { overFootage, radius, space } from '@/ui/theme';
import type { FollowProps } from './follow-video';
import { fit, Footage, Room } from './footage';
import { Lens } from './lens';
import { RideChips } from './ride-chips';
import { strings } from './strings';
import { Track } from './track';
import { TransportBar, useTransport } from './transport';
import { NO_RIDES, useRides } from './use-rides';

const SLOW_RATES = { '½×': 0.5, '¼×': 0.25 };
const NUDGE_S = 0.1;
const NARROWEST = 9 / 16;

type PaneProps = Omit<FollowProps, 'camera' | 'size'> & { room: Size; ride: FollowedRide | undefined };

function Pane({ room, ride, ...props }: PaneProps): ReactNode {
  const { width, height } = props.clip;
  const aspect = ride ? Math.max(NARROWEST, room.width / room.height) : width / height;
  const camera = useMemo(
    () => followPath({ width, height }, ride, aspect, 'normal'),
    [width, height, ride, aspect],
  );
  const size = fit(room, aspect);
  return (
    <Lens size={size}>
      <Footage {...props} camera={camera} size={size} />
    </Lens>
  );
}

/** One clip, or two that take off together. `action` ends the row of controls. */
export function Viewer({ clips, action }: { clips: ClipCard[]; action: ReactNode }): ReactNode {
  const t = useStrings(strings);
  const { width, height } = useWindowDimensions();
  const transport = useTransport();
  const { playhead, playing, muted } = transport;
  const [follows, setFollows] = useState(true);
  const [loops, setLoops] = useState(true);
  const [rate, setRate] = useState(1);
  const [chosen, choose] = useState<Record<string, number | undefined>>({});
  const [nudgeS, setNudgeS] = useState(0);
  const found = useRides(clips.map(({ id }) => id));

  const sides = clips.map((clip, side) => {
    const { rides } = found[side] ?? NO_RIDES;
    const place = chosen[clip.id] ?? mainRide(rides);
    return { clip, rides, place, ride: follows || clips.length > 1 ? rides[place ?? -1] : undefined };
  });
  const { span, offsetsS, leader } = alignRides(sides, nudgeS);
  const onEnd = (): void => (loops ? playhead.seek(span.startS) : transport.setPaused(true));

  return (
    <GestureHandlerRootView style={styles.viewer}>
      <View style={[styles.panes, width > height && styles.across]}>
        {sides.map(({ clip, ride }, side) => (
          <Room key={clip.id}>
            {(room) => (
              <>
                {!found[side]?.loading && (
                  <Pane
                    {...{ clip, room, playhead, span, playing }}
                    ride={follows ? ride : undefined}
                    offsetS={offsetsS[side]}
                    muted={muted || side > 0}
                    rateAt={() => rate}
                    onEnd={side === leader ? onEnd : undefined}
                  />
                )}
                {side > 0 && (
                  <Row gap="xs" style={styles.nudge}>
                    <IconButton
                      icon={ChevronLeft}
                      label={t.earlier}
                      onPress={() => setNudgeS(nudgeS - NUDGE_S)}
                    />
                    <Text kind="label">{t.takeOff}</Text>
                    <IconButton
                      icon={ChevronRight}
                      label={t.later}
                      onPress={() => setNudgeS(nudgeS + NUDGE_S)}
                    />
                  </Row>
                )}
              </>
            )}
          </Room>
        ))}
      </View>
      <View style={[styles.controls, width > height && styles.controlsAcross]}>
        <View style={width > height && styles.grow}>
          <TransportBar transport={transport} span={span}>
            <Track range={span} playhead={playhead} onHold={transport.onHold} />
          </TransportBar>
        </View>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.scroller}
          contentContainerStyle={styles.chips}
        >
          {Object.entries(SLOW_RATES).map(([label, slow]) => (
            <Chip
              key={label}
              label={label}
              selected={rate === slow}
              onPress={() => setRate(rate === slow ? 1 : slow)}
            />
          ))}
          {sides.some(({ rides }) => rides.length > 0) && (
            <Chip icon={Focus} label={t.follow} selected={follows} onPress={() => setFollows(!follows)} />
          )}
          <Chip icon={Repeat} label={t.loop} selected={loops} onPress={() => setLoops(!loops)} />
          {sides.map(({ clip, rides, place }) => (
            <RideChips
              key={clip.id}
              rides={rides}
              value={place}
              onChange={(ride) => (choose({ ...chosen, [clip.id]: ride }), setFollows(true))}
            />
          ))}
        </ScrollView>
        <View style={styles.action}>{action}</View>
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1 },
  grow: { flex: 1, minWidth: 220 },
  panes: { flex: 1, gap: 2 },
  across: { flexDirection: 'row' },
  controls: { paddingHorizontal: space.xs, paddingVertical: space.xs },
  controlsAcross: { flexDirection: 'row', alignItems: 'center' },
  scroller: { flexGrow: 0, flexShrink: 1 },
  chips: { gap: space.sm, paddingHorizontal: space.md },
  action: { paddingHorizontal: space.md, paddingVertical: space.xs },
  nudge: {
    position: 'absolute',
    bottom: space.sm,
    right: space.sm,
    borderRadius: radius.round,
    backgroundColor: overFootage.scrim,
  },
});
