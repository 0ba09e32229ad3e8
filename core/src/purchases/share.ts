export const STANDARD_RATE_BP = 7500;
export const EARLY_RATE_BP = 8500;
/** The last JST day of the early rate. */
export const EARLY_RATE_UNTIL = '2027-08-31';

const EARLY_ENTRY_CLOSES = new Date('2027-01-01T00:00:00+09:00');
const EARLY_RATE_ENDS = new Date('2027-09-01T00:00:00+09:00');

export const earlyRateUntil = (firstSaleAt: Date): string | null =>
  firstSaleAt < EARLY_ENTRY_CLOSES ? EARLY_RATE_UNTIL : null;

/** The filmer's rate, in basis points, for a sale paid at `paidAt`. */
export const shareRateBp = (firstSaleAt: Date, paidAt: Date): number =>
  earlyRateUntil(firstSaleAt) && paidAt < EARLY_RATE_ENDS ? EARLY_RATE_BP : STANDARD_RATE_BP;

export const filmerAmountJpy = (amountJpy: number, rateBp: number): number =>
  Math.floor((amountJpy * rateBp) / 10_000);
