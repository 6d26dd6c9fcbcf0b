import { solutionSteps } from '../../../src/rules/solutionSteps';
import { inspectText } from '../../typeset/lint';
import type { CompiledCard, CompiledProblem } from '../compile/types';
import { type Fault, faultsAt } from '../faults';
import type { PassageSource } from '../schema';
import { checkWorking } from '../working';
import { checkVariants } from './perVariant';

/** How many `=` and `\approx` were compared, left as symbolic, or exempted. */
export interface LineTally {
  checked: number;
  skipped: number;
  exempted: number;
}

function falseLines(
  text: string,
  source: PassageSource | undefined,
  tally: LineTally,
): string[] {
  return inspectText(text).formulas.flatMap(({ tex }) => {
    const { checked, skipped, faults } = checkWorking(tex);
    if (source?.unchecked) {
      tally.exempted += checked + skipped;
      return [];
    }
    tally.checked += checked;
    tally.skipped += skipped;
    return faults.map(fault => `false line: ${fault}`);
  });
}

export function checkSolutionLines(
  problem: CompiledProblem,
  tally: LineTally,
): Promise<Fault[]> {
  return checkVariants(problem, ({ question }) =>
    solutionSteps(question.solution).flatMap((step, at) =>
      falseLines(step.text, problem.source.steps[at], tally),
    ),
  );
}

export function checkCardLines(
  { place, source, card }: CompiledCard,
  tally: LineTally,
): Fault[] {
  return faultsAt(place, falseLines(card.text, source, tally));
}
