import type { Wave, WaveTotals } from './contract.ts';

export const totalsOfWaves = (waves: readonly Wave[]): WaveTotals => ({
  count: waves.length,
  longestM: Math.max(0, ...waves.map(({ distanceM }) => distanceM)),
  topSpeedKmh: Math.max(0, ...waves.map(({ topSpeedKmh }) => topSpeedKmh)),
});
