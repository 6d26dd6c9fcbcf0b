import released from '../../../test/fixtures/format-1.json';
import { DRILLS } from '../../../test/support/content';
import { createPhone, LEARNER, missesOf } from '../../../test/support/phone';
import { launchStore } from '../../../test/support/store';
import { selectForecast } from '../selectors';
import { createStore } from '../store';
import { launch } from '../thunks/launch';
import { save } from '../thunks/save';
import { startLesson } from '../thunks/sessions';
import { encode } from './format';
import { SCHEMAS } from './schemas';

function phoneFromRelease() {
  const phone = createPhone();
  phone.now = new Date(released.now);
  Object.entries(released.stores).forEach(([name, rows]) =>
    phone.disk.open(name).setMany(rows),
  );
  return phone;
}

const { format, ...STORED } = released.stores.cometry;
const parsed = entries =>
  Object.fromEntries(
    Object.entries(entries).map(([key, text]) => [key, JSON.parse(text)]),
  );

test('what format 1 stored opens whole, and its open review goes on', async () => {
  const phone = phoneFromRelease();
  const app = await launchStore(phone);

  expect(format).toBe('1');
  expect(new Set(Object.keys(STORED).map(key => key.split(':')[0]))).toEqual(
    new Set(Object.keys(SCHEMAS)),
  );
  expect(parsed(encode(app.records()))).toEqual(parsed(STORED));
  await app.answer(true);
  expect(phone.attempts()).toHaveLength(
    Object.keys(released.stores['cometry-attempts']).length + 1,
  );
});

test.each(
  Object.keys(STORED).flatMap(key => [
    [key, '{"torn'],
    [key, '[7]'],
  ]),
)(
  'a damaged %s (%s) costs only itself, and is kept aside',
  async (key, text) => {
    const phone = phoneFromRelease();
    phone.disk.stores.cometry.set(key, text);
    const app = await launchStore(phone);

    const others = parsed(STORED);
    delete others[key];
    delete others.reviewCalendar;
    const loaded = parsed(encode(app.records()));
    const { due, waiting } = selectForecast(app.store.getState());
    expect(loaded).toMatchObject(others);
    expect(Object.keys(app.records().reviewItem)).toHaveLength(due + waiting);
    expect(app.status().damagedRecords).toBe(1);
    expect(
      phone.disk.stores.cometry.get(
        `damaged:${phone.now.toISOString()}:${key}`,
      ),
    ).toBe(text);
    expect((await launchStore(phone)).status().damagedRecords).toBe(0);
  },
);

test("a lesson's last answer and all that it pays are one write", async () => {
  const phone = createPhone(LEARNER);
  const app = await launchStore(phone);
  await app.run(startLesson('physics.sliding.first'));
  await app.answer(true);
  phone.disk.before = jest.fn();
  await app.answer(false);

  expect(phone.disk.before.mock.calls.map(([call]) => call.store)).toEqual([
    'cometry-attempts',
    'cometry',
  ]);
  expect(phone.stored('streak').current).toBe(1);
});

test('launch reads the same keys however long the history, and knows what is due', async () => {
  const keysRead = [];
  for (const missed of [[], DRILLS]) {
    const phone = createPhone({
      ...LEARNER,
      ...missesOf(missed.map(it => `physics.sliding.${it}.1`)),
    });
    await launchStore(phone);
    phone.disk.before = jest.fn();
    const store = createStore(phone.services);
    await store.dispatch(launch());
    keysRead.push(phone.disk.before.mock.calls);
    expect(selectForecast(store.getState()).due).toBe(missed.length);
  }
  expect(keysRead[1]).toEqual(keysRead[0]);
});

test('a long backlog is written and read back in calls of at most 500 keys', async () => {
  const phone = createPhone(LEARNER);
  const app = await launchStore(phone);
  phone.fillStorage();
  for (let problem = 0; problem < 600; problem++) {
    await app.run(save(missesOf([`c.a.p${problem}.1`])));
  }
  phone.disk.before = jest.fn();
  await app.retry();

  expect((await launchStore(phone)).records()).toEqual(app.records());
  expect(
    Math.max(...phone.disk.before.mock.calls.map(([call]) => call.keys.length)),
  ).toBe(500);
});
