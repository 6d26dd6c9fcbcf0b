import fc from 'fast-check';
import { DRILLS } from '../../../test/support/content';
import { createPhone, LEARNER, missesOf } from '../../../test/support/phone';
import { launchStore } from '../../../test/support/store';
import { selectForecast } from '../selectors';
import { setDailyGoal } from './profile';
import { closeSession, startLesson, startReview } from './sessions';

const launchWith = async records => {
  const lessonId = 'physics.sliding.first';
  const lessonProgress = {
    [lessonId]: { lessonId, completed: true, bestAccuracy: 0, plays: 1 },
  };
  const phone = createPhone({ ...LEARNER, lessonProgress, ...records });
  return [await launchStore(phone), phone];
};

test('quitting after 3 right and 1 wrong keeps 32 XP and counts no day', async () => {
  const [app] = await launchWith();
  await app.run(startLesson('physics.sliding.second'));
  await app.answer(true, true, true, false);
  await app.run(closeSession());

  expect(app.records()).toMatchObject({
    wallet: { xpTotal: 32, gems: 10 },
    streak: { current: 0 },
  });
});

test.each(['physics.falling.second', 'rockets.orbits.first'])(
  '%s is locked',
  async id => {
    const [app] = await launchWith();
    expect(await app.run(startLesson(id))).toBe(false);
    expect(app.records().session).toBeNull();
  },
);

test('a replay pays like the first play, and an answer belongs to its own day', async () => {
  const [app, phone] = await launchWith();
  await app.run(startLesson('physics.sliding.first'));
  await app.answer(true, true);
  await app.run(startLesson('physics.sliding.first'));
  await app.answer(true);
  phone.passDays(1);
  await app.answer(true);

  expect(app.records()).toMatchObject({
    wallet: { xpTotal: 80, gems: 30 },
    streak: { current: 2 },
    dayLog: { '2027-03-10': { xp: 50 }, '2027-03-11': { xp: 30 } },
  });
});

test.each([
  [[true, true, false], 22, 0],
  [[true, true, true], 30, 1],
])(
  'a review of %j pays %i XP and makes the streak %i',
  async (results, xpTotal, current) => {
    const [app] = await launchWith(
      missesOf(DRILLS.slice(0, 3).map(it => `physics.sliding.${it}.1`)),
    );
    await app.run(startReview());
    await app.answer(...results);

    expect(app.records()).toMatchObject({
      wallet: { xpTotal },
      streak: { current },
    });
  },
);

test('lowering the goal to what today has already earned pays its gems', async () => {
  const [app] = await launchWith();
  await app.run(startLesson('physics.sliding.first'));
  await app.answer(true);
  await app.run(setDailyGoal(10));

  expect(app.records().wallet.gems).toBe(10);
});

test('an item whose question has gone is skipped, and its record kept', async () => {
  const [app, phone] = await launchWith(
    missesOf([
      'physics.falling.gone.1',
      'gone.a.b.1',
      'physics.falling.choice.2',
    ]),
  );
  expect(await app.run(startReview())).toBe(false);
  expect(selectForecast(app.store.getState()).due).toBe(0);
  expect(phone.stored('reviewItem:gone.a.b')).not.toBeNull();
});

test('over any history, with restarts, the schedule agrees with a simple model and starves nothing', async () => {
  const day = fc.record({
    gap: fc.nat(12),
    lesson: fc.constantFrom(
      null,
      null,
      null,
      'physics.falling.first',
      'physics.sliding.second',
    ),
    restart: fc.boolean(),
  });
  const luck = fc.infiniteStream(fc.constantFrom(true, true, true, false));
  await fc.assert(
    fc.asyncProperty(
      fc.array(day, { minLength: 8, maxLength: 14 }),
      luck,
      async (days, results) => {
        let [app, phone] = await launchWith();
        const model = new Map();
        let today = 0;
        const due = () =>
          [...model.keys()].filter(id => model.get(id).due <= today);

        async function sit(lesson, isRight) {
          const opened = await app.run(
            lesson ? startLesson(lesson) : startReview(),
          );
          const asked = opened
            ? app.records().session.queue.map(id => id.replace(/\.\d$/, ''))
            : [];
          if (!lesson) {
            expect(selectForecast(app.store.getState()).due).toBe(due().length);
            expect(due()).toEqual(expect.arrayContaining(asked));
            expect(new Set(asked).size).toBe(Math.min(20, due().length));
          }
          for (const id of asked) {
            const right = isRight();
            const { wait, ease, reps } = model.get(id) ?? {};
            await app.answer(right);
            if (!right) {
              model.set(id, {
                wait: 1,
                ease: lesson ? 25 : Math.max(13, ease - 2),
                reps: 0,
                due: today + 1,
              });
            } else if (!lesson) {
              const next = Math.round((wait * ease) / 10);
              model.set(id, {
                wait: next,
                ease: Math.min(30, ease + 1),
                reps: reps + 1,
                due: today + next,
              });
              if (reps >= 3 && next >= 21) {
                model.delete(id);
              }
            }
          }
        }

        await sit('physics.sliding.second', () => false);
        for (const { gap, lesson, restart } of days) {
          if (restart) {
            const before = app.records();
            app = await launchStore(phone);
            expect(app.records()).toEqual(before);
          }
          today += gap;
          phone.passDays(gap);
          await sit(lesson, () => results.next().value);
        }
        for (
          let sessions = Math.ceil(due().length / 20);
          sessions > 0;
          sessions--
        ) {
          await sit(null, () => results.next().value);
        }

        expect(await app.run(startReview())).toBe(false);
        const real = Object.entries(app.records().reviewItem).map(
          ([id, item]) => [
            id,
            {
              wait: item.intervalDays,
              ease: Math.round(item.ease * 10),
              reps: item.reps,
              due:
                (Date.parse(item.dueDate) - Date.parse('2027-03-10')) / 864e5,
            },
          ],
        );
        expect(new Map(real)).toEqual(model);
      },
    ),
    { numRuns: 25 },
  );
});
