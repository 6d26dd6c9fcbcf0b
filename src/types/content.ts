export const FIELDS = [
  'maths',
  'science',
  'engineering',
  'computing',
  'other',
] as const;

export type Field = (typeof FIELDS)[number];

export interface Course {
  id: string;
  title: string;
  field: Field;
  isFree: boolean;
  hasMockExams: boolean;
  order: number;
}

export interface KnowledgeArea {
  id: string;
  courseId: string;
  title: string;
}

/** SVG markup by key. Markdown shows one with `![alt](figure:key)`. */
export type Figures = Record<string, string>;

export interface Card {
  title: string;
  text: string;
  figures?: Figures;
}

export interface Lesson {
  id: string;
  courseId: string;
  areaId: string;
  order: number;
  title: string;
  teachingCards: Card[];
  /** Every variant of every problem. One play asks each problem once. */
  questionIds: string[];
}

/**
 * Inline TeX laid out at build time. Lengths are thousandths of the text's em,
 * and y runs down from the baseline.
 */
export interface Formula {
  width: number;
  ascent: number;
  descent: number;
  /** A glyph's own path has y running up. Its size is 1000 unless given. */
  glyphs: [id: string, x: number, y: number, size?: number][];
  rules?: [x: number, y: number, width: number, height: number][];
}

/** SVG path data by glyph id, shared by every formula. */
export type GlyphTable = Record<string, string>;

export type TileRun = { text: string } | { code: string } | { math: Formula };

export interface Tile {
  runs: TileRun[];
  speech: string;
}

export interface Slip {
  value: number;
  why: string;
}

interface QuestionBase {
  /** `<course>.<area>.<problem>.<row>`, rows counting from 1. */
  id: string;
  problemId: string;
  areaId: string;
  lessonId: string;
  skill: number;
  title: string;
  prompt: string;
  /** Markdown whose steps each start with `### `. */
  solution: string;
  takeaway: string;
  figures?: Figures;
  /** Answer tiles that hold TeX or code, by their source text. */
  tiles?: Record<string, Tile>;
}

export interface ChoiceKey {
  type: 'choice';
  options: string[];
  correctIndex: number;
  /** One explanation for each option, empty for the right one. */
  whyWrong: string[];
  shuffle: boolean;
}

export interface OrderKey {
  type: 'order';
  steps: string[];
  /** Why each step comes where it does. */
  reasons: string[];
}

export interface MatchKey {
  type: 'match';
  pairs: { left: string; right: string }[];
  /** Why each pair belongs together. */
  reasons: string[];
}

export type Precision = { decimals: number } | { significant: number };

export interface NumberKey {
  type: 'number';
  answer: number;
  tolerance: number;
  /** The answer as a learner would type it. */
  answerText: string;
  /** Absent when the answer is exact. */
  precision?: Precision;
  unit?: string;
  slips: Slip[];
}

export type AnswerKey = ChoiceKey | OrderKey | MatchKey | NumberKey;

export type Question<Key extends AnswerKey = AnswerKey> = QuestionBase & Key;

export interface MockExamForm {
  id: string;
  courseId: string;
  /** Set on a form that covers one area. */
  areaId?: string;
  questionIds: string[];
  timeLimitMin: number;
}

export interface AreaContent {
  lessons: Lesson[];
  questions: Question[];
}

export interface CourseContent extends AreaContent {
  course: Course;
  areas: KnowledgeArea[];
  examForms: MockExamForm[];
}

export interface LessonOutline {
  id: string;
  title: string;
  /** Each problem's name within its area, and its number of variants. */
  problems: [name: string, variants: number][];
}

export interface AreaOutline {
  id: string;
  title: string;
  lessons: LessonOutline[];
}

export interface CourseOutline extends Course {
  areas: AreaOutline[];
}

/** All that launch reads of the catalogue. */
export interface ContentIndex {
  version: string;
  courses: CourseOutline[];
}
