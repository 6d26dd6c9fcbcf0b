import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import fc from 'fast-check';
import { gradeNumber } from '../../../src/rules/answers';
import { scopeOf } from '../expressions';
import { courseFile } from '../paths';
import {
  built,
  courseOf,
  rewrite,
  save,
  soundArea,
  soundCourse,
  withBomAndCrlf,
  words,
} from '../testing/courses';
import {
  computedChoice,
  FIGURE,
  matchProblem,
  type NumberChange,
  numberKey,
  numberProblem,
  order,
  orderProblem,
  pairs,
  pickProblem,
} from '../testing/problems';
import { compileCourse } from './course';
import { compileNumber } from './numberKey';

// prettier-ignore
const BAD_LINES: [name: string, sound: string, bad: string, cause: RegExp][] = [
  ['text that starts with @', 'takeaway: Remember trial.', 'takeaway: @{a} jars', /reserved character @/],
  ['a colon in plain text', 'takeaway: Remember trial.', 'takeaway: Note: jars', /Nested mappings/],
  ['text that starts with *', 'takeaway: Remember trial.', 'takeaway: *Always*', /needs quotes/],
  ['text cut off by a comment', 'takeaway: Remember trial.', 'takeaway: Use jar #2', /"#2" is cut off/],
  ['a field given twice', 'kind: chain', 'skill: 2', /must be unique/],
  ['an unknown kind', 'kind: chain', 'kind: hard', /recall.*apply.*chain/],
  ['a skill that is no number', 'skill: 1', 'skill: one', /must be a whole number/],
  ['an id with a dot', 'id: trial', 'id: trial.one', /words-with-hyphens/],
  ['an empty text', 'takeaway: Remember trial.', "takeaway: ''", /must not be empty/],
  ['a misspelled field', 'verify: near', 'verfy: near', /Unrecognized key: "verfy"/],
];

for (const [name, sound, bad, cause] of BAD_LINES) {
  test(`${name} is told with its file, line and cause`, async () => {
    const { dir } = save(courseOf(numberProblem('trial')));
    const file = path.join(dir, 'jars.yaml');
    rewrite(file, text => text.replace(sound, bad));
    const lines = fs.readFileSync(file, 'utf8').split('\n');
    const line = lines.findIndex(it => it.includes(bad)) + 1;
    const { faults } = await compileCourse({ dir });
    assert.deepEqual(
      faults.map(it => [it.file, it.line]),
      [[file, line]],
    );
    assert.match(faults[0].cause, cause);
  });
}

test('a build is refused with every fault of every file', async () => {
  const course = courseOf(
    { ...numberProblem('both'), ...order(...'abc') },
    {
      ...numberProblem('digits'),
      ...numberKey({ decimals: '1', significant: '2' }),
    },
  );
  course.areas.push(soundArea('tins'));
  const { dir } = save(course);
  fs.rmSync(path.join(dir, 'tins.yaml'));
  await assert.rejects(
    built({ dir }),
    /jars.yaml:\d+: .*exactly one of: choice.*\n.*not both\n.*tins.yaml: the file is missing/,
  );
});

test('25.0, 0011 and True stay as written, in rows and on tiles', async () => {
  const { dir } = save(
    courseOf({
      ...orderProblem('traps'),
      variants: [{ mass: '25.0', bits: '0011', flag: 'True' }],
      prompt: '@{mass} @{bits} @{flag} @{mass * 2}',
      ...order('25.0', '0011', 'True'),
    }),
  );
  assert.match(
    fs.readFileSync(path.join(dir, 'jars.yaml'), 'utf8'),
    /mass: 25\.0\s+bits: 0011\s+flag: True/,
  );
  const [question] = (await built({ dir })).questions;
  assert.equal(question.prompt, '25.0 0011 True 50');
  assert.equal(question.type, 'order');
  assert.deepEqual(question.steps, ['25.0', '0011', 'True']);
});

test('files saved with a BOM and CRLF give the same build', async () => {
  const prompt = `${words(30)}\n\n\`\`\`python\nif a:\n    print(@{a})\n\`\`\``;
  const { dir } = save(courseOf({ ...numberProblem('lines'), prompt }));
  const before = await built({ dir });
  rewrite(courseFile(dir), withBomAndCrlf);
  rewrite(path.join(dir, 'jars.yaml'), withBomAndCrlf);
  assert.deepEqual(await built({ dir }), before);
});

// prettier-ignore
const NUMBERS: [NumberChange, text: string, tolerance: number][] = [
  [{ answer: '0.1 + 0.2' }, '0.3', 0],
  [{ answer: '-48', unit: 'm' }, '-48', 0],
  [{ answer: '2^32' }, '4294967296', 0],
  [{ answer: '2.5e-9' }, '2.5×10^-9', 0],
  [{ answer: '2 / 3', decimals: '2' }, '0.67', 0.01],
  [{ answer: '1.005', decimals: '2' }, '1.01', 0.01],
  [{ answer: '-12.5', decimals: '0' }, '-13', 1],
  [{ answer: '-0.001', decimals: '1' }, '0.0', 0.1],
  [{ answer: '480', decimals: '1', unit: 'm' }, '480.0', 2.4],
  [{ answer: '4', decimals: '1', unit: 'm' }, '4.0', 0.1],
  [{ answer: '480', decimals: '2', unit: '$' }, '480.00', 0.01],
  [{ answer: '80', decimals: '1', unit: '%' }, '80.0', 0.1],
  [{ answer: '80', decimals: '1', unit: '@{"%"}' }, '80.0', 0.1],
  [{ answer: '12345', significant: '3' }, '12300', 100],
  [{ answer: '9.996', significant: '3' }, '10.0', 0.04998],
  [{ answer: '1.6e-19', significant: '3' }, '1.60×10^-19', 1e-21],
  [{ answer: '6.022e23', significant: '2' }, '6.0×10^23', 1e22],
  [{ answer: '50', decimals: '1', tolerance: '0.05' }, '50.0', 0.05],
  [{ answer: '-50', decimals: '1', tolerance: '2%' }, '-50.0', 1],
];

for (const [change, text, tolerance] of NUMBERS) {
  test(`${JSON.stringify(change)} is ${text} ± ${tolerance}`, async () => {
    const problem = { ...numberProblem('trial'), ...numberKey(change) };
    const [key] = (await built(save(courseOf(problem)))).questions;
    assert.equal(key.type, 'number');
    assert.deepEqual([key.answerText, key.tolerance], [text, tolerance]);
  });
}

test('the app marks the printed answer right at any size and precision', () => {
  const digits = fc.integer({ min: 1, max: 5 });
  fc.assert(
    fc.property(
      fc.integer({ min: -999999, max: 999999 }),
      fc.integer({ min: -30, max: 5 }),
      fc.oneof(
        fc.constant({}),
        fc.record({ decimals: digits }),
        fc.record({ significant: digits }),
      ),
      (mantissa, power, precision) => {
        const source = {
          answer: `${mantissa}e${power}`,
          slips: [],
          ...precision,
        };
        const { key } = compileNumber(source, scopeOf({}));
        assert.equal(gradeNumber(key.answerText, key), 'correct');
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('a built question holds its ids, its row and nothing of the source', async () => {
  const { questions } = await built(save(courseOf(numberProblem('count'))));
  assert.deepEqual(questions[1], {
    id: 'depots.jars.count.2',
    problemId: 'depots.jars.count',
    areaId: 'depots.jars',
    lessonId: 'depots.jars.one',
    skill: 1,
    title: 'About count',
    prompt: 'Depot count has 4 crates of 9 jars. How many jars is that?',
    type: 'number',
    answer: 36,
    tolerance: 0,
    answerText: '36',
    slips: [{ value: 13, why: 'count adds.' }],
    solution:
      '### Count the crates\n\nThey are all alike.\n\n### Count one crate\n\nIt is full.\n\n### Multiply\n\n$$4 \\times 9 = 36$$',
    takeaway: 'Remember count.',
  });
});

test('lessons are numbered through the course and list every question', async () => {
  const areas = [soundArea('jars'), soundArea('tins')];
  const content = await built(save(soundCourse({ areas, free: 'true' })));
  const { course, lessons, questions } = content;
  assert.deepEqual(course, {
    id: 'depots',
    title: 'Depots',
    field: 'maths',
    isFree: true,
    hasMockExams: false,
    order: 1,
  });
  assert.deepEqual(content.examForms, []);
  assert.deepEqual(content.areas[1], {
    id: 'depots.tins',
    courseId: 'depots',
    title: 'All about tins',
  });
  assert.deepEqual(lessons[3], {
    id: 'depots.tins.one',
    courseId: 'depots',
    areaId: 'depots.tins',
    order: 4,
    title: 'Lesson one',
    teachingCards: areas[1].lessons[0].cards,
    questionIds: questions.map(it => it.id).filter(id => /tins-one/.test(id)),
  });
});

test('the right option moves about, and only it has no explanation', async () => {
  const problems = [...'abcdefgh'].map(id => computedChoice(id));
  const { questions } = await built(
    save(courseOf(...problems, pickProblem('ice'))),
  );
  const keys = questions.filter(it => it.type === 'choice');
  assert.deepEqual(
    keys.map(it => it.options[it.correctIndex]),
    [
      ...problems.flatMap(() => ['24 jars', '36 jars', '42 jars']),
      'It melts',
      'It stays',
    ],
  );
  assert.equal(new Set(keys.map(it => it.correctIndex)).size, 4);
  for (const { whyWrong, correctIndex } of keys) {
    assert.equal(whyWrong[correctIndex], '');
    assert.equal(whyWrong.filter(Boolean).length, 3);
  }
});

test('figures become images, and only TeX and code become tiles', async () => {
  const change = { figures: [FIGURE], ...pairs('$x^2$', '`x`', 'plain') };
  const course = courseOf({ ...matchProblem('drawn'), ...change });
  const [{ prompt, figures = {}, tiles = {} }] = (await built(save(course)))
    .questions;
  const [[key, svg]] = Object.entries(figures);
  assert.equal(prompt.split('\n\n')[1], `![${FIGURE.alt}](figure:${key})`);
  assert.match(svg, /^<svg/);
  assert.deepEqual(Object.keys(tiles), ['$x^2$', '`x`']);
});
