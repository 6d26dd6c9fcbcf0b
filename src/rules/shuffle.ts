import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';
import type { AnswerKey } from '../types/content';

function countOf(key: AnswerKey): number {
  switch (key.type) {
    case 'choice':
      return key.options.length;
    case 'order':
      return key.steps.length;
    case 'match':
      return key.pairs.length;
    case 'number':
      return 0;
  }
}

/**
 * The order in which a question's options, steps or right-hand items are
 * shown. One seed always gives one order, and an order or match question never
 * comes up solved.
 */
export function dealOrder(key: AnswerKey, seed: number): number[] {
  const order = Array.from({ length: countOf(key) }, (_, item) => item);
  if (order.length < 2 || (key.type === 'choice' && !key.shuffle)) {
    return order;
  }
  const random = mersenne(seed);
  do {
    for (let last = order.length - 1; last > 0; last--) {
      const other = uniformInt(random, 0, last);
      [order[last], order[other]] = [order[other], order[last]];
    }
  } while (key.type !== 'choice' && order.every((item, at) => item === at));
  return order;
}

export function newSeed(random: () => number): number {
  return Math.floor(random() * 2 ** 30);
}
