import type { Appearance } from './appearance.ts';
import type { Reason, Unlikely, Verdict } from './contract.ts';
import { crowding, likenessToAny, likenessToOne, type Example } from './likeness.ts';
import { waveFitter, type Span, type TimedRide, type WaveFit } from './wave-fit.ts';

export interface Ride extends Span {
  /** Where it begins, as a fraction of the frame's width. */
  x: number | null;
  appearance: Appearance | null;
}

/** A match, with all that is known of it for one surfer. */
export interface Candidate extends Span {
  id: string;
  cameraId: string;
  /** In seconds from the clip's start. Empty when none was found. */
  rides: Ride[];
  verdict: Verdict | null;
  owned: boolean;
  otherBuyers: number;
}

export interface Evidence {
  waves: Span[];
  /** The riders in clips that the surfer bought from other sessions. */
  earlier: Appearance[];
}

export interface Placed<Clip = Candidate> {
  clip: Clip;
  reason: Reason | null;
  /** The index of its wave. */
  wave: number | null;
  unlikelyBecause: Unlikely | null;
}

interface Sighting extends TimedRide, Ride {
  clip: Candidate;
}

/** How many times likelier than another a ride is to be the surfer's. */
const ODDS = { mine: 400, amongMine: 20, sold: 0.3, least: 0.15, most: 25 };
/** Likeness, in times the morning's mean, from which a clip rises or sinks; and the share of a wave that claims it. */
const CONVINCING = { like: 2, unlike: 4, waveShare: 0.25 };
/** Keeps the cost in proportion to the clips, however many are marked. */
const MAX_EXAMPLES = 24;
const MAX_LIFTED_BY_LIKENESS = 24;
/** People change wetsuits and boards between sessions. */
const EARLIER_WEIGHT = 0.7;

const isMine = (clip: Candidate): boolean => clip.verdict === 'me' || (clip.owned && !clip.verdict);
/** Each ride in a clip may have its own buyer. */
const isSold = (clip: Candidate): boolean => clip.otherBuyers >= Math.max(1, clip.rides.length);

const sightingsOf = (clip: Candidate): Sighting[] =>
  clip.rides.length === 0
    ? [{ ...clip, clip, found: false, x: null, appearance: null }]
    : clip.rides.map(({ startS, endS, x, appearance }) => ({
        clip,
        cameraId: clip.cameraId,
        found: true,
        startS: clip.startS + startS,
        endS: clip.startS + endS,
        x,
        appearance,
      }));

/** Under way at one moment, and not one ride filmed twice. Two cameras' clocks and frames can only roughly be compared. */
function areTwoPeople(a: Sighting, b: Sighting): boolean {
  if (!a.found || !b.found || Math.min(a.endS, b.endS) - Math.max(a.startS, b.startS) < 1) return false;
  const [starts, ends] = [a.startS - b.startS, a.endS - b.endS];
  if (a.cameraId !== b.cameraId) return Math.abs(starts) > 3 && Math.abs(starts - ends) > 3;
  return Math.abs(starts) > 3 || (a.x !== null && b.x !== null && Math.abs(a.x - b.x) > 0.15);
}

const examplesOf = (rides: Sighting[], weigh: (ride: Sighting, index: number) => number): Example[] =>
  rides
    .flatMap((ride, index) =>
      ride.appearance ? { appearance: ride.appearance, weight: weigh(ride, index) } : [],
    )
    .filter(({ weight }) => weight > 0.1)
    .sort((a, b) => b.weight - a.weight)
    .slice(0, MAX_EXAMPLES);

interface Judged extends WaveFit {
  appearance: Appearance | null;
  like: number;
  /** It is more like a rider marked Not me than like the surfer, or rides while the surfer rides elsewhere. */
  another: boolean;
}

function judgeRides(rides: Sighting[], { waves, earlier }: Evidence): Judged[] {
  const riders = rides.map((ride) => ride.appearance);
  // A Me on a clip of several rides does not say which.
  const marked = examplesOf(rides, ({ clip }) => (isMine(clip) ? 1 / clip.rides.length : 0));
  const seeds = earlier.map((appearance) => ({
    appearance,
    weight: (marked.length > 0 ? EARLIER_WEIGHT / 3 : EARLIER_WEIGHT) / earlier.length,
  }));
  const strangers = rides.flatMap(({ clip, appearance }) => (clip.verdict === 'not_me' && appearance) || []);
  const unlike = likenessToAny(riders, strangers.slice(-2 * MAX_EXAMPLES));
  const certain = rides.filter(({ clip }) => isMine(clip) && clip.rides.length === 1).slice(0, MAX_EXAMPLES);
  const elsewhere = rides.map((ride) => certain.some((own) => areTwoPeople(own, ride)));
  const isAnother = (like: number, index: number): boolean =>
    elsewhere[index] === true || (unlike[index] ?? 0) > Math.max(CONVINCING.unlike, like);
  const oddsFrom = (likes: number[]): number[] =>
    rides.map(({ clip }, index) => {
      if (isMine(clip)) return clip.rides.length > 1 ? ODDS.amongMine : ODDS.mine;
      if (clip.verdict === 'not_me' || elsewhere[index]) return 0;
      const like = likes[index] ?? 1;
      const looks = isAnother(like, index)
        ? ODDS.least
        : Math.min(ODDS.most, ODDS.least + (1 - ODDS.least) * like);
      return looks * (isSold(clip) ? ODDS.sold : 1);
    });

  const fit = waveFitter(rides, waves);
  let likes = likenessToOne(riders, [...marked, ...seeds]);
  let fits = fit(oddsFrom(likes));
  // The rides on the surfer's waves show what the surfer looks like, which tells the true ones from coincidences.
  const onWaves = examplesOf(rides, ({ clip }, index) => (isMine(clip) ? 0 : (fits[index]?.chance ?? 0) / 3));
  if (onWaves.length > 0) {
    likes = likenessToOne(riders, [...marked, ...seeds, ...onWaves]);
    fits = fit(oddsFrom(likes));
  }
  return fits.map((each, index) => {
    const like = likes[index] ?? 1;
    return { ...each, appearance: riders[index] ?? null, like, another: isAnother(like, index) };
  });
}

const TIERS = ['owned', 'me', 'wave', 'likeness', 'rest', 'another', 'sold', 'not_me'] as const;
type Tier = (typeof TIERS)[number];

type Scored<Clip> = Placed<Clip> & { tier: Tier; score: number; likest: Appearance | null };

function place<Clip extends Candidate>(clip: Clip, rides: Judged[]): Scored<Clip> {
  const onWave = rides
    .filter(({ share }) => share >= CONVINCING.waveShare)
    .sort((a, b) => b.chance - a.chance)[0];
  const like = Math.max(0, ...rides.map((ride) => (ride.another ? 0 : ride.like)));
  const isExample = isMine(clip) && clip.rides.some((ride) => ride.appearance);
  const at = (tier: Tier, score = 0): Scored<Clip> => ({
    clip,
    tier,
    score,
    likest: rides.find((ride) => !ride.another && ride.like === like)?.appearance ?? null,
    reason: onWave ? 'wave' : tier === 'likeness' || isExample ? 'likeness' : null,
    wave: onWave?.wave ?? null,
    unlikelyBecause: tier === 'another' || tier === 'sold' ? tier : null,
  });
  if (isMine(clip)) return at(clip.owned ? 'owned' : 'me');
  if (clip.verdict === 'not_me') return at('not_me');
  if (onWave) return at('wave', onWave.chance);
  if (isSold(clip)) return at('sold');
  if (like >= CONVINCING.like)
    return at('likeness', like * (1 + 10 * Math.max(...rides.map((ride) => ride.chance))));
  return at(rides.every((ride) => ride.another) ? 'another' : 'rest');
}

/** Every one of a session's clips, the likeliest first. They come in time order, and keep it where nothing sets them apart. */
export function rankClips<Clip extends Candidate>(clips: Clip[], evidence: Evidence): Placed<Clip>[] {
  const rides = clips.flatMap(sightingsOf);
  const judged = judgeRides(rides, evidence);
  let next = 0;
  const placed = clips.map((clip) =>
    place(clip, judged.slice(next, (next += Math.max(1, clip.rides.length)))),
  );
  const alike = placed.filter(({ tier }) => tier === 'likeness').sort((a, b) => b.score - a.score);
  for (const faint of alike.slice(MAX_LIFTED_BY_LIKENESS))
    Object.assign(faint, { tier: 'rest', score: 0, reason: null });
  const riders = rides.map(({ appearance }) => appearance);
  for (const lifted of alike.slice(0, MAX_LIFTED_BY_LIKENESS))
    if (lifted.likest) lifted.score /= crowding(lifted.likest, riders);
  return placed.sort((a, b) => TIERS.indexOf(a.tier) - TIERS.indexOf(b.tier) || b.score - a.score);
}
