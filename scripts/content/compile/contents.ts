import type { Question } from '../../../src/types/content';
import { QUESTION_TYPES } from '../schema';
import type { CompiledArea, CompiledCard, CompiledProblem } from './types';

export const problemsIn = (areas: CompiledArea[]): CompiledProblem[] =>
  areas.flatMap(area => area.lessons).flatMap(lesson => lesson.problems);

export const cardsIn = (areas: CompiledArea[]): CompiledCard[] =>
  areas.flatMap(area => area.lessons).flatMap(lesson => lesson.cards);

export const questionsOf = (problems: CompiledProblem[]): Question[] =>
  problems.flatMap(problem => problem.variants.map(it => it.question));

export const typeOf = (problem: CompiledProblem): Question['type'] =>
  QUESTION_TYPES.filter(type => problem.source[type])[0];
