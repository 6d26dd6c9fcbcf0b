import type { Card, GlyphTable, Question } from '../../../src/types/content';
import type { Row, Scope } from '../expressions';
import type { Fault, Place } from '../faults';
import type {
  AreaEntry,
  CourseSource,
  PassageSource,
  ProblemSource,
} from '../schema';

export interface CompiledVariant {
  row: Row;
  /** The row and its `let` values. */
  scope: Scope;
  question: Question;
  /** What `verify` is shown: the key first, then each wrong option or slip. */
  values: unknown[];
  glyphs: GlyphTable;
}

export interface CompiledProblem {
  id: string;
  place: Place;
  source: ProblemSource;
  /** Empty when the problem did not compile. */
  variants: CompiledVariant[];
}

export interface CompiledCard {
  place: Place;
  source: PassageSource;
  card: Card;
}

export interface CompiledLesson {
  id: string;
  title: string;
  place: Place;
  cards: CompiledCard[];
  problems: CompiledProblem[];
}

export interface CompiledArea {
  id: string;
  place: Place;
  entry: AreaEntry;
  skills: string[];
  lessons: CompiledLesson[];
}

export interface CompiledCourse {
  id: string;
  dir: string;
  place: Place;
  source: CourseSource;
  areas: CompiledArea[];
}

export interface Compilation {
  course?: CompiledCourse;
  faults: Fault[];
}
