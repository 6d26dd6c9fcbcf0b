import { math, real, whole } from '../math';
import { integers } from './sampling';
import { root } from './search';

export function normalCdf(
  x: unknown,
  mean: unknown = 0,
  sd: unknown = 1,
): number {
  const z = (real(x) - real(mean)) / real(sd);
  return (1 + math.erf(z / Math.SQRT2)) / 2;
}

export function normalInv(
  p: unknown,
  mean: unknown = 0,
  sd: unknown = 1,
): number {
  const area = real(p);
  const z = area > 0 && area < 1 ? root(x => normalCdf(x) - area, -8, 8) : NaN;
  return real(mean) + z * real(sd);
}

export function binomialPmf(
  successes: unknown,
  trials: unknown,
  chance: unknown,
): number {
  const [k, n, p] = [whole(successes), whole(trials), real(chance)];
  if (k < 0 || k > n) {
    return 0;
  }
  if (p === 0 || p === 1) {
    return Number(k === n * p);
  }
  // In logarithms, because the number of ways overflows for a large n.
  const ways = math.lgamma(n + 1) - math.lgamma(k + 1) - math.lgamma(n - k + 1);
  return Math.exp(ways + k * Math.log(p) + (n - k) * Math.log1p(-p));
}

export function binomialCdf(
  successes: unknown,
  trials: unknown,
  chance: unknown,
): number {
  return integers(0, whole(successes)).reduce(
    (sum, k) => sum + binomialPmf(k, trials, chance),
    0,
  );
}
