import { chains, type Link } from './chains';
import { compare, type Verdict } from './compare';
import { readSide, type Side } from './side';
import { tidy } from './tidy';

interface WorkingReport {
  /** Comparisons made, whether they held or not. */
  checked: number;
  /** Relations that were symbolic or unreadable. */
  skipped: number;
  faults: string[];
}

const MODULAR = /\\p?mod(?![a-z])|\\text\{[ (]*mod\b/;
/** A side like "3 m then y" may hide the start of another statement. */
const MAY_END_STATEMENT =
  /^$|[:;]|\\(?:overset|stackrel)|^-?[\d.]+ ?(?:\\text| [a-zA-Z\d])|\\text\{ [^{}]* \}/;

/** In `2 h = 2 \times 60 = 120 min`, the middle is in the unit that follows. */
function compareInChain(
  left: Side,
  right: Side,
  [{ isApproximate }, ...later]: Link[],
): Verdict {
  const verdict = compare(left, right, isApproximate);
  const hasUnit = (side?: Side): boolean => /[§%]/.test(side?.body ?? '');
  if (verdict.kind === 'true' || hasUnit(right)) {
    return verdict;
  }
  const end = later.map(({ tex }) => readSide(tex)).find(hasUnit);
  const isLoose = isApproximate || later.some(link => link.isApproximate);
  const direct = end && compare(left, end, isLoose);
  return direct?.kind === 'true' ? direct : verdict;
}

/** One verdict for each relation of the chain. */
function checkChain(chain: Link[]): Verdict[] {
  const isModular = chain.some(({ tex }) => MODULAR.test(tex));
  let left: Side | undefined;
  const verdicts = chain.map(({ tex }, index): Verdict => {
    const right = isModular ? undefined : readSide(tex);
    const verdict =
      left && right && compareInChain(left, right, chain.slice(index));
    if (right || MAY_END_STATEMENT.test(tex)) {
      left = right;
    }
    return verdict ?? { kind: 'skipped' };
  });
  return verdicts.slice(1);
}

/** Compares the numeric sides of every `=` and `\approx` in one formula. */
export function checkWorking(tex: string): WorkingReport {
  const verdicts = /[=≈]|\\approx/.test(tex)
    ? chains(tidy(tex)).flatMap(checkChain)
    : [];
  const skipped = verdicts.filter(({ kind }) => kind === 'skipped').length;
  return {
    checked: verdicts.length - skipped,
    skipped,
    faults: verdicts.flatMap(verdict =>
      verdict.kind === 'false' ? verdict.message : [],
    ),
  };
}
