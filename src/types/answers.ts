/**
 * What a learner gave. Options, steps and right-hand items are named by their
 * index in the question, never by where they stood on the screen.
 */
export type Answer =
  | { type: 'choice'; option: number }
  | { type: 'order'; sequence: number[] }
  | { type: 'match'; partners: (number | null)[] }
  | { type: 'number'; typed: string };

export type Grade = 'correct' | 'wrong' | 'unreadable';
