import type { Claim } from './claim';
import type { Value } from './evaluate';
import { valueOf, type Side } from './side';
import { differingWords } from './units';

function showPart(part: number): string {
  return String(
    Number.isSafeInteger(part) ? part : Number(part.toPrecision(10)),
  );
}

function show(value: Value): string {
  const entries: string[] = [];
  for (let at = 0; at < value.length; at += 2) {
    const [re, im] = value.slice(at);
    const imaginary = ` ${im < 0 ? '-' : '+'} ${showPart(Math.abs(im))}i`;
    entries.push(showPart(re) + (im === 0 ? '' : imaginary));
  }
  return entries.length === 1 ? entries[0] : `(${entries.join(', ')})`;
}

/** Quotes both sides with their values, in SI too where their units differ. */
export function faultMessage(claim: Claim): string {
  const { source, result, sourceValue, resultValue, reading } = claim;
  const unitsDiffer = differingWords(source.units, result.units).length > 0;
  const describe = (side: Side, value: Value): string => {
    const bare = show(value);
    const si = show(valueOf(side, { ...reading, units: 'si' }) ?? value);
    const note = unitsDiffer && si !== bare ? ` (${si} in SI units)` : '';
    return `"${side.tex}" is ${bare}${note}`;
  };
  return [describe(source, sourceValue), describe(result, resultValue)].join(
    ', but ',
  );
}
