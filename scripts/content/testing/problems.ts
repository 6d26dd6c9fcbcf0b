import type { z } from 'zod';
import type { problemSchema } from '../schema';

/** A problem as its author writes it. */
export type Problem = z.input<typeof problemSchema>;
export type Change = Partial<Problem>;
export type Maker = (id: string) => Problem;
export type NumberChange = Partial<NonNullable<Problem['number']>>;

export const FIGURE = { alt: 'A leads to B.', graph: 'digraph { A -> B }' };

/** The id stands in every text, which keeps problems from being filler. */
function problem(id: string, rest: Change): Problem {
  return {
    id,
    title: `About ${id}`,
    skill: '1',
    kind: 'chain',
    prompt: `What happens at depot ${id}?`,
    steps: ['Read', 'Plan', 'Solve'].map(title => ({
      title,
      text: `${title} it.`,
    })),
    takeaway: `Remember ${id}.`,
    ...rest,
  };
}

export const lastStep = (text: string, unchecked?: 'deliberate'): Change => ({
  steps: [
    { title: 'Count the crates', text: 'They are all alike.' },
    { title: 'Count one crate', text: 'It is full.' },
    { title: 'Multiply', text, unchecked },
  ],
});

const product = (id: string, answer: Change): Problem =>
  problem(id, {
    variants: [
      { a: '3', b: '8' },
      { a: '4', b: '9' },
      { a: '6', b: '7' },
    ],
    let: { total: 'a * b' },
    prompt: `Depot ${id} has @{a} crates of @{b} jars. How many jars is that?`,
    verify: 'near(answer / b, a)',
    ...lastStep('$$@{a} \\times @{b} = @{total}$$'),
    ...answer,
  });

export const slips = (...values: string[]): NumberChange => ({
  slips: values.map(value => ({ value, why: 'That miscounts.' })),
});

export const numberKey = (change: NumberChange): Change => ({
  number: {
    answer: 'total',
    slips: [{ value: 'a + b', why: 'That adds.' }],
    ...change,
  },
});

export const options = (right: string, ...wrong: string[]): Change => ({
  choice: { right, wrong: wrong.map(text => ({ text, why: 'It is not so.' })) },
});

export const order = (...steps: string[]): Change => ({
  order: steps.map(text => ({ text, why: `${text} waits its turn.` })),
});

export const pairs = (...rights: string[]): Change => ({
  match: rights.map((right, at) => ({
    left: `Bay ${at + 1}`,
    right,
    why: `It holds ${right}.`,
  })),
});

export const numberProblem: Maker = id =>
  product(id, numberKey({ slips: [{ value: 'a + b', why: `${id} adds.` }] }));

export const computedChoice = (
  id: string,
  wrong = ['a + b', 'total + a', 'total + b'],
): Problem =>
  product(id, {
    choice: {
      show: '@{it} jars',
      right: { value: 'total' },
      wrong: wrong.map(value => ({ value, why: `That miscounts ${id}.` })),
    },
  });

export const writtenChoice: Maker = id =>
  problem(id, options('It opens', 'It closes', 'It floods', 'It moves'));

export const pickProblem: Maker = id =>
  problem(id, {
    variants: [
      { heat: 'warm', key: 'melts' },
      { heat: 'cold', key: 'stays' },
    ],
    prompt: `What does ice do in the @{heat} depot ${id}?`,
    choice: {
      pick: 'key',
      shuffle: 'false',
      options: ['melts', 'stays', 'burns', 'rusts'].map(it => ({
        id: it,
        text: `It ${it}`,
        why: `Nothing ${it} here.`,
      })),
    },
  });

export const orderProblem: Maker = id =>
  problem(id, order(`Unlock ${id}`, `Load ${id}`, `Leave ${id}`));

export const matchProblem: Maker = id =>
  problem(id, pairs(`Jam of ${id}`, `Tea of ${id}`, `Oil of ${id}`));
