import { z } from 'zod';
import { FIELDS } from '../../src/types/content';
import type { Row } from './expressions';
import { FIGURE_KINDS } from './figures';

// The YAML is read with the failsafe schema, so every scalar arrives as text.
const text = z.string().trim().min(1, 'must not be empty');
const line = text.refine(value => !value.includes('\n'), 'must be one line');
const name = z
  .string()
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'must be lower-case words-with-hyphens');
const whole = z
  .string()
  .regex(/^\d+$/, 'must be a whole number')
  .transform(Number);
const flag = z.stringbool();

function oneOf(keys: readonly string[]): [(value: object) => boolean, string] {
  return [
    value => keys.filter(key => key in value).length === 1,
    `needs exactly one of: ${keys.join(', ')}`,
  ];
}

const rowValue: z.ZodType<Row[string]> = z.lazy(() =>
  z.union([z.string(), z.array(rowValue)], 'must be a value or a list'),
);

const figure = z
  .strictObject({
    alt: text,
    plot: text.optional(),
    diagram: text.optional(),
    circuit: text.optional(),
    graph: text.optional(),
    molecule: text.optional(),
  })
  .refine(...oneOf(FIGURE_KINDS));

const passage = z.strictObject({
  title: line,
  text,
  figures: z.array(figure).default([]),
  unchecked: z
    .enum(['boolean', 'modular', 'notation', 'deliberate'])
    .optional(),
});

const option = z.strictObject({
  text: line.optional(),
  value: text.optional(),
});
const wrongOption = option.extend({ why: text });

const choice = z
  .strictObject({
    show: line.default('@{it}'),
    shuffle: flag.default(true),
    right: z
      .preprocess(it => (typeof it === 'string' ? { text: it } : it), option)
      .optional(),
    wrong: z.array(wrongOption).default([]),
    pick: text.optional(),
    options: z.array(wrongOption.extend({ id: text })).default([]),
  })
  .refine(...oneOf(['right', 'pick']))
  .refine(
    it => (it.pick ? it.wrong : it.options).length === 0,
    'takes either right and wrong, or pick and options',
  );

const number = z
  .strictObject({
    answer: text,
    decimals: whole.optional(),
    significant: whole.optional(),
    tolerance: text.optional(),
    unit: line.optional(),
    slips: z.array(z.strictObject({ value: text, why: text })).min(1),
  })
  .refine(
    it => it.decimals === undefined || it.significant === undefined,
    'takes decimals or significant, not both',
  );

export const QUESTION_TYPES = ['choice', 'order', 'match', 'number'] as const;
export const LANGUAGES = ['python', 'sql', 'java'] as const;

export const problemSchema = z
  .strictObject({
    id: name,
    title: line,
    skill: whole,
    kind: z.enum(['recall', 'apply', 'chain']).default('apply'),
    variants: z.array(z.record(z.string(), rowValue)).min(1).default([{}]),
    let: z.record(z.string(), text).default({}),
    prompt: text,
    figures: z.array(figure).default([]),
    choice: choice.optional(),
    order: z.array(z.strictObject({ text: line, why: text })).optional(),
    match: z
      .array(z.strictObject({ left: line, right: line, why: text }))
      .optional(),
    number: number.optional(),
    verify: text.optional(),
    run: z
      .partialRecord(z.enum(LANGUAGES), text)
      .refine(...oneOf(LANGUAGES))
      .optional(),
    unverified: text.optional(),
    steps: z.array(passage).min(2).max(7),
    takeaway: text,
  })
  .refine(...oneOf(QUESTION_TYPES));

export const areaSchema = z.strictObject({
  skills: z.array(line).min(1),
  lessons: z.array(
    z.strictObject({
      id: name,
      title: line,
      cards: z.array(passage),
      problems: z.array(problemSchema),
    }),
  ),
});

export const courseSchema = z.strictObject({
  title: line,
  field: z.enum(FIELDS),
  order: whole,
  free: flag.default(false),
  draft: flag.default(false),
  examPrep: flag.default(false),
  exam: z
    .strictObject({
      minutes: whole,
      types: z.array(z.enum(QUESTION_TYPES)).min(1),
      choicePercent: whole.optional(),
      areaForms: flag.default(false),
    })
    .optional(),
  areas: z.array(
    z.strictObject({
      id: name,
      title: line,
      figures: flag.default(false),
      examQuestions: whole.default(0),
    }),
  ),
  withdrawn: z.array(text).default([]),
});

export type FigureSource = z.infer<typeof figure>;
export type PassageSource = z.infer<typeof passage>;
export type ChoiceSource = z.infer<typeof choice>;
export type NumberSource = z.infer<typeof number>;
export type ProblemSource = z.infer<typeof problemSchema>;
export type CourseSource = z.infer<typeof courseSchema>;
export type AreaEntry = CourseSource['areas'][number];
