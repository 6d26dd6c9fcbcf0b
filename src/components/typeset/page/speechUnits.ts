const PREFIXES = new Map(
  Object.entries({
    G: 'giga',
    M: 'mega',
    k: 'kilo',
    c: 'centi',
    m: 'milli',
    μ: 'micro',
    n: 'nano',
    p: 'pico',
  }),
);

const UNITS = new Map(
  Object.entries({
    m: 'meter',
    g: 'gram',
    s: 'second',
    min: 'minute',
    h: 'hour',
    L: 'liter',
    mol: 'mole',
    K: 'kelvin',
    N: 'newton',
    J: 'joule',
    W: 'watt',
    Pa: 'pascal',
    atm: 'atmosphere',
    Hz: 'hertz',
    rad: 'radian',
    A: 'amp',
    V: 'volt',
    Ω: 'ohm',
    C: 'coulomb',
    F: 'farad',
    T: 'tesla',
    eV: 'electron volt',
    dB: 'decibel',
    lb: 'pound',
  }),
);

/** A unit's symbol in words, or undefined when it is not one that we know. */
export function unitWords(symbol: string, plural: boolean): string | undefined {
  const prefix = UNITS.has(symbol) ? '' : PREFIXES.get(symbol[0]);
  const unit = UNITS.get(prefix ? symbol.slice(1) : symbol);
  return unit && `${prefix}${unit}${plural && unit !== 'hertz' ? 's' : ''}`;
}
