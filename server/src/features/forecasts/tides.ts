import { readFile } from 'node:fs/promises';
import { createTidePredictor } from '@neaps/tide-predictor';
import { DAY_MS, fromWallClock, HOUR_MS, plusMs, type Position } from '@surf/core/common';
import { sunAndMoon, type Tides } from '@surf/core/forecasts';
import { spotsNear } from '@surf/core/spots';
import { assetPath } from '../../platform/paths.ts';
import type { SpotRow } from '../spots/index.ts';

interface Station extends Position {
  name: string;
  nameJa: string;
  /** Above the chart datum. */
  meanLevelM: number;
  constituents: [name: string, amplitudeM: number, phaseDeg: number][];
}

/** A gauge farther off than this says little about a beach. */
const REACH_M = 150_000;

let stations: Promise<Station[]> | undefined;
const readStations = async (): Promise<Station[]> =>
  (JSON.parse(await readFile(assetPath('tide-stations.json'), 'utf8')) as { stations: Station[] }).stations;

/** The astronomical tide at the nearest open-coast gauge. Wind and air pressure move the real sea by tens of centimetres. */
export async function tidesOn(spot: SpotRow, day: string): Promise<Tides> {
  const start = fromWallClock(day, spot.timeZone);
  const end = plusMs(start, DAY_MS);
  const sky = { ...sunAndMoon(start, spot), timeZone: spot.timeZone };
  const [station] =
    spot.countryCode === 'JP' ? spotsNear(await (stations ??= readStations()), spot, REACH_M) : [];
  if (!station) return { ...sky, station: null, extremes: [], curve: [] };

  const predictor = createTidePredictor(
    station.constituents.map(([name, amplitude, phase]) => ({ name, amplitude, phase })),
    { offset: station.meanLevelM },
  );
  const present = ({ time, level }: { time: Date; level: number }): Tides['curve'][number] => ({
    at: new Date(Math.round(time.getTime() / 60_000) * 60_000).toISOString(),
    heightCm: Math.round(level * 100),
  });
  return {
    ...sky,
    station,
    curve: predictor.getTimelinePrediction({ start, end, timeFidelity: 1200 }).map(present),
    // Searched more widely, so that a turn close to midnight falls on exactly one day.
    extremes: predictor
      .getExtremesPrediction({ start: plusMs(start, -6 * HOUR_MS), end: plusMs(end, 6 * HOUR_MS) })
      .map((turn) => ({ ...present(turn), kind: turn.high ? ('high' as const) : ('low' as const) }))
      .filter(({ at }) => at >= start.toISOString() && at < end.toISOString()),
  };
}
