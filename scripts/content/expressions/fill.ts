import { evaluate } from './evaluate';
import { display } from './format/display';
import { bracket, Formatted, joinTex } from './format/formatted';
import type { Scope } from './scope';
import { templateOf } from './template';

const SINGLE_SYMBOL = /^(([\d.]|\{,\})*|[a-z]|\\[a-z]+)$/i;
const POWER = /^ *\^(?!\{?\\circ)/;
const TERM = /^\s*(coef|term)\(/;

/** Whether a power written after it would apply to only part of it. */
function isLooseBase(value: unknown, tex: string): boolean {
  if (typeof value === 'string') {
    return tex.startsWith('-');
  }
  const isEnclosed = value instanceof Formatted && value.traits.enclosed;
  return !isEnclosed && !SINGLE_SYMBOL.test(tex);
}

function spliceMaths(before: string, value: unknown, after: string): string {
  let tex = display(value, 'maths');
  if (/(?<!\\)[\^_]$/.test(before)) {
    tex = tex.length === 1 ? tex : `{${tex}}`;
  } else if (POWER.test(after) && isLooseBase(value, tex)) {
    tex = bracket(tex);
  }
  if (tex) {
    return joinTex(joinTex(before, tex), after);
  }
  // Markdown leaves maths raw if a space touches one of its dollar signs.
  const trimmed = before.replace(/(?<!\\) +$/, '');
  const rest = trimmed.endsWith('$') ? after.replace(/^ +/, '') : after;
  return joinTex(trimmed, rest);
}

/** Replaces each `@{expression}`. With `plain`, the whole text is code. */
export function fill(text: string, scope: Scope, plain = false): string {
  const { start, slots } = templateOf(text);
  return slots.reduce((before, { expression, after, ...slot }) => {
    const place = plain ? 'code' : slot.place;
    try {
      if (place === 'maths' && TERM.test(expression) && POWER.test(after)) {
        throw new Error(
          'a power here would raise the coefficient too: put it in the symbol',
        );
      }
      const value = scope.get(expression)?.shown ?? evaluate(expression, scope);
      return place === 'maths'
        ? spliceMaths(before, value, after)
        : before + display(value, place) + after;
    } catch (cause) {
      const reason = cause instanceof Error ? cause.message : cause;
      throw new Error(`@{${expression}}: ${reason}`, { cause });
    }
  }, start);
}
