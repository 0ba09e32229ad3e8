/** A smaller count could tell a filmer who was in the water. */
const MIN_SHOWN_SURFERS = 3;

export const shownSurfers = (count: number): number | null => (count < MIN_SHOWN_SURFERS ? null : count);
