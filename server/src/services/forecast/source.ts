import type { Position } from '@surf/core/common';
import type { ForecastOrigin } from '@surf/core/forecasts';

/** One time's values, under MET Norway's and Open-Meteo's names. Wind is in m/s. */
export interface Reading {
  time: string;
  air_temperature?: number | null;
  wind_speed?: number | null;
  wind_from_direction?: number | null;
  wave_height?: number | null;
  wave_period?: number | null;
  sea_level_height_msl?: number | null;
  sea_surface_temperature?: number | null;
}

interface Edition {
  issuedAt: Date;
  /** In time order. */
  readings: Reading[];
  lastModified: string | null;
}

interface FeedReply {
  /** Null when nothing has changed. */
  edition: Edition | null;
  /** The feed must not be asked about this place again before then. */
  expiresAt: Date;
}

/** A live source. */
export interface Feed {
  origin: ForecastOrigin;
  /** Throws `FeedBusy` when the service asks for a rest, and another error when this place alone failed. */
  fetch(place: Position, lastModified: string | null): Promise<FeedReply>;
}

export class FeedBusy extends Error {}

export interface ForecastSource {
  /** The 48 made-up hours that ship with the server, for those of these spots that have a file. */
  bundled(slugs: string[]): Promise<Map<string, Reading[]>>;
  /** Empty until settings turn one on. */
  feeds: Feed[];
}
