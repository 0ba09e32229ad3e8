import type { Earnings } from './contract.ts';

/** January to December, with the months that had nothing filled in. */
export const yearOfMonths = (months: Earnings['months'], year: number): Earnings['months'] =>
  Array.from({ length: 12 }, (_, index) => `${year}-${String(index + 1).padStart(2, '0')}`).map(
    (month) => months.find((known) => known.month === month) ?? { month, earnedJpy: 0, sales: 0 },
  );
