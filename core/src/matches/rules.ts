import { MINUTE_MS } from '../common/index.ts';

/** A session is widened by this much at each end, once: a gap of 10:00 matches and 10:01 does not. */
export const MATCH_PADDING_MS = 10 * MINUTE_MS;

/** Spots this close may be two names for one beach. */
export const NEAR_MISS_M = 2000;
