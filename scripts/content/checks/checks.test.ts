import assert from 'node:assert/strict';
import path from 'node:path';
import { describe, test } from 'node:test';
import { describeFault } from '../faults';
import { courseFile, type Target } from '../paths';
import { publishCourse } from '../publish';
import { readReleased, releasedFile } from '../released';
import {
  type Course,
  courseOf,
  rewrite,
  save,
  solve,
  soundArea,
  soundCourse,
  withBomAndCrlf,
} from '../testing/courses';
import { FAULTY_COURSES } from '../testing/faultyCourses';
import { FAULTY_PROBLEMS, run, TRACE } from '../testing/faultyProblems';
import {
  type Change,
  lastStep,
  type Maker,
  matchProblem,
  numberProblem,
  options,
  order,
  orderProblem,
  pairs,
  pickProblem,
  writtenChoice,
} from '../testing/problems';
import { checkCourse } from './index';

async function report(target: Target): Promise<string> {
  return (await checkCourse(target)).faults.map(describeFault).join('\n');
}

async function causesOf(make: Maker, change: Change): Promise<string[]> {
  const target = save(courseOf({ ...make('trial'), ...change }));
  const { course, faults } = await checkCourse(target);
  assert.equal(course?.areas.length, 1, faults[0].cause);
  return faults.filter(it => it.subject === 'trial').map(it => it.cause);
}

test('a sound course has no faults, even as exam preparation', async () => {
  assert.equal(await report(save(soundCourse())), '');
  assert.equal(await report(save(soundCourse({ examPrep: 'true' }))), '');
});

for (const [group, cases] of Object.entries(FAULTY_PROBLEMS)) {
  describe(group, () => {
    for (const [name, make, change, cause] of cases) {
      test(`${name} fails, for that cause alone`, async () => {
        const causes = await causesOf(make, change);
        assert.notDeepEqual(causes, []);
        causes.forEach(it => assert.match(it, cause));
      });
    }
  });
}

// prettier-ignore
const SOUND_PROBLEMS: [string, Maker, Change][] = [
  ['a written choice with no route', writtenChoice, {}],
  ['a key that says why it is unverified', numberProblem, { verify: undefined, unverified: 'It is from a table.' }],
  ['a number that Python prints', numberProblem, run({ python: 'print(sum([@{b}] * @{a}))' })],
  ['an option that the prompt prints', writtenChoice, { prompt: TRACE, ...options('`aa`', '`a2`', '`a a`', '`a`'), ...run({ python: 'prompt' }) }],
  ['output that ends in an exception', writtenChoice, { ...options('`3` then `KeyError`', '`3`', '`KeyError`', 'Nothing'), ...run({ python: 'print(3)\n{}[0]' }) }],
  ['an order that Python prints', orderProblem, { ...order(...'abc'), ...run({ python: 'for it in "abc": print(it)' }) }],
  ['pairs that SQL gives', matchProblem, { ...pairs(...'123'), ...run({ sql: 'VALUES (1), (2), (3)' }) }],
  ['a line that is wrong on purpose', numberProblem, lastStep('$2 + 2 = 5$', 'deliberate')],
  ['a rounded line', numberProblem, lastStep('$10 / 3 \\approx 3.33$')],
  ['code that would be a blemish in prose', writtenChoice, { prompt: 'Why is `1x + -3` not `NaN`?' }],
  ['a letter for an option in a fixed order', pickProblem, lastStep('So option C is out.')],
  ['a column of bit strings that differ in leading zeros', matchProblem, pairs('0011', '011', '11')],
];

for (const [name, make, change] of SOUND_PROBLEMS) {
  test(`${name} passes`, async () => {
    assert.deepEqual(await causesOf(make, change), []);
  });
}

for (const [name, spoil, cause] of FAULTY_COURSES) {
  test(`a course with ${name} fails`, async () => {
    const course = soundCourse();
    spoil(course.areas[0], course);
    assert.match(await report(save(course)), cause);
  });
}

test('a course or area is checked apart from a broken neighbor', async () => {
  const { dir } = save(soundCourse());
  const areas = [soundArea('jars'), soundArea('tins')];
  const broken = save(soundCourse({ areas }), path.join(dir, '../broken'));
  rewrite(path.join(broken.dir, 'tins.yaml'), () => 'lessons: [');
  assert.match(await report(broken), /tins\.yaml:1/);
  assert.equal(await report({ dir }), '');
  assert.equal(await report({ ...broken, area: 'jars' }), '');
  assert.match(await report({ dir, area: 'tins' }), /lists no area tins/);
});

describe('a published course', () => {
  async function published(): Promise<{ course: Course; dir: string }> {
    const course = soundCourse({ exam: { minutes: '9', types: ['choice'] } });
    course.areas[0].examQuestions = '3';
    const { dir } = save(course);
    await solve({ dir });
    assert.deepEqual(await publishCourse(dir), []);
    return { course: { ...course, draft: undefined }, dir };
  }

  test('loses an id only by withdrawing it', async () => {
    const { course, dir } = await published();
    assert.equal(await report({ dir }), '');
    course.areas[0].lessons[0].problems.splice(2, 1);
    course.withdrawn = ['depots.jars.jars-one'];
    assert.match(
      await report(save(course, dir)),
      /released\.json: depots.jars.jars-one-c.3 was released and has gone/,
    );
    course.withdrawn = ['depots.jars.jars-one-c'];
    assert.equal(await report(save(course, dir)), '');
  });

  test('cannot leave a withdrawn question in an exam form', async () => {
    const { course, dir } = await published();
    course.areas[0].lessons[0].problems.pop();
    course.withdrawn = ['depots.jars.jars-one-f'];
    assert.match(
      await report(save(course, dir)),
      /depots.exam-\d holds depots.jars.jars-one-f.2, which has gone/,
    );
  });

  test('is released again after it gains a problem', async () => {
    const { course, dir } = await published();
    const { ids } = readReleased(dir);
    course.areas[0].lessons[0].problems.push(orderProblem('extra'));
    await solve(save(course, dir));
    assert.match(await report({ dir }), /1 ids are not recorded yet/);
    assert.deepEqual(await publishCourse(dir), []);
    assert.deepEqual(readReleased(dir).ids, [...ids, 'depots.jars.extra.1']);
  });

  test('is released again after it gains an exam form', async () => {
    const { course, dir } = await published();
    course.exam = {
      minutes: '9',
      types: ['choice', 'number'],
      areaForms: 'true',
    };
    assert.match(await report(save(course, dir)), /1 ids are not recorded yet/);
  });

  test('can be released from files with a BOM and CRLF', async () => {
    const { dir } = await published();
    rewrite(courseFile(dir), text => withBomAndCrlf(`draft: true\n${text}`));
    rewrite(releasedFile(dir), withBomAndCrlf);
    assert.deepEqual(await publishCourse(dir), []);
    assert.equal((await checkCourse({ dir })).course?.source.draft, false);
  });
});
