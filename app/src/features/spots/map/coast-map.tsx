import {
  offsetFrom,
  project,
  unproject,
  worldWidth,
  type Camera,
  type Point,
  type Size,
} from '@surf/core/spots';
import { useLayoutEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { useScheme } from '@/ui/theme';
import coastline from '../../../../assets/coastline.json';
import { coastInks, SHORE_WIDTH, type BaseMapProps } from './engine';

const DRAG_START = 6;
/** Drawn beyond each edge, in points, so that a drag uncovers land rather than nothing. */
const MARGIN = 200;

const shores = coastline.coordinates.map(([shore = []]) =>
  shore.map(([lon = 0, lat = 0]) => project({ lat, lon }, 0)),
);

/** The land around the camera, in points from the middle. A run of points beyond one edge is cut to its ends. */
function landPath(camera: Camera, { width, height }: Size): string {
  const [middle, scale] = [project(camera, 0), worldWidth(camera.zoom) / worldWidth(0)];
  const side = (offset: number, length: number): number =>
    Math.abs(offset) > length / 2 + SHORE_WIDTH ? Math.sign(offset) : 0;
  const sector = ({ x, y }: Point): number => side(x, width) * 3 + side(y, height);
  return shores
    .map((shore) => {
      const points = shore.map(({ x, y }) => ({ x: (x - middle.x) * scale, y: (y - middle.y) * scale }));
      const sectors = points.map(sector);
      const kept = points.filter(
        (_, i) => sectors[i] === 0 || sectors[i] !== sectors[i - 1] || sectors[i] !== sectors[i + 1],
      );
      return kept.length > 2
        ? `M${kept.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}Z`
        : '';
    })
    .join('');
}

export function CoastMap({ label, view, size, markers, onRest }: BaseMapProps): ReactNode {
  const ink = coastInks[useScheme()];
  const drag = useSharedValue({ x: 0, y: 0 });
  const [width, height] = [size.width + 2 * MARGIN, size.height + 2 * MARGIN];
  const land = useMemo(() => landPath(view, { width, height }), [view, width, height]);
  const drop = (dx: number, dy: number): void => {
    const { x, y } = project(view, view.zoom);
    const { lat, lon } = unproject({ x: x - dx, y: y - dy }, view.zoom);
    onRest({ lat, lon: ((lon + 540) % 360) - 180, zoom: view.zoom });
  };
  const pan = usePanGesture({
    minDistance: DRAG_START,
    onUpdate({ translationX, translationY }) {
      'worklet';
      drag.set({ x: translationX, y: translationY });
    },
    onDeactivate({ translationX, translationY }) {
      'worklet';
      scheduleOnRN(drop, translationX, translationY);
    },
  });
  const dragged = useAnimatedStyle(() => ({
    transform: [{ translateX: drag.get().x }, { translateY: drag.get().y }],
  }));
  useLayoutEffect(() => drag.set({ x: 0, y: 0 }), [view, drag]);

  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={pan}>
        <View
          aria-label={label}
          collapsable={false}
          style={[StyleSheet.absoluteFill, { backgroundColor: ink.sea }]}
        >
          <Animated.View style={[StyleSheet.absoluteFill, dragged]}>
            <Svg
              width={width}
              height={height}
              viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
              style={styles.ground}
            >
              <Path
                d={land}
                fill="none"
                stroke={ink.shore}
                strokeWidth={Math.min(SHORE_WIDTH, view.zoom)}
                strokeLinejoin="round"
              />
              <Path d={land} fill={ink.land} />
            </Svg>
            {markers.map(({ key, content, ...position }) => {
              const { x, y } = offsetFrom(view, position);
              return (
                <View
                  key={key}
                  style={[
                    StyleSheet.absoluteFill,
                    styles.centre,
                    { transform: [{ translateX: x }, { translateY: y }] },
                  ]}
                >
                  {content}
                </View>
              );
            })}
          </Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  ground: { position: 'absolute', left: -MARGIN, top: -MARGIN },
  centre: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
});
