import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';
import { areaIdOf, problemIdOf, rowOf } from '../../src/rules/ids';
import type { ContentIndex, Question } from '../../src/types/content';
import { buildContent } from './build';
import { compileOrThrow } from './compile/course';
import { idsOf } from './compile/output';
import { CONTENT_DIR, targetOf } from './paths';
import { addReleased } from './released';
import {
  built,
  type Course,
  courseOf,
  save,
  soundArea,
  soundCourse,
  tempFolder,
} from './testing/courses';
import {
  computedChoice,
  type Maker,
  numberProblem,
  options,
  writtenChoice,
} from './testing/problems';

test('a build does only the work that changes call for', async t => {
  const [content, out] = [tempFolder(), tempFolder()];
  const build = (): Promise<string[]> => buildContent(content, out);
  const read = (name: string): string =>
    fs.readFileSync(path.join(out, name), 'utf8');
  const list = (name: string): string[] => fs.readdirSync(path.join(out, name));
  const index = (): ContentIndex => JSON.parse(read('index.json'));
  const problem = { ...writtenChoice('gate'), ...options('$x$', ...'abc') };
  const put = (id: string, change: Partial<Course>): unknown =>
    save(
      { ...courseOf(problem), draft: 'false', ...change },
      path.join(content, id),
    );

  await t.test(
    'it builds published courses and leaves drafts out',
    async () => {
      put('docks', { order: '2' });
      put('mills', { order: '1' });
      put('sheds', { draft: 'true', areas: [] });
      assert.deepEqual(await build(), ['docks', 'mills']);
      assert.deepEqual(
        JSON.parse(read('courses/docks.json')),
        await built({ dir: path.join(content, 'docks') }),
      );
      const { courses } = index();
      assert.deepEqual(
        courses.map(it => it.id),
        ['mills', 'docks'],
      );
      assert.deepEqual(courses[0].areas[0].lessons, [
        { id: 'mills.jars.one', title: 'Lesson one', problems: [['gate', 1]] },
      ]);
      assert.match(
        JSON.parse(read('parts/titles.json')).json,
        /"mills.jars.gate":"About gate"/,
      );
      assert.notEqual(read('glyphs.json'), '{}');
      assert.deepEqual(
        read('loaders.js')
          .match(/(?<=parts\/)[\w.]+/g)
          ?.sort(),
        list('parts'),
      );
    },
  );

  await t.test(
    'it skips unchanged courses and rebuilds a changed one',
    async () => {
      const before = index();
      assert.deepEqual(await build(), []);
      assert.deepEqual(index(), before);
      put('mills', { title: 'Windmills' });
      assert.deepEqual(await build(), ['mills']);
      assert.equal(index().courses[0].title, 'Windmills');
      assert.notEqual(index().version, before.version);
      assert.equal(list('summaries').length, 2);
    },
  );

  await t.test(
    'it removes the output of courses that go, down to the last',
    async () => {
      fs.rmSync(path.join(content, 'docks'), { recursive: true });
      await build();
      assert.deepEqual(list('courses'), ['mills.json']);
      assert.doesNotMatch(
        read('loaders.js') + read('parts/titles.json') + list('parts'),
        /docks/,
      );
      put('mills', { draft: 'true' });
      await build();
      assert.deepEqual([...list('courses'), ...list('summaries')], []);
      assert.deepEqual(index().courses, []);
    },
  );
});

test('a command takes a course or area by id or by path', () => {
  const dir = path.join(CONTENT_DIR, 'docks');
  for (const name of ['docks', 'content/docks/', 'content/docks/course.yaml']) {
    assert.deepEqual(targetOf(name), { dir, area: undefined });
  }
  for (const name of ['docks.jars', 'docks.jars.gate.1', `${dir}/jars.yaml`]) {
    assert.deepEqual(targetOf(name), { dir, area: 'jars' });
  }
});

describe('exam forms', () => {
  function examCourse(
    counts: Record<string, number>,
    exam: Partial<Course['exam']> = {},
    makers?: Maker[],
  ): Course {
    return soundCourse({
      exam: { minutes: '21', types: ['choice', 'number'], ...exam },
      areas: Object.entries(counts).map(([id, count]) => ({
        ...soundArea(id, makers),
        examQuestions: String(count),
      })),
    });
  }

  async function papers(course: Course): Promise<Question[][]> {
    const { examForms, questions } = await built(save(course));
    return examForms.map(form =>
      questions.filter(it => form.questionIds.includes(it.id)),
    );
  }

  const choicesIn = (paper: Question[]): number =>
    paper.filter(it => it.type === 'choice').length;

  test('two full forms follow the counts by area and share no problem', async () => {
    const { course, examForms } = await built(
      save(examCourse({ jars: 5, tins: 2 })),
    );
    assert.equal(course.hasMockExams, true);
    assert.deepEqual(
      examForms.map(it => it.id),
      ['depots.exam-1', 'depots.exam-2'],
    );
    for (const { questionIds, timeLimitMin } of examForms) {
      const counts = ['depots.jars', 'depots.tins'].map(
        area => questionIds.filter(id => areaIdOf(id) === area).length,
      );
      assert.deepEqual(counts, [5, 2]);
      assert.equal(timeLimitMin, 21);
    }
    const asked = examForms.flatMap(it => it.questionIds).map(problemIdOf);
    assert.equal(new Set(asked).size, 14);
  });

  test("a form holds only the exam's types", async () => {
    const forms = await papers(examCourse({ jars: 3 }, { types: ['number'] }));
    assert.deepEqual(
      forms.flat().map(it => it.type),
      Array(6).fill('number'),
    );
  });

  test("both forms have the exam's mix, though areas split unevenly", async () => {
    const makers = [numberProblem, ...Array<Maker>(4).fill(computedChoice)];
    const counts = { jars: 2, tins: 4, kegs: 2, bags: 4 };
    const forms = await papers(
      examCourse(counts, { choicePercent: '75' }, makers),
    );
    assert.deepEqual(forms.map(choicesIn), [9, 9]);
  });

  test('an area short of one type fills its share with the other', async () => {
    for (const choicePercent of ['0', '100']) {
      const forms = await papers(examCourse({ jars: 5 }, { choicePercent }));
      assert.deepEqual(
        forms.map(it => it.length),
        [5, 5],
      );
    }
  });

  test("forms take each lesson's last problems, easier first, in a later row", async () => {
    const { examForms } = await built(save(examCourse({ jars: 3 })));
    const endings = examForms.map(it =>
      it.questionIds.map(id => id.slice(-3)).join(' '),
    );
    assert.deepEqual(endings.sort(), ['e.2 e.2 f.2', 'e.2 f.2 f.2']);
  });

  test('a problem with one row is asked in that row', async () => {
    const forms = await papers(examCourse({ jars: 1 }, {}, [writtenChoice]));
    assert.deepEqual(
      forms.flat().map(it => rowOf(it.id)),
      [1, 1],
    );
  });

  test("an area form asks ten different problems at the exam's pace", async () => {
    const course = examCourse({ jars: 5, tins: 2 }, { areaForms: 'true' });
    const forms = (await built(save(course))).examForms.filter(it => it.areaId);
    assert.deepEqual(
      forms.map(it => it.id),
      ['depots.jars.exam', 'depots.tins.exam'],
    );
    for (const { areaId, questionIds, timeLimitMin } of forms) {
      assert.deepEqual(questionIds.map(areaIdOf), Array(10).fill(areaId));
      assert.deepEqual(questionIds.map(rowOf), Array(10).fill(3));
      assert.equal(new Set(questionIds.map(problemIdOf)).size, 10);
      assert.equal(timeLimitMin, (21 / 7) * 10);
    }
  });

  test('a released form keeps its questions when problems are added', async () => {
    const course = examCourse({ jars: 3 }, { areaForms: 'true' });
    const { dir } = save(course);
    const { examForms } = await built({ dir });
    addReleased(dir, idsOf(await compileOrThrow({ dir })));
    course.areas[0].lessons[0].problems.push(numberProblem('hardest'));
    assert.notDeepEqual((await built(save(course))).examForms, examForms);
    assert.deepEqual((await built(save(course, dir))).examForms, examForms);
  });
});
