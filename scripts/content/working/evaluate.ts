import { ComputeEngine } from '@cortex-js/compute-engine';
import {
  LATEX_DICTIONARY,
  LatexSyntax,
  type MathJsonExpression as Tree,
} from '@cortex-js/compute-engine/latex-syntax';
import { memoize } from './memoize';

/** The real and imaginary part of each entry in turn: 2 parts for a number. */
export type Value = number[];

const TIME_LIMIT_MS = 2000;
const BETWEEN_SUM_AND_PRODUCT = 350;
export const DEGREE = Math.PI / 180;

const syntax = new LatexSyntax({
  dictionary: [
    ...LATEX_DICTIONARY.filter(entry => entry.name !== 'Parallel'),
    {
      name: 'Parallel',
      kind: 'infix',
      latexTrigger: ['\\parallel'],
      associativity: 'left',
      precedence: BETWEEN_SUM_AND_PRODUCT,
    },
  ],
});
const engine = new ComputeEngine({ precision: 'machine' });

function partsOf(tree: Tree): [string, ...Tree[]] | [] {
  return Array.isArray(tree) ? (tree as [string, ...Tree[]]) : [];
}

function mentions(tree: Tree, name: string): boolean {
  return tree === name || partsOf(tree).some(part => mentions(part, name));
}

function isVector(tree: Tree): boolean {
  const [head = '', ...operands] = partsOf(tree);
  if (head === 'Matrix') {
    const [, firstRow] = partsOf(operands[0]);
    const [, ...columns] = partsOf(firstRow ?? 0);
    return columns.length === 1;
  }
  const keepsShape = /^(?:Negate|Add|Subtract|Divide|.*Multiply)$/;
  return head === 'Tuple' || (keepsShape.test(head) && operands.some(isVector));
}

function asFlatVector(vector: Tree): Tree {
  return mentions(vector, 'Matrix') ? ['Flatten', vector] : vector;
}

/** Rebuilds a tree from its leaves up. */
function rebuild(
  tree: Tree,
  build: (head: string, operands: Tree[]) => Tree,
): Tree {
  const [head, ...operands] = partsOf(tree);
  const built = operands.map(operand => rebuild(operand, build));
  return head === undefined ? tree : build(head, built);
}

function asArithmetic(head: string, operands: Tree[]): Tree {
  const reciprocal = (tree: Tree): Tree => ['Divide', 1, tree];
  switch (head) {
    case 'Delimiter':
      return operands[0];
    case 'Sequence':
      return ['Tuple', ...operands];
    case 'InvisibleOperator':
      return ['Multiply', ...operands];
    case 'Multiply':
      return operands.every(isVector)
        ? ['Dot', ...operands.map(asFlatVector)]
        : [head, ...operands];
    case 'Parallel':
      return reciprocal(['Add', ...operands.map(reciprocal)]);
    // Binary fractions put 0.3 / 0.1 just under 3, which must not floor to 2.
    case 'Floor':
      return [head, ['Add', operands[0], 1e-10]];
    case 'Ceil':
      return [head, ['Subtract', operands[0], 1e-10]];
    default:
      return [head, ...operands];
  }
}

/** Where π appears, the writer is counting in radians after all. */
function inDegrees(tree: Tree): Tree {
  return rebuild(tree, (head, operands) => {
    const node: Tree = [head, ...operands];
    if (/^(?:Sin|Cos|Tan|Sec|Csc|Cot)$/.test(head) && !mentions(node, 'Pi')) {
      return [head, ['Multiply', operands[0], DEGREE]];
    }
    const givesAngle = head.startsWith('Arc') && !mentions(tree, 'Pi');
    return givesAngle ? ['Divide', node, DEGREE] : node;
  });
}

function flatten(tree: Tree): Value {
  const [head, ...entries] = partsOf(tree);
  if (head === 'List' || head === 'Tuple') {
    return entries.flatMap(flatten);
  }
  const { re, im } = engine.expr(tree);
  return [re, im];
}

function compute(tex: string, adapt: (tree: Tree) => Tree): Value | undefined {
  try {
    // Without the braces, 9.81(2) is read as a repeating decimal.
    const parsed = syntax.parse(tex.replace(/\d*\.\d+(?= ?\()/g, '{$&}'));
    if (parsed === null || mentions(parsed, 'Error')) {
      return undefined;
    }
    const tree = adapt(rebuild(parsed, asArithmetic));
    const value = engine.withTimeLimit(TIME_LIMIT_MS, () =>
      flatten(engine.expr(tree).N().json),
    );
    return value.length > 0 && value.every(Number.isFinite) ? value : undefined;
  } catch {
    // The engine throws when it runs out of time or depth.
    return undefined;
  }
}

export const evaluateInRadians = memoize(tex => compute(tex, tree => tree));
export const evaluateInDegrees = memoize(tex => compute(tex, inDegrees));
