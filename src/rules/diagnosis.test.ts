import { questionOf } from '../../test/support/content';
import { diagnose } from './diagnosis';

const diagnoseTyped = (typed, key = {}) =>
  diagnose({ ...questionOf('number'), ...key }, { type: 'number', typed });

test.each([
  ['19.62', { kind: 'explained', why: 'That doubles it.' }],
  ['19.6', { kind: 'explained', why: 'That doubles it.' }],
  ['-9.81', { kind: 'sign' }],
  ['981', { kind: 'powerOfTen', power: 2 }],
  ['9.81e-6', { kind: 'powerOfTen', power: -6 }],
  ['9.81', null],
  ['20', null],
  ['10', null],
  ['-98.1', null],
  ['0', null],
  ['7.3', null],
])('%s for 9.81 shows %j', (typed, diagnosis) => {
  expect(diagnoseTyped(typed)).toEqual(diagnosis);
});

test('rounding is named only when the number is the key rounded', () => {
  const key = { answer: 48.37 };
  expect(
    ['48', '48.4', '48.3', '48.41'].map(
      typed => diagnoseTyped(typed, key)?.kind,
    ),
  ).toEqual(['rounding', 'rounding', undefined, undefined]);
});

test('a number merely near an exact slip, or a small one, is not that slip', () => {
  const exact = {
    answer: 2000,
    tolerance: 0,
    precision: undefined,
    slips: [{ value: 1000, why: 'Half.' }],
  };
  expect(diagnoseTyped('1001', exact)).toBeNull();
  const whole = {
    answer: 4800,
    tolerance: 24,
    precision: { decimals: 0 },
    slips: [{ value: 0.8, why: 'Tiny.' }],
  };
  expect(diagnoseTyped('1.2', whole)).toBeNull();
});

test('an order answer shows its first step out of place', () => {
  expect(
    diagnose(questionOf('order'), { type: 'order', sequence: [0, 2, 1] }),
  ).toEqual({
    kind: 'misplaced',
    place: 2,
    given: 'Land',
    wanted: 'Drop',
    why: 'It was lifted.',
  });
});

test('a match answer shows each wrong pair with its partner', () => {
  expect(
    diagnose(questionOf('match'), { type: 'match', partners: [2, 1, 0] }).pairs,
  ).toEqual([
    { left: 'Mass', given: 'N', wanted: 'kg', why: 'Kilograms.' },
    { left: 'Force', given: 'kg', wanted: 'N', why: 'Newtons.' },
  ]);
});
