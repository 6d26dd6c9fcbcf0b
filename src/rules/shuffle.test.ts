import { questionOf } from '../../test/support/content';
import { dealOrder } from './shuffle';

const orders = key =>
  new Set(
    Array.from({ length: 300 }, (_, seed) => dealOrder(key, seed).join('')),
  );

test('options come in every order, unless the question pins them', () => {
  expect(orders(questionOf('choice')).size).toBe(24);
  expect([...orders({ ...questionOf('choice'), shuffle: false })]).toEqual([
    '0123',
  ]);
});

test.each(['order', 'match'])(
  '%s items come in every order but the solved one',
  type => {
    expect([...orders(questionOf(type))].sort()).toEqual([
      '021',
      '102',
      '120',
      '201',
      '210',
    ]);
  },
);
