import { splitOutside } from '../lines';
import { functionOf } from '../sketch/expressions';
import type { Range, RealFunction } from '../sketch/expressions';
import { clampTo } from '../sketch/geometry';
import type { Statement } from '../sketch/statement';
import type { Point } from '../svg';
import type { Frame } from './frame';
import { sampleCurve } from './sampling';

/** Reads the rest of a line as formulas that commas separate. */
export function readFormulas(
  statement: Statement,
  variables: string[],
  counts: number[],
): RealFunction[] {
  const wanted = `${counts.join(' or ')} formula(s) of ${variables.join(
    ' and ',
  )}`;
  const texts = splitOutside(statement.rest(wanted).join(' '), /,/);
  return counts.includes(texts.length)
    ? texts.map(text => functionOf(text, variables))
    : statement.missing(wanted);
}

/** Steps evenly in px, so that a log axis is sampled as finely as a linear one. */
export function graphOf(
  f: RealFunction,
  domain: Range | undefined,
  frame: Frame,
): Point[][] {
  const [from, to] = (domain ?? frame.x.range).map(
    x => clampTo(frame.box, frame.toPage({ x, y: frame.y.range[0] })).x,
  );
  return sampleCurve(
    x => ({ x, y: frame.yScale.apply(f(frame.xScale.invert?.(x))) }),
    [from, to],
  );
}
