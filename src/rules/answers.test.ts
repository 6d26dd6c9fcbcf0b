import fc from 'fast-check';
import { questionOf } from '../../test/support/content';
import { gradeAnswer, gradeNumber } from './answers';
import { readNumber } from './numberInput';

const cases = rows =>
  rows.flatMap(([typings, ...rest]) => typings.map(typed => [typed, ...rest]));

test.each(
  cases([
    [['9.815', '9.82', '9.8'], 9.81, 0.01, 'correct'],
    [['9.8201'], 9.81, 0.01, 'wrong'],
    [['3.13'], 3.14, 0.01, 'correct'],
    [['1.1'], 1, 0.1, 'correct'],
    [
      [
        '1.61e-19',
        '1.6E-19',
        '1.6×10^-19',
        '1.6x10^-19',
        '1.6 × 10⁻¹⁹',
        '1.6*10^(−19)',
      ],
      1.6e-19,
      1e-21,
      'correct',
    ],
    [['0'], 1.6e-19, 1e-21, 'wrong'],
    [
      [
        '3/4',
        '6/8',
        '.75',
        '+0.750',
        ' 0.75 ',
        '0,75',
        '0,750',
        '3 / 4',
        '¾',
        '０.７５',
        '1.5/2',
      ],
      0.75,
      0,
      'correct',
    ],
    [['−3', '-3.', '6/-2', '- 3', '–3'], -3, 0, 'correct'],
    [['0', '-0'], 0, 0, 'correct'],
    [['1 1/2', '1½'], 1.5, 0, 'correct'],
    [['-1 1/2'], -1.5, 0, 'correct'],
    [['1 1/2'], 5.5, 0, 'wrong'],
    [['1,234.5', '1 234.5', '1\u00a0234,5', '1.234,5'], 1234.5, 0, 'correct'],
    [['13,500'], 13500, 0, 'correct'],
    [['10^3', '10³', '1e+3'], 1000, 0, 'correct'],
    [['1e99'], 1e99, 0, 'correct'],
  ]),
)('"%s" against %d ± %d is %s', (typed, answer, tolerance, grade) => {
  expect(gradeNumber(typed, { answer, tolerance })).toBe(grade);
});

test.each(
  cases([
    [['', '  '], 'empty'],
    [['-', '.', '1e', '1e-', '3/', '2×10^', '1 1', '1 1/'], 'unfinished'],
    [['1/0', '1 1/0'], 'zeroDenominator'],
    [['1.2.3', '1,23,456'], 'separators'],
    [
      ['12abc', '0x10', 'Infinity', 'NaN', '1+1', '--3', '1/2/3', '1 3/2'],
      'notANumber',
    ],
    [['1/2e3'], 'fractionWithPower'],
    [['1'.repeat(41)], 'tooLong'],
    [['1e100', '1e-100', '1e999999999999'], 'exponentRange'],
  ]),
)('"%s" is unreadable: %s', (typed, cause) => {
  expect(readNumber(typed)).toEqual({ cause });
  expect(gradeNumber(typed, { answer: 0, tolerance: 1 })).toBe('unreadable');
});

test.each([
  ['12 m', 'm', 'correct'],
  ['12%', '%', 'correct'],
  ['$12', '$', 'correct'],
  ['$12/month', '$/month', 'correct'],
  ['12 m/s^2', 'm/s²', 'correct'],
  ['12v', 'V', 'correct'],
  ['-$12', '$', 'wrong'],
  ['12 km', 'm', 'unreadable'],
  ['12 mW', 'MW', 'unreadable'],
  ['12%', undefined, 'unreadable'],
])('"%s" where the unit is %s is %s', (typed, unit, grade) => {
  expect(gradeNumber(typed, { answer: 12, tolerance: 0, unit })).toBe(grade);
});

test('the edge of any tolerance is right, and a hair past it is wrong', () => {
  fc.assert(
    fc.property(
      fc.integer(),
      fc.nat(999),
      fc.integer({ min: -40, max: 40 }),
      fc.constantFrom(1, -1),
      (digits, slack, power, side) => {
        const target = {
          answer: Number(`${digits}e${power}`),
          tolerance: Number(`${slack}e${power}`),
        };
        const edge = digits + side * slack;
        expect(gradeNumber(`${edge}e${power}`, target)).toBe('correct');
        expect(gradeNumber(`${edge * 1000 + side}e${power - 3}`, target)).toBe(
          'wrong',
        );
      },
    ),
  );
});

test('whatever is typed reads the same as the plain form shown for it', () => {
  const unit = fc.constantFrom(...'0019.,/- e+', '×10^', '½', '²');
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 8 }), typed => {
      const reading = readNumber(typed);
      fc.pre('value' in reading);
      expect(readNumber(reading.plain).value.equals(reading.value)).toBe(true);
    }),
    { numRuns: 1000 },
  );
});

test.each([
  ['choice', { option: 1 }, 'correct'],
  ['choice', { option: 0 }, 'wrong'],
  ['order', { sequence: [0, 1, 2] }, 'correct'],
  ['order', { sequence: [0, 2, 1] }, 'wrong'],
  ['order', { sequence: [0, 1] }, 'unreadable'],
  ['match', { partners: [0, 1, 2] }, 'correct'],
  ['match', { partners: [1, 0, 2] }, 'wrong'],
  ['match', { partners: [0, 1, null] }, 'unreadable'],
])('a %s answer of %j is %s', (type, answer, grade) => {
  expect(gradeAnswer(questionOf(type), { type, ...answer })).toBe(grade);
});
