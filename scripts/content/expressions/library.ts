import {
  coef,
  factor,
  lincomb,
  par,
  poly,
  signed,
  term,
} from './format/algebra';
import { phasor, rect } from './format/complex';
import { mat, vec } from './format/display';
import { frac, pifrac, surd } from './format/exact';
import {
  bin,
  commas,
  eng,
  fix,
  hex,
  money,
  ordinal,
  pct,
  plural,
  sci,
  sig,
} from './format/numbers';
import { formula } from './format/tex';
import { list, math } from './math';
import { circuit, parallel } from './routes/circuit';
import { equal, everywhere, near, sameFn, unequal } from './routes/compare';
import {
  acosd,
  asind,
  atan2d,
  atand,
  cosd,
  polar,
  sind,
  tand,
} from './routes/degrees';
import {
  binomialCdf,
  binomialPmf,
  normalCdf,
  normalInv,
} from './routes/distributions';
import { integrate } from './routes/integrate';
import { limit, slope } from './routes/limits';
import { ode } from './routes/ode';
import { holds, type Fn } from './routes/sampling';
import { argmax, argmin, root } from './routes/search';
import { countOf, iterate, sumOf } from './routes/stepping';
import { extend, type Scope } from './scope';

interface Context {
  scope: Scope;
  evaluate(expression: string, scope: Scope): unknown;
}

type Implementation = (...args: never[]) => unknown;
type Contextual = (context: Context) => Implementation;

// Few on purpose: a forgotten `tau`, `phi` or `E` must fail, not take a value.
export const CONSTANTS = new Map<string, unknown>([
  ['pi', Math.PI],
  ['e', Math.E],
  ['i', math.complex(0, 1)],
  ['deg', math.unit('deg')],
]);

/** Accepts a function, an expression string in `params`, or a constant. */
function asFunction(f: unknown, context: Context, params = ['x']): Fn {
  if (typeof f !== 'string') {
    return typeof f === 'function' ? (f as Fn) : () => f;
  }
  return (...args) =>
    context.evaluate(
      f,
      params.reduce(
        (scope, name, index) => extend(scope, name, args[index]),
        context.scope,
      ),
    );
}

function onFunction(
  route: (f: Fn, ...rest: never[]) => unknown,
  params?: string[],
): Contextual {
  return context =>
    (f, ...rest) =>
      route(asFunction(f, context, params), ...rest);
}

function copyOf(items: unknown): number[] {
  return [...list(items)] as number[];
}

const PLAIN: Record<string, Implementation> = {
  ...{ fix, sig, sci, money, commas, pct, eng, bin, hex, plural, ordinal },
  ...{ signed, par, coef, term, poly, lincomb, factor },
  ...{ frac, surd, pifrac, mat, vec, rect, phasor },
  ...{ equal, unequal, near, circuit, parallel },
  ...{ sind, cosd, tand, asind, acosd, atand, atan2d, polar },
  ...{ normalCdf, normalInv, binomialPmf, binomialCdf },
  ln: math.log,
  trunc: math.fix,
  // mathjs's own versions of these reorder the list that they are given.
  sort: (items, order: 'asc' | 'desc' = 'asc') =>
    math.sort(copyOf(items), order),
  partitionSelect: (items, k) => math.partitionSelect(copyOf(items), k),
};

const CONTEXTUAL: Record<string, Contextual> = {
  integrate: onFunction(integrate),
  slope: onFunction(slope),
  limit: onFunction(limit),
  root: onFunction(root),
  argmax: onFunction(argmax),
  argmin: onFunction(argmin),
  sumOf: onFunction(sumOf),
  countOf: onFunction(countOf),
  iterate: onFunction(iterate),
  everywhere: onFunction(everywhere),
  ode: onFunction(ode, ['t', 'y']),
  sameFn: context => (f, g, lo, hi) =>
    sameFn(asFunction(f, context), asFunction(g, context), lo, hi),
  at: context => (f, point: object) => {
    const values = math.isObject(point) ? point : { x: point };
    return asFunction(
      f,
      context,
      Object.keys(values),
    )(...Object.values(values));
  },
  // mathjs's own map and filter lose the parameters of enclosing functions.
  map: context => (items, f) => {
    const change = asFunction(f, context);
    return list(items).map(item => change(item));
  },
  filter: context => (items, f) =>
    list(items).filter(holds(asFunction(f, context))),
  tex:
    ({ scope }) =>
    text =>
      formula(text, { scope, calculates: false }),
  texCalc:
    ({ scope }) =>
    text =>
      formula(text, { scope, calculates: true }),
};

export function ownFunction(
  name: string,
  context: Context,
): Implementation | undefined {
  return PLAIN[name] ?? CONTEXTUAL[name]?.(context);
}

export function mathjsFunction(name: string): unknown {
  const member: unknown = Object.hasOwn(math, name) && Reflect.get(math, name);
  return typeof member === 'function' ? member : undefined;
}

export function takesFunctions(name: string): boolean {
  return Object.hasOwn(CONTEXTUAL, name);
}

export function isBuiltIn(name: string): boolean {
  return (
    Object.hasOwn(PLAIN, name) ||
    takesFunctions(name) ||
    mathjsFunction(name) !== undefined
  );
}
