import { HOUR_MS, type Position } from '@surf/core/common';
import type { Happening } from '@surf/core/filmers';
import {
  offsetFrom,
  placePins,
  project,
  spotsNear,
  unproject,
  type Camera,
  type Size,
  type Spot,
} from '@surf/core/spots';
import { useQuery } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { Component, lazy, Suspense, useMemo, useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { queries } from '@/platform/api';
import { useStrings } from '@/platform/i18n';
import { IconButton } from '@/ui/button';
import { Loading } from '@/ui/states';
import { radius, space, themedStyles } from '@/ui/theme';
import { strings } from '../strings';
import { MapCredits } from './credits';
import { maxZoom, MIN_ZOOM, type Marker } from './engine';
import { SpotPin, YouAreHere } from './pins';

const BaseMap = lazy(() => import('./base-map'));

const JAPAN: Camera = { lat: 35.5, lon: 136.5, zoom: 3.6 };
const BEACH_ZOOM = 11.8;

/** Midway between the surfer and the nearest spot, and as close as still shows both. */
function cameraOn(here: Position, spots: Spot[], { width, height }: Size): Camera {
  const [nearest = here] = spotsNear(spots, here, Infinity);
  const [start, { x, y }] = [project(here, 0), offsetFrom({ ...here, zoom: 0 }, nearest)];
  const fitting = Math.log2(0.5 / Math.max(Math.abs(x) / width, Math.abs(y) / height));
  return {
    ...unproject({ x: start.x + x / 2, y: start.y + y / 2 }, 0),
    zoom: Math.max(MIN_ZOOM, Math.min(BEACH_ZOOM, fitting)),
  };
}

/** Catches a map that cannot start: no WebGL, or its code never arrived. */
class FailureBoundary extends Component<{ onFail: () => void; children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };
  static getDerivedStateFromError = (): { failed: boolean } => ({ failed: true });
  override componentDidCatch(): void {
    this.props.onFail();
  }
  override render(): ReactNode {
    return this.state.failed ? null : this.props.children;
  }
}

interface Props {
  spots: Spot[];
  here: Position | null;
  currentSpotId?: string;
  /** Spots with a filmer, now or soon. */
  filming?: Happening['pins'];
  onChoose: (spot: Spot) => void;
  onFail: () => void;
}

function PinnedMap({
  spots,
  size,
  mapboxToken,
  here,
  currentSpotId,
  filming,
  onChoose,
  onFail,
}: Props & { size: Size; mapboxToken: string | null }): ReactNode {
  const t = useStrings(strings);
  const styles = useStyles();
  const home = (): Camera => (here ? cameraOn(here, spots, size) : JAPAN);
  const [target, setTarget] = useState(home);
  const [view, setView] = useState(target);
  const goTo = ({ lat, lon }: Position, zoom: number): void => {
    const camera = { lat, lon, zoom: Math.max(MIN_ZOOM, Math.min(maxZoom(mapboxToken), zoom)) };
    setTarget(camera);
    setView(camera);
  };
  const goHome = (): void => goTo(home(), home().zoom);

  // The map follows the first fix and each new spot, and otherwise stays where it was dragged.
  const anchor = here && (currentSpotId ?? 'here');
  const [followed, setFollowed] = useState(anchor);
  if (anchor !== followed) {
    setFollowed(anchor);
    goHome();
  }

  const pins = useMemo(() => {
    // The first of a cluster is the one that its pin stands for.
    const ranks = new Map(filming?.map(({ spotId, now }) => [spotId, now ? 1 : 2]));
    const later = ({ id }: Spot): number => (id === currentSpotId ? 0 : (ranks.get(id) ?? 3));
    return placePins(
      [...spots].sort((a, b) => later(a) - later(b)),
      view,
      size,
    );
  }, [spots, currentSpotId, filming, view, size]);
  const markers = pins.map((pin): Marker => {
    const { id, lat, lon } = pin.spot;
    const spread = pin.count > 1 && view.zoom < maxZoom(mapboxToken);
    const press = (): void => (spread ? goTo(pin.spot, view.zoom + 2) : onChoose(pin.spot));
    return {
      key: id,
      lat,
      lon,
      content: (
        <SpotPin
          pin={pin}
          current={id === currentSpotId}
          filming={filming?.find(({ spotId }) => spotId === id)}
          onPress={press}
        />
      ),
    };
  });
  const you = here ? [{ key: 'you', lat: here.lat, lon: here.lon, content: <YouAreHere /> }] : [];

  return (
    <FailureBoundary onFail={onFail}>
      <Suspense fallback={<Loading />}>
        <BaseMap
          {...{ mapboxToken, target, view, size, onFail }}
          label={t.map}
          markers={[...you, ...markers]}
          onRest={setView}
        />
        <View style={[styles.controls, size.height < 180 && styles.lowControls]}>
          <IconButton icon={Plus} label={t.zoomIn} onPress={() => goTo(view, view.zoom + 1)} />
          <IconButton icon={Minus} label={t.zoomOut} onPress={() => goTo(view, view.zoom - 1)} />
          {here && <IconButton icon={LocateFixed} label={t.showMe} onPress={goHome} />}
        </View>
        {/* Mapbox's own SDK shows its credit itself. */}
        {(!mapboxToken || Platform.OS === 'web') && <MapCredits mapbox={mapboxToken !== null} />}
      </Suspense>
    </FailureBoundary>
  );
}

/** Fills its parent with the spots around the surfer. */
export function SpotMap(props: Props): ReactNode {
  const styles = useStyles();
  const settings = useQuery(queries.spots.map.queryOptions({ staleTime: HOUR_MS }));
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      style={styles.map}
      // A tab that is hidden is laid out at no size.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && layout.height > 0 && setSize(layout)}
    >
      {size && !settings.isLoading ? (
        <PinnedMap {...props} size={size} mapboxToken={settings.data?.mapboxToken ?? null} />
      ) : (
        <Loading />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  map: { flex: 1, overflow: 'hidden', backgroundColor: colors.sunken },
  controls: {
    position: 'absolute',
    top: space.md,
    right: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
    boxShadow: '0 1px 6px rgba(4, 14, 19, 0.25)',
  },
  lowControls: { flexDirection: 'row', top: space.xs },
}));
