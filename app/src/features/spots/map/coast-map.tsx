import {
  offsetFrom,
  project,
  unproject,
  worldWidth,
  type Camera,
  type Point,
  type Size,
} from '@surf/core/spots';
import { useLayoutEffect, useMemo, useState, type ReactNode } from 'react';
import { Animated, PanResponder, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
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
  const [drag] = useState(() => new Animated.ValueXY());
  const [width, height] = [size.width + 2 * MARGIN, size.height + 2 * MARGIN];
  const land = useMemo(() => landPath(view, { width, height }), [view, width, height]);
  const responder = useMemo(() => {
    const drop = (_event: unknown, { dx, dy }: { dx: number; dy: number }): void => {
      const { x, y } = project(view, view.zoom);
      const { lat, lon } = unproject({ x: x - dx, y: y - dy }, view.zoom);
      onRest({ lat, lon: ((lon + 540) % 360) - 180, zoom: view.zoom });
    };
    return PanResponder.create({
      onMoveShouldSetPanResponder: (_event, { dx, dy }) => Math.hypot(dx, dy) > DRAG_START,
      onPanResponderMove: (_event, { dx, dy }) => drag.setValue({ x: dx, y: dy }),
      onPanResponderRelease: drop,
      onPanResponderTerminate: drop,
    });
  }, [view, drag, onRest]);
  useLayoutEffect(() => drag.setValue({ x: 0, y: 0 }), [view, drag]);

  return (
    <View
      aria-label={label}
      style={[StyleSheet.absoluteFill, { backgroundColor: ink.sea }]}
      {...responder.panHandlers}
    >
      <Animated.View style={[StyleSheet.absoluteFill, { transform: drag.getTranslateTransform() }]}>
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
  );
}

const styles = StyleSheet.create({
  ground: { position: 'absolute', left: -MARGIN, top: -MARGIN },
  centre: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
});
