import { bell, firstFrom, linkClocks, PRIOR, MAX_OFFSET_S, OFFSETS, type Linked } from './clocks.ts';

/** Seconds since 1970, by the watch for a wave and by its camera for a ride. */
export interface Span {
  startS: number;
  endS: number;
}

export interface TimedRide extends Span {
  cameraId: string;
  /** False when no ride was found, and this is the whole clip. */
  found: boolean;
}

export interface WaveFit {
  /** The index of the wave that fits best, or -1. */
  wave: number;
  /** The chance that this ride is one of the waves. */
  chance: number;
  /** The chance that it begins with a wave and is the best that its camera has for it. */
  share: number;
}

/** A ride further than this from a take-off is another ride. */
const REACH_S = 9;
/** The share of a surfer's waves that any one camera catches. */
const FILMED = 0.3;
/** Rides are compared with the others this near, since waves come in sets and anyone's fall among them. */
const SET_S = 45;
/** A ride that has a wave to itself takes half of it at this much agreement. */
const FAINT = 0.03;

/** By the seconds from a wave's take-off to the ride's start. A filmer presses record a little early. */
const agreement = (gap: (lateS: number) => number): Float64Array =>
  Float64Array.from({ length: 8 * REACH_S + 1 }, (_, step) => gap(step / 4 - REACH_S));
const START = {
  ride: agreement((lateS) => 0.8 * bell(lateS, 1.3) + 0.2 * bell(lateS, 3)),
  clip: agreement((lateS) => 0.6 * bell(lateS + 0.7, 1.7) + 0.4 * bell(lateS + 2, 3.2)),
};

/** How much likelier these lengths are for one ride than for two. A camera can lose a rider, so it rules nothing out. */
function lengthsAgree(ride: TimedRide, wave: Span): number {
  const longerS = ride.endS - ride.startS - (wave.endS - wave.startS);
  return ride.found ? 0.3 + 11 * bell(longerS, 2) : 0.6 + 8 * bell(longerS - 3, 4);
}

interface Camera {
  /** Indexes of its rides, by their start. */
  rides: number[];
  takeOffs: number[];
}

/** A ride that could be a wave, and their agreement at each offset of its camera from `from` on. */
interface Pairing {
  ride: number;
  from: number;
  agreement: number[];
  /** The seconds between its camera's rides around then. */
  rarity: number;
}

function pairingsOf(wave: Span, { rides, takeOffs }: Camera, all: TimedRide[]): Pairing[] {
  const reach = MAX_OFFSET_S - REACH_S - 1;
  const near = rides.slice(
    firstFrom(takeOffs, wave.startS - reach),
    firstFrom(takeOffs, wave.startS + reach),
  );
  return near.flatMap((index) => {
    const ride = all[index];
    if (!ride) return [];
    const [gapS, lengths] = [ride.startS - wave.startS, lengthsAgree(ride, wave)];
    const start = START[ride.found ? 'ride' : 'clip'];
    const first = Math.ceil(gapS - REACH_S);
    const values: number[] = [];
    for (let offsetS = first; offsetS <= gapS + REACH_S; offsetS++)
      values.push(lengths * (start[Math.round((gapS - offsetS + REACH_S) * 4)] ?? 0));
    const crowd = firstFrom(takeOffs, ride.startS + SET_S) - firstFrom(takeOffs, ride.startS - SET_S);
    return { ride: index, from: first + MAX_OFFSET_S, agreement: values, rarity: (2 * SET_S) / crowd };
  });
}

interface Clock extends Linked<Camera> {
  /** For each wave. */
  pairings: Pairing[][];
}

const [filmed, total] = [new Float64Array(OFFSETS), new Float64Array(OFFSETS)];

/** Sets, for one wave and camera at each offset, the odds that the wave was filmed and all the agreement with it. */
function tally(pairings: Pairing[], odds: number[]): void {
  filmed.fill(0);
  total.fill(0);
  for (const { ride, from, agreement: values, rarity } of pairings) {
    for (let step = 0; step < values.length; step++) {
      const weight = (values[step] ?? 0) * (odds[ride] ?? 0);
      total[from + step] = (total[from + step] ?? 0) + weight;
      filmed[from + step] = (filmed[from + step] ?? 0) + (weight * rarity * FILMED) / (1 - FILMED);
    }
  }
}

/** The chance of each offset of the group's first camera. */
function offsetChances(group: Clock[], odds: number[]): Float64Array {
  const chances = new Float64Array(OFFSETS).fill(1);
  let sum = 1;
  // Each step divides by the sum so far, so that any number of waves stays within range.
  function weigh(by: Float64Array, leadS: number, plus: number, outside: number): void {
    const scale = 1 / sum;
    let next = 0;
    for (let at = 0; at < OFFSETS; at++) {
      const own = at + leadS;
      const factor = own >= 0 && own < OFFSETS ? plus + (by[own] ?? 0) : outside;
      next += chances[at] = (chances[at] ?? 0) * factor * scale;
    }
    sum = next;
  }
  for (const { pairings, leadS } of group) {
    weigh(PRIOR, leadS, 0, PRIOR[0] ?? 0);
    for (const ofWave of pairings) {
      if (ofWave.length === 0) continue;
      tally(ofWave, odds);
      weigh(filmed, leadS, 1, 1);
    }
  }
  return chances.map((chance) => chance / sum);
}

function fitGroup(group: Clock[], odds: number[], fits: WaveFit[]): void {
  const chances = offsetChances(group, odds);
  const bestShare = new Map<number, number>();
  for (const { pairings, leadS } of group) {
    pairings.forEach((ofWave, wave) => {
      if (ofWave.length > 0) tally(ofWave, odds);
      for (const { ride, from, agreement: values, rarity } of ofWave) {
        let [chance, share] = [0, 0];
        for (let step = 0; step < values.length; step++) {
          const weight = (chances[from + step - leadS] ?? 0) * (values[step] ?? 0) * (odds[ride] ?? 0);
          chance += (weight * rarity * FILMED) / (1 - FILMED) / (1 + (filmed[from + step] ?? 0));
          share += weight / (FAINT + (total[from + step] ?? 0));
        }
        const fit = fits[ride];
        if (!fit) continue;
        fit.chance += chance;
        fit.share += share;
        if (share <= (bestShare.get(ride) ?? 0)) continue;
        bestShare.set(ride, share);
        fit.wave = wave;
      }
    });
  }
}

/**
 * Fits rides to a surfer's waves over every offset that each camera's clock may have, so a clock counts as wrong
 * only as far as the pattern bears that out. The function returned takes, for each ride, how many times likelier
 * than another it is to be the surfer on other grounds: a Me mark makes that large, and so sets its camera's clock.
 */
export function waveFitter(rides: TimedRide[], waves: Span[]): (odds: number[]) => WaveFit[] {
  const cameras = new Map<string, Camera>();
  const inOrder = waves.length > 0 ? [...rides.entries()].sort(([, a], [, b]) => a.startS - b.startS) : [];
  for (const [index, { cameraId, startS }] of inOrder) {
    const camera = cameras.get(cameraId) ?? { rides: [], takeOffs: [] };
    camera.rides.push(index);
    camera.takeOffs.push(startS);
    cameras.set(cameraId, camera);
  }
  const groups = linkClocks([...cameras.values()]).map((group) =>
    group.map((clock) => ({
      ...clock,
      pairings: waves.map((wave) => pairingsOf(wave, clock.camera, rides)),
    })),
  );
  return (odds) => {
    const fits = rides.map(() => ({ wave: -1, chance: 0, share: 0 }));
    for (const group of groups) fitGroup(group, odds, fits);
    return fits;
  };
}
