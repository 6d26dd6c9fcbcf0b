import fc from 'fast-check';
import { testContent } from '../../test/support/content';
import { starsFor, withLessonFinished } from './lessons';
import { withAttempt } from './mastery';
import { coursePath } from './path';
import { nameFault } from './profile';
import { emptyDay, payReward } from './rewards';

test('mastery counts the last 20 attempts', () => {
  fc.assert(
    fc.property(
      fc.array(fc.boolean(), { minLength: 1, maxLength: 50, size: 'max' }),
      results => {
        const last = results.slice(-20);
        const correct = last.filter(Boolean).length;
        expect(
          results.reduce(
            (before, right) => withAttempt(before, 'a', right),
            undefined,
          ),
        ).toMatchObject({
          seen: last.length,
          correct,
          mastery: correct / last.length,
        });
      },
    ),
  );
});

test("a date's goal gems come once, however the goal changes", () => {
  fc.assert(
    fc.property(
      fc.array(
        fc.tuple(fc.constantFrom(0, 2, 10), fc.constantFrom(10, 20, 30, 50)),
      ),
      awards => {
        let state = {
          wallet: { xpTotal: 0, gems: 0, streakFreezes: 0 },
          day: emptyDay('2027-03-10'),
        };
        let met = false;
        for (const [xp, goal] of awards) {
          met ||= state.wallet.xpTotal + xp >= goal;
          state = payReward(state.wallet, state.day, { xp, gems: 0 }, goal);
        }
        expect(state.wallet.gems).toBe(met ? 10 : 0);
      },
    ),
  );
});

test('stars follow the best accuracy', () => {
  expect([0, 0.69, 7 / 10, 0.99, 1].map(starsFor)).toEqual([1, 1, 2, 2, 3]);
  expect(
    withLessonFinished(withLessonFinished(undefined, 'l', 1), 'l', 0.2),
  ).toMatchObject({ bestAccuracy: 1, plays: 2 });
});

test('any entitled unit can be entered, and its lessons open in order', () => {
  const [physics, rockets] = testContent.index.courses;
  const states = (...given) =>
    coursePath(...given)
      .flatMap(it => it.lessons)
      .map(it => it.state + (it.current ? '*' : ''));
  expect(
    states(physics, { 'physics.sliding.first': { completed: true } }, false),
  ).toEqual(['available', 'waiting', 'done', 'available*']);
  expect(states(rockets, {}, false)).toEqual(['available*', 'paid']);
  expect(states(rockets, {}, true)).toEqual(['available*', 'available']);
});

test('a name is measured in code points, after trimming', () => {
  expect([' ', ` ${'🚀'.repeat(24)} `, 'a'.repeat(25)].map(nameFault)).toEqual([
    'empty',
    null,
    'tooLong',
  ]);
});
