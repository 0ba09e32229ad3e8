import type { Position } from '@surf/core/common';
import {
  Map as MapLibre,
  Marker as MapLibreMarker,
  setWorkerUrl,
  type StyleSpecification,
} from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { useScheme, type Scheme } from '@/ui/theme';
import { coastInks, mapboxStyles, maxZoom, MIN_ZOOM, SHORE_WIDTH, type BaseMapProps } from './engine';

// scripts/web-assets/map.ts puts both files there.
setWorkerUrl('/map/worker.mjs');
const COASTLINE_URL = `${window.location.origin}/map/coastline.json`;

function styleOf(mapboxToken: string | null, scheme: Scheme): StyleSpecification {
  if (mapboxToken) {
    const tiles = `https://api.mapbox.com/styles/v1/${mapboxStyles[scheme]}/tiles/512/{z}/{x}/{y}@2x?access_token=${mapboxToken}`;
    return {
      version: 8,
      sources: { mapbox: { type: 'raster', tiles: [tiles], tileSize: 512 } },
      layers: [{ id: 'mapbox', type: 'raster', source: 'mapbox' }],
    };
  }
  const ink = coastInks[scheme];
  return {
    version: 8,
    sources: { coast: { type: 'geojson', data: COASTLINE_URL } },
    layers: [
      { id: 'sea', type: 'background', paint: { 'background-color': ink.sea } },
      {
        id: 'shore',
        type: 'line',
        source: 'coast',
        layout: { 'line-join': 'round' },
        paint: {
          'line-color': ink.shore,
          'line-width': ['interpolate', ['linear'], ['zoom'], 4, 2, 11, SHORE_WIDTH],
        },
      },
      { id: 'land', type: 'fill', source: 'coast', paint: { 'fill-color': ink.land } },
    ],
  };
}

function Placed({ map, lat, lon, children }: Position & { map: MapLibre; children: ReactNode }): ReactNode {
  // With a role of its own, MapLibre does not make the holder a second button.
  const [element] = useState(() => Object.assign(document.createElement('div'), { role: 'none' }));
  useEffect(() => {
    const marker = new MapLibreMarker({ element }).setLngLat([lon, lat]).addTo(map);
    // Only a pin's own button takes taps: the holder is larger, and would cover its neighbours.
    element.style.pointerEvents = 'none';
    element.removeAttribute('aria-label');
    return () => void marker.remove();
  }, [map, element, lat, lon]);
  return createPortal(children, element);
}

export default function BaseMap({
  mapboxToken,
  label,
  target,
  view,
  markers,
  onRest,
  onFail,
}: BaseMapProps): ReactNode {
  const scheme = useScheme();
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibre | null>(null);
  const rest = useEffectEvent(onRest);
  const fail = useEffectEvent(onFail);
  const startView = useEffectEvent(() => view);

  useEffect(() => {
    if (!container.current) return;
    const { lat, lon, zoom } = startView();
    const created = new MapLibre({
      container: container.current,
      center: [lon, lat],
      zoom,
      minZoom: MIN_ZOOM,
      maxZoom: maxZoom(mapboxToken),
      maxPitch: 0,
      dragRotate: false,
      attributionControl: false,
      locale: { 'Map.Title': label },
    });
    created.touchZoomRotate.disableRotation();
    created.keyboard.disableRotation();
    // Until the land is in, the ground would show every spot far out at sea.
    const { style } = created.getCanvas();
    Object.assign(style, { opacity: 0, transition: 'opacity 200ms' });
    created.on('load', () => (style.opacity = '1'));
    created.on('error', () => fail());
    created.on('moveend', () => {
      const middle = created.getCenter().wrap();
      rest({ lat: middle.lat, lon: middle.lng, zoom: created.getZoom() });
    });
    setMap(created);
    return () => created.remove();
  }, [mapboxToken, label]);

  useEffect(() => void map?.setStyle(styleOf(mapboxToken, scheme)), [map, mapboxToken, scheme]);

  const goTo = useEffectEvent(() =>
    map?.easeTo({ center: [target.lon, target.lat], zoom: target.zoom, duration: 350 }),
  );
  useEffect(() => void goTo(), [target]);

  return (
    <div ref={container} style={{ position: 'absolute', inset: 0, overflow: 'clip' }}>
      {map &&
        markers.map(({ key, content, lat, lon }) => (
          <Placed key={key} map={map} lat={lat} lon={lon}>
            {content}
          </Placed>
        ))}
    </div>
  );
}
