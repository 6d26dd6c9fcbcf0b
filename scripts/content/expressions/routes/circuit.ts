import { isComplex, type MathArray } from 'mathjs';
import { list, math, real, whole } from '../math';
import { sizeOf, type Scalar } from './compare';
import { integers } from './sampling';

/** A multiple of an unknown: node 2's voltage is `v2`, part 3's current `i3`. */
type Term = [unknown: string, factor: Scalar];

/** A part, whose current flows through it from `from` to `to`. */
interface Branch {
  from: string;
  to: string;
  /** The part's law: these terms add up to `source`. */
  law: Term[];
  source?: Scalar;
}

const GROUND = 'v0';
const FIELDS: Record<string, string[]> = {
  R: ['a', 'b', 'ohms'],
  Z: ['a', 'b', 'ohms'],
  V: ['plus', 'minus', 'volts'],
  I: ['from', 'to', 'amps'],
  OPAMP: ['plus', 'minus', 'out'],
  VCVS: ['plus', 'minus', 'c', 'd', 'gain'],
  VCCS: ['from', 'to', 'c', 'd', 'gain'],
  CCVS: ['plus', 'minus', 'part', 'gain'],
  CCCS: ['from', 'to', 'part', 'gain'],
};

function scalar(value: unknown): Scalar {
  return isComplex(value) ? value : real(value);
}

function voltage(node: unknown): string {
  return `v${whole(node)}`;
}

function across(plus: unknown, minus: unknown, factor: Scalar = 1): Term[] {
  return [
    [voltage(plus), factor],
    [voltage(minus), math.unaryMinus(factor)],
  ];
}

function branchOf(part: unknown, index: number): Branch {
  const [name, ...fields] = list(part);
  const kind = String(name);
  if (!(kind in FIELDS)) {
    throw new Error(`a part is one of ${Object.keys(FIELDS).join(', ')}`);
  }
  if (fields.length !== FIELDS[kind].length) {
    throw new Error(
      `write the part as ["${kind}", ${FIELDS[kind].join(', ')}]`,
    );
  }
  const [a, b, c, d] = fields;
  if (kind === 'OPAMP') {
    return { from: GROUND, to: voltage(c), law: across(a, b) };
  }
  const ends = { from: voltage(a), to: voltage(b) };
  const value = scalar(fields.at(-1));
  const opposite = math.unaryMinus(value);
  const current = `i${index + 1}`;
  if (kind === 'R' || kind === 'Z') {
    return { ...ends, law: [...across(a, b), [current, opposite]] };
  }
  const output: Term[] = /^V$|VS$/.test(kind) ? across(a, b) : [[current, 1]];
  if (kind === 'V' || kind === 'I') {
    return { ...ends, law: output, source: value };
  }
  const control: Term[] = kind.startsWith('VC')
    ? across(c, d, opposite)
    : [[`i${whole(c)}`, opposite]];
  return { ...ends, law: [...output, ...control] };
}

function rowOf(terms: Term[], unknowns: string[]): Scalar[] {
  const row = unknowns.map((): Scalar => 0);
  for (const [name, factor] of terms.filter(term => term[0] !== GROUND)) {
    const column = unknowns.indexOf(name);
    if (column < 0) {
      const kind = name.startsWith('v') ? 'node' : 'part';
      throw new Error(`the circuit has no ${kind} ${name.slice(1)}`);
    }
    row[column] = math.add(row[column], factor);
  }
  return row;
}

/** The voltage of each node above node 0, and the current in each part. */
export function circuit(parts: unknown): { v: Scalar[]; i: Scalar[] } {
  const branches = list(parts).map(branchOf);
  const ends = branches.flatMap(({ from, to }) => [from, to]);
  if (!ends.includes(GROUND)) {
    throw new Error('the circuit needs a node 0 as its ground');
  }
  const nodes = integers(1, new Set(ends).size - 1).map(voltage);
  if (!nodes.every(node => ends.includes(node))) {
    throw new Error('number the nodes 0, 1, 2… without gaps');
  }
  const currents = branches.map((_, index) => `i${index + 1}`);
  const leaving = (node: string): Term[] =>
    branches.map(({ from, to }, index) => [
      currents[index],
      Number(from === node) - Number(to === node),
    ]);
  const matrix = [...nodes.map(leaving), ...branches.map(({ law }) => law)].map(
    terms => rowOf(terms, [...nodes, ...currents]),
  ) as MathArray;
  if (sizeOf(math.det(matrix)) === 0) {
    throw new Error(
      'the circuit has no single solution: look for a floating node or a shorted source',
    );
  }
  const sources = [...nodes.map(() => 0), ...branches.map(b => b.source ?? 0)];
  const solution = (math.lusolve(matrix, sources) as Scalar[][]).flat();
  return {
    v: solution.slice(0, nodes.length),
    i: solution.slice(nodes.length),
  };
}

export function parallel(...values: unknown[]): unknown {
  const impedances = values.flat().map(scalar);
  const inverse = (z: Scalar): Scalar => math.divide(1, z) as Scalar;
  return impedances.some(z => sizeOf(z) === 0)
    ? 0
    : inverse(impedances.map(inverse).reduce((sum, y) => math.add(sum, y)));
}
