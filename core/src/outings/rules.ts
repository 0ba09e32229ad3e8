const BANDS = [3, 5, 10, 20, 50, 100, 200, 500];

/** The foot of a count's band, or null under three: an exact count could tell a filmer who was in the water. */
export const shownSurfers = (count: number): number | null =>
  BANDS.findLast((least) => least <= count) ?? null;
