/** One way to understand a line. A line is true if any reading makes it so. */
export interface Reading {
  /** Units are dropped, reduced to their prefixes, or converted to SI. */
  units: 'bare' | 'prefix' | 'si';
  /**
   * Takes the second meaning of whatever has two: angles count in degrees, a
   * kilobyte is 1024 bytes, a pound is a force, a year is 365 days, `(1,234)`
   * is a pair, and a lone closing unit belongs to the whole side.
   */
  isAlternate: boolean;
}

export const READINGS: Reading[] = [false, true].flatMap(isAlternate =>
  (['bare', 'si', 'prefix'] as const).map(units => ({ units, isAlternate })),
);
