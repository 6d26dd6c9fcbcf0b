import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { stringify } from 'yaml';
import type { z } from 'zod';
import type { CourseContent } from '../../../src/types/content';
import { compileOrThrow } from '../compile/course';
import { contentOf } from '../compile/output';
import type { CompiledArea } from '../compile/types';
import { courseFile, type Target } from '../paths';
import type { areaSchema, courseSchema } from '../schema';
import { gradeArea } from '../secondSolve/grade';
import { answersFile, labelOf } from '../secondSolve/marks';
import { printKey, quizQuestions } from '../secondSolve/paper';
import {
  computedChoice,
  type Maker,
  matchProblem,
  numberProblem,
  orderProblem,
  type Problem,
} from './problems';

type Settings = z.input<typeof courseSchema>;
export type Area = z.input<typeof areaSchema> & Settings['areas'][number];
export type Course = Omit<Settings, 'areas'> & { areas: Area[] };

const LESSON: Maker[] = [
  orderProblem,
  matchProblem,
  numberProblem,
  computedChoice,
  numberProblem,
  computedChoice,
];

const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'cometry-content-'));
process.on('exit', () => fs.rmSync(scratch, { recursive: true }));

export const tempFolder = (): string => fs.mkdtempSync(scratch + path.sep);

export const words = (count: number): string => 'word '.repeat(count).trim();

/** Its problems are named by area, lesson and place: `jars-one-a`. */
export function soundArea(id: string, makers = LESSON): Area {
  return {
    id,
    title: `All about ${id}`,
    skills: [...'abcdef'].map(letter => `Skill ${letter}`),
    lessons: ['one', 'two', 'three'].map(lesson => ({
      id: lesson,
      title: `Lesson ${lesson}`,
      cards: ['Idea', 'Rule'].map(title => ({ title, text: words(40) })),
      problems: makers.map((make, at) => ({
        ...make(`${id}-${lesson}-${'abcdefgh'[at]}`),
        skill: String((at % 6) + 1),
      })),
    })),
  };
}

/** A draft that passes every check. */
export function soundCourse(change: Partial<Course> = {}): Course {
  return {
    draft: 'true',
    title: 'Depots',
    field: 'maths',
    order: '1',
    areas: [soundArea('jars')],
    ...change,
  };
}

/** A course of only these problems, so too thin to pass as a whole. */
export function courseOf(...problems: Problem[]): Course {
  const area = soundArea('jars');
  area.lessons = [{ ...area.lessons[0], problems }];
  return soundCourse({ areas: [area] });
}

export function save(
  course: Course,
  dir = path.join(tempFolder(), 'depots'),
): Target {
  // Failsafe leaves 25.0 and True unquoted, as an author would.
  const write = (file: string, data: object): void =>
    fs.writeFileSync(
      file,
      stringify(data, { schema: 'failsafe', aliasDuplicateObjects: false }),
    );
  fs.mkdirSync(dir, { recursive: true });
  const areas = course.areas.map(({ skills, lessons, ...entry }) => {
    write(path.join(dir, `${entry.id}.yaml`), { skills, lessons });
    return entry;
  });
  write(courseFile(dir), { ...course, areas });
  return { dir };
}

export function rewrite(file: string, change: (text: string) => string): void {
  fs.writeFileSync(file, change(fs.readFileSync(file, 'utf8')));
}

export const withBomAndCrlf = (text: string): string =>
  `\uFEFF${text.replaceAll('\n', '\r\n')}`;

/** A course's JSON as the app reads it. */
export async function built(target: Target): Promise<CourseContent> {
  return JSON.parse(JSON.stringify(contentOf(await compileOrThrow(target))));
}

export function saveAnswers(area: CompiledArea, lines: string[]): void {
  fs.mkdirSync(path.dirname(answersFile(area)), { recursive: true });
  fs.writeFileSync(answersFile(area), lines.join('\n'));
}

/** Gives a course a second solve that agrees with every open question. */
export async function solve(target: Target): Promise<void> {
  for (const area of (await compileOrThrow(target)).areas) {
    saveAnswers(
      area,
      quizQuestions(area).map(it => `${labelOf(it)}: ${printKey(it)}`),
    );
    gradeArea(area);
  }
}
