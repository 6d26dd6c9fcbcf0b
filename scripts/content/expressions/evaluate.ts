import { compile, valueKey, type Statement } from './compile';
import { CONSTANTS, isBuiltIn, mathjsFunction, ownFunction } from './library';
import { extend, type Scope } from './scope';

function valueOf(name: string, scope: Scope, mayBeFunction: boolean): unknown {
  const binding = scope.get(name);
  if (binding) {
    return binding.value;
  }
  if (CONSTANTS.has(name)) {
    return CONSTANTS.get(name);
  }
  if (mayBeFunction && isBuiltIn(name)) {
    return ownFunction(name, { scope, evaluate }) ?? mathjsFunction(name);
  }
  throw new Error(`nothing defines "${name}"`);
}

/** Undefined for a function that mathjs supplies itself. */
function functionOf(name: string, scope: Scope): unknown {
  const value = scope.get(name)?.value;
  if (typeof value === 'function') {
    return value;
  }
  if (isBuiltIn(name)) {
    return ownFunction(name, { scope, evaluate });
  }
  throw new Error(
    scope.has(name)
      ? `"${name}" is not a function: to multiply, write ${name} * (…)`
      : `nothing defines the function "${name}"`,
  );
}

function run({ code, reads, calls, passes }: Statement, scope: Scope): unknown {
  const bindings = new Map<string, unknown>();
  for (const name of reads) {
    bindings.set(valueKey(name), valueOf(name, scope, passes.has(name)));
  }
  for (const name of calls) {
    const implementation = functionOf(name, scope);
    if (implementation) {
      bindings.set(name, implementation);
    }
  }
  return code.evaluate(bindings);
}

export function evaluate(expression: string, scope: Scope): unknown {
  let known = scope;
  let value: unknown;
  for (const statement of compile(expression)) {
    value = run(statement, known);
    if (statement.defines) {
      known = extend(known, statement.defines, value);
    }
  }
  return value;
}

/**
 * The names that an expression looks for in its scope. Constants are among
 * them, since a scope can shadow them; calls to built-in functions are not.
 */
export function namesIn(expression: string): string[] {
  const free = new Set<string>();
  const defined = new Set<string | undefined>();
  for (const { reads, calls, defines } of compile(expression)) {
    [...reads, ...[...calls].filter(name => !isBuiltIn(name))]
      .filter(name => !defined.has(name))
      .forEach(name => free.add(name));
    defined.add(defines);
  }
  return [...free];
}
