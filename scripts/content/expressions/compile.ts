import {
  isAssignmentNode,
  isBlockNode,
  isFunctionAssignmentNode,
  isFunctionNode,
  isIndexNode,
  isOperatorNode,
  isSymbolNode,
  type EvalFunction,
  type MathNode,
} from 'mathjs';
import { takesFunctions } from './library';
import { math, parse } from './math';

interface FreeNames {
  reads: Set<string>;
  calls: Set<string>;
  /** Reads that may name a built-in function, as in `map(xs, sqrt)`. */
  passes: Set<string>;
}

export interface Statement extends FreeNames {
  code: EvalFunction;
  /** The name that later statements know its value by. */
  defines?: string;
}

const cache = new Map<string, Statement[]>();

/**
 * Values and functions are looked up under different keys, so that a row's
 * `mean` or `v` does not clash with `mean(xs)` or `v(t) = v - a * t`.
 */
export function valueKey(name: string): string {
  return `value:${name}`;
}

function rewrite(node: MathNode, bound: string[], free: FreeNames): MathNode {
  const within = (names: string[]): MathNode =>
    node.map(child => rewrite(child, [...bound, ...names], free));
  const callTo = (name: string, args: MathNode[]): MathNode => {
    if (!bound.includes(name) && !bound.includes(`${name}()`)) {
      free.calls.add(name);
    }
    const rewritten = args.map(arg => rewrite(arg, bound, free));
    return new math.FunctionNode(new math.SymbolNode(name), rewritten);
  };

  if (isAssignmentNode(node)) {
    throw new Error(`"${node}" assigns: compare with == or near()`);
  }
  if (isSymbolNode(node) && !bound.includes(node.name)) {
    free.reads.add(node.name);
    return new math.SymbolNode(valueKey(node.name));
  }
  if (isFunctionNode(node) && isSymbolNode(node.fn)) {
    if (takesFunctions(node.fn.name)) {
      node.args.filter(isSymbolNode).forEach(arg => free.passes.add(arg.name));
    }
    return callTo(node.fn.name, node.args);
  }
  if (isOperatorNode(node) && ['equal', 'unequal'].includes(node.fn)) {
    return callTo(node.fn, node.args);
  }
  if (isFunctionAssignmentNode(node)) {
    return within([...node.params, `${node.name}()`]);
  }
  return within(isIndexNode(node) ? ['end'] : []);
}

function statementOf(node: MathNode, defines?: string): Statement {
  const free: FreeNames = {
    reads: new Set(),
    calls: new Set(),
    passes: new Set(),
  };
  return { ...free, code: rewrite(node, [], free).compile(), defines };
}

function definitionOf(node: MathNode): Statement {
  if (isFunctionAssignmentNode(node)) {
    return statementOf(node, node.name);
  }
  if (isAssignmentNode(node) && !node.index) {
    return statementOf(node.value, node.name);
  }
  throw new Error(`"${node}" comes before a ; but defines no name`);
}

/** Any definitions, then the statement that gives the expression's value. */
export function compile(expression: string): Statement[] {
  let statements = cache.get(expression);
  if (!statements) {
    const root = parse(expression);
    const nodes = isBlockNode(root)
      ? root.blocks.map(block => block.node)
      : [root];
    statements = nodes.map((node, index) =>
      index < nodes.length - 1 ? definitionOf(node) : statementOf(node),
    );
    cache.set(expression, statements);
  }
  return statements;
}
