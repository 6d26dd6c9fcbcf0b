import type { CompiledProblem, CompiledVariant } from '../compile/types';
import type { Fault } from '../faults';

export type Causes = (string | false)[];

/** Runs a check on each variant. A cause is told once, with its rows. */
export async function checkVariants(
  problem: CompiledProblem,
  check: (variant: CompiledVariant) => Causes | Promise<Causes>,
): Promise<Fault[]> {
  const rowsByCause = new Map<string, number[]>();
  for (const [at, variant] of problem.variants.entries()) {
    for (const cause of new Set(await check(variant))) {
      if (cause) {
        rowsByCause.set(cause, [...(rowsByCause.get(cause) ?? []), at + 1]);
      }
    }
  }
  return [...rowsByCause].map(([cause, rows]) => ({
    ...problem.place,
    cause:
      rows.length === problem.variants.length
        ? cause
        : `row ${rows.join(', ')}: ${cause}`,
  }));
}
