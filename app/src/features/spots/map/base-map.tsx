import { Camera, MapView, MarkerView, setAccessToken } from '@rnmapbox/maps';
import { useEffect, useEffectEvent, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useScheme } from '@/ui/theme';
import { CoastMap } from './coast-map';
import { mapboxStyles, maxZoom, MIN_ZOOM, type BaseMapProps } from './engine';

function MapboxMap({ mapboxToken, label, target, markers, onRest, onFail }: BaseMapProps): ReactNode {
  const scheme = useScheme();
  const camera = useRef<ComponentRef<typeof Camera>>(null);
  const [hasToken, setHasToken] = useState(false);
  const fail = useEffectEvent(onFail);
  useEffect(() => {
    setAccessToken(mapboxToken).then(
      () => setHasToken(true),
      () => fail(),
    );
  }, [mapboxToken]);
  useEffect(() => {
    camera.current?.setCamera({
      centerCoordinate: [target.lon, target.lat],
      zoomLevel: target.zoom,
      animationDuration: 350,
    });
  }, [target]);
  if (!hasToken) return null;
  return (
    <MapView
      aria-label={label}
      style={StyleSheet.absoluteFill}
      styleURL={`mapbox://styles/${mapboxStyles[scheme]}`}
      projection="mercator"
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      onMapLoadingError={onFail}
      onMapIdle={({ properties: { center, zoom } }) =>
        onRest({ lon: center[0] ?? 0, lat: center[1] ?? 0, zoom })
      }
    >
      <Camera
        ref={camera}
        defaultSettings={{ centerCoordinate: [target.lon, target.lat], zoomLevel: target.zoom }}
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={maxZoom(mapboxToken)}
      />
      {markers.map(({ key, lat, lon, content }) => (
        <MarkerView key={key} coordinate={[lon, lat]} allowOverlap pointerEvents="box-none">
          {content}
        </MarkerView>
      ))}
    </MapView>
  );
}

/** Mapbox's SDK needs a token even for a style of our own, so without one the coastline is drawn as SVG. */
export default function BaseMap(props: BaseMapProps): ReactNode {
  return props.mapboxToken ? <MapboxMap {...props} /> : <CoastMap {...props} />;
}
