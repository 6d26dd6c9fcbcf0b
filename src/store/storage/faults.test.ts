import fc from 'fast-check';
import { createPhone, LEARNER } from '../../../test/support/phone';
import { launchStore } from '../../../test/support/store';
import { answerExamQuestion, startExam, submitExam } from '../thunks/exams';
import { followDevice } from '../thunks/launch';
import { createProfile, resetProgress } from '../thunks/profile';
import { buyFreeze } from '../thunks/rewards';
import { startLesson, startReview } from '../thunks/sessions';

const START = {
  ...LEARNER,
  wallet: { xpTotal: 0, gems: 400, streakFreezes: 0 },
};

const study = right => async app => {
  if (!app.records().session?.queue.length && !(await app.run(startReview()))) {
    await app.run(startLesson('physics.sliding.first'));
  }
  await app.answer(right);
};

const travel = days => async (app, phone) => {
  phone.passDays(days);
  await app.run(() => phone.tick());
};

const STEPS = {
  right: study(true),
  wrong: study(false),
  tomorrow: travel(1),
  skipADay: travel(2),
  clockBack: travel(-1),
  freeze: app => app.run(buyFreeze()),
  buy: (app, phone) => app.run(phone.services.purchase.buyUnlock),
  async exam(app, phone) {
    const [form] = await phone.services.catalogue.examForms('physics');
    await app.run(startExam(form));
    await app.run(
      answerExamQuestion(form.questionIds[0], { type: 'choice', option: 0 }),
    );
    await app.run(submitExam());
  },
  reset: app =>
    app.run(resetProgress()).then(
      () => app.run(createProfile(20)),
      () => {},
    ),
};

const SCRIPTS = fc.sample(
  fc.shuffledSubarray(
    [
      ...Object.keys(STEPS),
      ...'right right right right wrong wrong tomorrow'.split(' '),
    ],
    { minLength: 16 },
  ),
  8,
);

/** Plays a script in which write number `at` fails, or kills the app. */
async function play(script, fault, at) {
  const phone = createPhone(START);
  const run = { phone, writes: 0, finished: false };
  const { purchase } = phone.services;
  const { onUnlock } = purchase;
  purchase.onUnlock = keep =>
    onUnlock(receipt => keep(receipt).then(() => (run.finished = true)));
  run.app = await launchStore(phone);
  const stop = await run.app.run(followDevice());

  run.saved = run.app.records();
  const isDead = () => fault === 'kill' && run.writes > at;
  phone.disk.before = ({ writes, store, keys }) => {
    if ((writes && run.writes++ === at) || isDead()) {
      throw new Error(fault);
    }
    if (writes && store === 'cometry' && keys.includes('format')) {
      run.saved = run.app.records();
    }
  };
  for (const step of script) {
    if (!isDead()) {
      await STEPS[step](run.app, phone);
    }
  }
  await run.app.retry();
  stop();
  phone.disk.before = () => {};
  return run;
}

/** Works the wallet out again from what was answered and finished. */
function expectPaidOnce(records, attempts) {
  const sum = (table, of) =>
    Object.values(table).reduce((total, row) => total + of(row), 0);
  const answered = sum(records.areaMastery, it => it.seen);
  const plays = sum(records.lessonProgress, it => it.plays);
  const paid = attempts.slice(0, answered).filter(it => it.context !== 'exam');
  const xp = sum(paid, it => (it.correct ? 10 : 2)) + 20 * plays;
  const gems = 5 * plays + sum(records.dayLog, it => (it.goalPaid ? 10 : 0));

  // A kill can fall between an attempt and the batch that scores it.
  expect([answered, answered + 1]).toContain(attempts.length);
  expect([records.wallet.xpTotal, sum(records.dayLog, it => it.xp)]).toEqual([
    xp,
    xp,
  ]);
  expect([0, 200, 400]).toContain(records.wallet.gems - gems);
}

describe.each(SCRIPTS.map(script => [script.join(' '), script]))(
  '%s',
  (_, script) => {
    test('a failure of any one write loses nothing', async () => {
      const { writes } = await play(script);
      for (let at = 0; at < writes; at++) {
        const { phone, app, finished } = await play(script, 'fail', at);
        const reopened = (await launchStore(phone)).records();
        expect(reopened).toEqual(app.records());
        expect([reopened.entitlement.unlocked, finished]).toEqual([true, true]);
        expectPaidOnce(reopened, phone.attempts());
      }
    });

    test('a kill at any write leaves the last saved state, or a finished reset', async () => {
      const { writes } = await play(script);
      for (let at = 0; at < writes; at++) {
        const { phone, saved, finished } = await play(script, 'kill', at);
        const wasReset = phone.stored('resetting') || !phone.stored('profile');
        const reopened = (await launchStore(phone)).records();
        const unharmed = createPhone(
          wasReset ? { entitlement: saved.entitlement } : saved,
        );
        unharmed.now = phone.now;
        expect(reopened).toEqual((await launchStore(unharmed)).records());
        expect(reopened.entitlement.unlocked).toBe(finished);
        expect(phone.stored('resetting')).toBeNull();
        expectPaidOnce(reopened, phone.attempts());
      }
    });
  },
);
