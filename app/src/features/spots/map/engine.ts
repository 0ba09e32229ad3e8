import type { Position } from '@surf/core/common';
import type { Camera, Size } from '@surf/core/spots';
import type { ReactElement } from 'react';
import type { Scheme } from '@/ui/theme';

export interface Marker extends Position {
  key: string;
  /** Centred on the position. */
  content: ReactElement;
}

/** What draws the ground under the pins: MapLibre on the web, and Mapbox or the plain coastline on a phone. */
export interface BaseMapProps {
  /** Without one, the bundled coastline is drawn. */
  mapboxToken: string | null;
  label: string;
  /** The map goes there whenever this is a new object. */
  target: Camera;
  /** Where the map last came to rest. */
  view: Camera;
  size: Size;
  markers: Marker[];
  onRest: (view: Camera) => void;
  onFail: () => void;
}

export const MIN_ZOOM = 1;
/** The coastline is good to a few hundred metres, so a closer look would only show its corners. */
export const maxZoom = (mapboxToken: string | null): number => (mapboxToken ? 17 : 13.5);

export const mapboxStyles: Record<Scheme, string> = { light: 'mapbox/outdoors-v12', dark: 'mapbox/dark-v11' };

export const coastInks: Record<Scheme, { sea: string; land: string; shore: string }> = {
  light: { sea: '#A9D1D6', land: '#EDE2CB', shore: '#D3E9E8' },
  dark: { sea: '#092A3A', land: '#2B3A3C', shore: '#14485D' },
};
/** The shallows: a band of this many points along every coast. */
export const SHORE_WIDTH = 14;
