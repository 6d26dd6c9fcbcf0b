import { splitOutside } from '../lines';
import type { Point } from '../svg';
import { compileExpression, numberOf, positiveOf } from './expressions';
import { distance, flip, heading, move, ORIGIN } from './geometry';
import type { Segment } from './geometry';
import type { Statement } from './statement';

const NAME = /^[A-Za-z]\w*'*/;

/** mathjs would read the prime of A' as a transpose. */
function withoutPrimes(text: string): string {
  return text.replaceAll("'", '_prime');
}

/** Turns the author's coordinates (y up) and named points into px on the page. */
export class Space {
  private readonly names = new Map<string, Point>();

  /** `scale` is px per unit, where the two axes share one. */
  constructor(
    readonly toPage: (place: Point) => Point,
    private readonly scale?: number,
  ) {}

  has(name: string): boolean {
    return this.names.has(name);
  }

  define(name: string, place: Point): void {
    if (NAME.exec(name)?.[0] !== name) {
      throw new Error(`"${name}" is not a name such as A, P1 or B'`);
    }
    if (this.has(name)) {
      throw new Error(`the point ${name} is already defined`);
    }
    this.names.set(name, place);
  }

  /** Reads `x,y` or `r<degrees`, either after `A+`, or a formula of names. */
  locate(word: string): Point {
    const name = NAME.exec(word)?.[0] ?? '';
    const base = this.names.get(name);
    if (base && name === word) {
      return base;
    }
    const isRelative = base && word[name.length] === '+';
    const offset = this.offsetOf(
      isRelative ? word.slice(name.length + 1) : word,
    );
    return offset
      ? move(isRelative ? base : ORIGIN, offset)
      : this.combine(word);
  }

  point(statement: Statement): Point {
    return this.toPage(this.locate(statement.next('a point')));
  }

  points(statement: Statement, atLeast: number): Point[] {
    return statement
      .rest(`${atLeast} or more points`, atLeast)
      .map(word => this.toPage(this.locate(word)));
  }

  segment(statement: Statement): Segment {
    const [a, b] = [0, 1].map(() => this.locate(statement.next('two points')));
    return distance(a, b) > 0
      ? [this.toPage(a), this.toPage(b)]
      : statement.missing('two different points');
  }

  length(text: string): number {
    if (this.scale === undefined) {
      throw new Error('a radius needs the line "axes equal"');
    }
    return positiveOf(text) * this.scale;
  }

  private offsetOf(text: string): Point | undefined {
    const pair = splitOutside(text, /,/);
    if (pair.length === 2) {
      return { x: numberOf(pair[0]), y: numberOf(pair[1]) };
    }
    const polar = splitOutside(text, /</);
    if (polar.length === 2) {
      return move(
        ORIGIN,
        flip(heading(numberOf(polar[1]))),
        numberOf(polar[0]),
      );
    }
    return /^\(.*[,<].*\)$/.test(text)
      ? this.offsetOf(text.slice(1, -1))
      : undefined;
  }

  private combine(word: string): Point {
    const result = word.includes(',')
      ? undefined
      : compileExpression(
          withoutPrimes(word),
          [...this.names.keys()].map(withoutPrimes),
        )(...[...this.names.values()].map(({ x, y }) => [x, y]));
    if (!Array.isArray(result) || !result.every(Number.isFinite)) {
      throw new Error(`"${word}" is not a point such as 3,4 or A or A+1,0`);
    }
    return { x: result[0], y: result[1] };
  }
}
