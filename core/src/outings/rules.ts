import { HOUR_MS } from '../common/index.ts';

/** Clips at one spot with a longer gap between them belong to different outings. */
export const OUTING_GAP_MS = 3 * HOUR_MS;

/** A smaller count could tell a filmer who was in the water. */
const MIN_SHOWN_SURFERS = 3;

export const shownSurfers = (count: number): number | null => (count < MIN_SHOWN_SURFERS ? null : count);
