import { list, real } from '../math';
import { minus, terminates, unrounded } from './digits';
import { frac, ratioOf } from './exact';
import {
  bracket,
  Formatted,
  joinTex,
  typeset,
  type Notation,
  type Place,
} from './formatted';

/** A decimal where it terminates, and otherwise a fraction if it is one. */
export function quantity(x: unknown): Formatted {
  if (x instanceof Formatted) {
    return x;
  }
  const value = real(x);
  return !terminates(value) && ratioOf(value) ? frac(value) : unrounded(value);
}

/** Edits a quantity's text, inside its dollar signs where it has them. */
function edited(
  inner: Formatted,
  edit: (text: string, place: Place) => string,
  enclosed = false,
): Formatted {
  return new Formatted(
    place =>
      place === 'prose' && inner.print(place).startsWith('$')
        ? `$${edit(inner.print('maths'), 'maths')}$`
        : edit(inner.print(place), place),
    { value: inner.traits.value, enclosed },
  );
}

function withSign(text: string, place: Place): string {
  return text.startsWith(minus(place))
    ? `${minus(place)} ${text.slice(1)}`
    : `+ ${text}`;
}

export function signed(x: unknown): Formatted {
  return edited(quantity(x), withSign);
}

export function par(x: unknown): Formatted {
  const inner = quantity(x);
  return String(inner).startsWith('-') ? edited(inner, bracket, true) : inner;
}

/** A coefficient and its symbol, or nothing when the coefficient is 0. */
function product(a: unknown, symbol: string, notation: Notation): string {
  const shown = quantity(a);
  const { value, enclosed } = shown.traits;
  const text = shown.print(notation);
  if (value === 0 || !symbol) {
    return value === 0 ? '' : text;
  }
  if (/^-?1$/.test(text)) {
    return text.slice(0, -1) + symbol;
  }
  const isLoose = !enclosed && /\/| [-+] /.test(text);
  if (isLoose && value !== undefined && value < 0) {
    return `-${bracket(text.slice(1))}${symbol}`;
  }
  return joinTex(isLoose ? bracket(text) : text, symbol);
}

export function lincomb(coefficients: unknown, symbols: unknown): Formatted {
  const names = list(symbols).map(String);
  if (list(coefficients).length !== names.length) {
    throw new Error('lincomb() needs one symbol for each coefficient');
  }
  return typeset(
    notation =>
      list(coefficients)
        .map((a, index) => product(a, names[index], notation))
        .filter(Boolean)
        .map((text, index) => (index ? withSign(text, notation) : text))
        .join(' ') || '0',
  );
}

export function coef(a: unknown, symbol?: string): Formatted {
  return symbol === undefined
    ? edited(quantity(a), text => text.replace(/^([-−]?)1$/, '$1'))
    : lincomb([a], [symbol]);
}

export function term(a: unknown, symbol = ''): Formatted {
  return typeset(notation => {
    const text = product(a, symbol, notation);
    return text && withSign(text, notation);
  });
}

export function poly(coefficients: unknown, symbol = 'x'): Formatted {
  const degree = list(coefficients).length - 1;
  return typeset(notation => {
    const powers = list(coefficients).map((_, index) => {
      const power = degree - index;
      const exponent = notation === 'code' ? power : `{${power}}`;
      return power > 1 ? `${symbol}^${exponent}` : symbol.repeat(power);
    });
    return lincomb(coefficients, powers).print(notation);
  });
}

/** The factor that is zero at `root`. */
export function factor(root: unknown, symbol = 'x'): Formatted {
  const shown = quantity(root);
  const value = real(shown);
  return typeset(
    notation => {
      const size = shown.print(notation).replace(/^-/, '');
      return value === 0
        ? symbol
        : bracket(`${symbol} ${value < 0 ? '+' : '-'} ${size}`);
    },
    { enclosed: true },
  );
}
