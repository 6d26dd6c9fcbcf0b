import assert from 'node:assert/strict';
import fs from 'node:fs';
import { test } from 'node:test';
import index from '../../assets/content/index.json';
import { builtCourse } from '../../dev/driver/learner';
import { catalogueSize } from '../../src/catalogue/size';
import { lessonQueue } from '../../src/rules/lessons';

const size = catalogueSize(index.courses);

test('the app holds the whole catalogue', () => {
  assert.equal(size.courses, 64);
  assert.equal(size.areas, 522);
  assert.ok(size.problems >= 8100, `${size.problems} problems`);
  assert.ok(size.questions > 13_000, `${size.questions} questions`);
});

test('the README gives the true counts', () => {
  const counts = `${size.courses} courses, ${
    size.areas
  } knowledge areas and ${size.questions.toLocaleString(
    'en-US',
  )} questions, from ${size.problems.toLocaleString('en-US')} problems`;

  assert.ok(fs.readFileSync('README.md', 'utf8').includes(counts), counts);
});

for (const { id, areas } of index.courses) {
  test(`four plays of each lesson of ${id} ask all its questions`, () => {
    const asked = areas
      .flatMap(area => area.lessons)
      .flatMap(lesson => [0, 1, 2, 3].flatMap(it => lessonQueue(lesson, it)));

    assert.deepEqual(
      new Set(asked),
      new Set(builtCourse(id).questions.map(it => it.id)),
    );
  });
}
