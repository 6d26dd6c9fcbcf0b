import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { compileOrThrow } from '../compile/course';
import type { CompiledArea } from '../compile/types';
import type { Fault } from '../faults';
import { check } from '../jobs';
import type { Target } from '../paths';
import { publishCourse } from '../publish';
import { releasedFile } from '../released';
import { statsTable } from '../stats';
import {
  courseOf,
  rewrite,
  save,
  saveAnswers,
  solve,
  soundCourse,
  withBomAndCrlf,
} from '../testing/courses';
import {
  FIGURE,
  lastStep,
  matchProblem,
  numberKey,
  numberProblem,
  orderProblem,
  pickProblem,
  type Problem,
  writtenChoice,
} from '../testing/problems';
import { gradeArea } from './grade';
import { answersFile, labelOf, readMarks } from './marks';
import { printQuestion, quizQuestions } from './paper';

/** Every row is asked, and the keys are 24, 36 and 42. */
const TABLE: Problem = {
  ...numberProblem('table'),
  verify: undefined,
  unverified: 'It is read from a table.',
};

const areaAt = async (target: Target): Promise<CompiledArea> =>
  (await compileOrThrow(target)).areas[0];

const areaOf = (...problems: Problem[]): Promise<CompiledArea> =>
  areaAt(save(courseOf(...problems)));

const paperOf = (area: CompiledArea): string =>
  quizQuestions(area).map(printQuestion).join('\n');

const causes = (faults: Fault[]): string[] => faults.map(it => it.cause);

function grade(
  area: CompiledArea,
  ...lines: string[]
): ReturnType<typeof gradeArea> {
  saveAnswers(area, lines);
  return gradeArea(area);
}

test('the quiz asks one row of a verified problem, and every row of a pick or unverified one', async () => {
  const area = await areaOf(numberProblem('count'), pickProblem('ice'), TABLE);
  assert.match(
    quizQuestions(area).map(labelOf).sort().join(' '),
    /^count.[123] ice.1 ice.2 table.1 table.2 table.3$/,
  );
});

test('the quiz prints what a learner sees, and no key', async () => {
  const key = numberKey({ decimals: '1', unit: 'jars' });
  const area = await areaOf(
    { ...TABLE, ...key, figures: [FIGURE] },
    pickProblem('ice'),
  );
  const printed = quizQuestions(area).map(printQuestion).sort();
  assert.equal(
    printed[0],
    '## ice.1 (choice)\nWhat does ice do in the warm depot ice?\nA) It melts\nB) It stays\nC) It burns\nD) It rusts',
  );
  assert.equal(
    printed[2],
    '## table.1 (decimals: 1, in jars)\nDepot table has 3 crates of 8 jars. How many jars is that?\n\n[Figure: A leads to B.]',
  );
});

test('steps and pairs are never printed solved', async () => {
  const problems = [...'abcdefghijkl'].map((id, at) =>
    (at % 2 ? orderProblem : matchProblem)(id),
  );
  const area = await areaOf(...problems);
  assert.doesNotMatch(paperOf(area), /waits its turn|It holds|Remember/);
  const { marks } = grade(area, ...problems.map(it => `${it.id}.1: ABC`));
  assert.equal(marks.disagreed.length, problems.length);
});

test('letters read from the printed quiz agree with the key', async () => {
  const area = await areaOf(
    writtenChoice('gate'),
    orderProblem('day'),
    matchProblem('bays'),
  );
  const lines = paperOf(area).split('\n');
  const letters = (...texts: string[]): string =>
    texts
      .map(text => lines.find(it => it.includes(`) ${text}`))?.[0])
      .join(', ');
  saveAnswers(area, [
    `gate.1: ${letters('It opens').toLowerCase()}`,
    `day.1: ${letters('Unlock', 'Load', 'Leave')}`,
    `bays.1: ${letters('Jam', 'Tea', 'Oil')}`,
  ]);
  rewrite(answersFile(area), withBomAndCrlf);
  assert.deepEqual(gradeArea(area), {
    marks: {
      agreed: ['gate.1', 'day.1', 'bays.1'],
      disagreed: [],
      flagged: [],
    },
    faults: [],
  });
  assert.equal(paperOf(area), '');
});

test('flags and disagreements are recorded with their findings', async () => {
  const area = await areaOf(TABLE);
  grade(
    area,
    'table.1: 48/2 # Easy: see #1',
    'table.2: 13',
    'table.3: ? # No data',
  );
  const open = (question: string, finding: string): object => ({
    question,
    finding,
    resolution: '',
  });
  assert.deepEqual(readMarks(area), {
    agreed: ['table.1'],
    flagged: [open('table.1', 'Easy: see #1')],
    disagreed: [
      open('table.2', 'Answered 13; the key was 36.'),
      open('table.3', 'Answered ?; the key was 42. No data'),
    ],
  });
});

test('unreadable and missing answers are told, and can be given later', async () => {
  const area = await areaOf(TABLE, pickProblem('ice'), orderProblem('day'));
  assert.deepEqual(causes(gradeArea(area).faults), ['no answers yet']);
  const { marks, faults } = grade(
    area,
    'table.1: lots',
    'table.2 is 36',
    'ice.1: E',
    'ice.2: AB',
    'day.1: AB',
  );
  assert.deepEqual(marks, { agreed: [], disagreed: [], flagged: [] });
  assert.deepEqual(
    faults.map(it => `${it.subject} ${it.cause}`),
    [
      'table.1 cannot read "lots"',
      'table.2 has no answer',
      'table.3 has no answer',
      'ice.1 cannot read "E"',
      'ice.2 cannot read "AB"',
      'day.1 cannot read "AB"',
    ],
  );
  assert.deepEqual(grade(area, 'table.1: 24').marks.agreed, ['table.1']);
});

test('a regrade never changes a mark', async () => {
  const area = await areaOf(TABLE);
  const first = grade(area, 'table.1: 24 # Hm', 'table.2: 13', 'table.3: 42');
  assert.deepEqual(first.marks.agreed, ['table.1', 'table.3']);
  assert.deepEqual(grade(area, 'table.1: 0', 'table.2: 36'), first);
  assert.deepEqual(readMarks(area), first.marks);
});

test('a published course without its second solve fails the checks', async () => {
  const { faults } = await check(save(soundCourse({ draft: 'false' })));
  assert.match(causes(faults).join(), /18 questions have had no second solve/);
});

test('a release waits for the second solve and every resolution', async () => {
  const course = soundCourse();
  course.areas[0].lessons[0].problems.push(TABLE);
  const { dir } = save(course);
  const refusals = async (): Promise<string[]> =>
    causes(await publishCourse(dir));
  assert.deepEqual(await refusals(), ['21 questions have had no second solve']);

  grade(await areaAt({ dir }), 'table.1: 0', 'table.2: 36 # Too easy');
  await solve({ dir });
  assert.deepEqual(await refusals(), [
    'table.1 has no resolution',
    'table.2 has no resolution',
  ]);
  assert.equal(fs.existsSync(releasedFile(dir)), false);
  assert.equal((await compileOrThrow({ dir })).source.draft, true);

  rewrite(path.join(dir, 'second-solve/jars.marks.yml'), text =>
    text.replaceAll("resolution: ''", 'resolution: Reworded.'),
  );
  await solve({ dir });
  assert.deepEqual(await refusals(), []);
  assert.equal((await compileOrThrow({ dir })).source.draft, false);
});

test('stats count what was verified, checked, skipped and exempted', async () => {
  const target = save(
    courseOf(
      numberProblem('count'),
      TABLE,
      { ...writtenChoice('gate'), ...lastStep('$x = y$'), figures: [FIGURE] },
      { ...pickProblem('ice'), ...lastStep('$1 + 1 = 3$', 'deliberate') },
      orderProblem('day'),
    ),
  );
  grade(await areaAt(target), 'table.1: 24 # Hm', 'table.2: 36', 'table.3: 0');
  assert.deepEqual((await check(target)).counts, {
    areas: 1,
    problems: 5,
    questions: 10,
    choice: 2,
    order: 1,
    match: 0,
    number: 2,
    steps: 15,
    figures: 1,
    verified: 1,
    unverified: 1,
    checked: 6,
    skipped: 1,
    exempted: 2,
    agreed: 2,
    disagreed: 1,
    flagged: 1,
  });
});

test('the stats table adds courses up, an unreadable one as nothing', () => {
  const table = statsTable([
    ['broken', {}],
    ['docks', { problems: 2, steps: 8 }],
    ['mills', { problems: 8, steps: 24 }],
  ]);
  assert.deepEqual(table.split('\n'), [
    'course problems steps',
    'broken        0   0.0',
    'docks         2   4.0',
    'mills         8   3.0',
    'all 3        10   3.2',
  ]);
});
