import { screen } from '@testing-library/react-native';
import {
  button,
  openAs,
  pick,
  restart,
  settle,
  skip,
  tap,
  type,
} from '../support/app';
import { DRILLS } from '../support/content';
import { missesOf } from '../support/phone';

const NUMBER = 'physics.falling.number.1';
const drills = count =>
  DRILLS.slice(0, count).map(name => `physics.sliding.${name}.1`);

test('the due count changes at midnight while the app is open', async () => {
  const phone = await openAs(missesOf([NUMBER], { dueDate: '2027-03-11' }));
  expect(button('Review (0 due)')).toHaveTextContent(/Next review tomorrow/);
  phone.now = new Date(2027, 2, 11);
  await settle(phone.tick);

  expect(button('Review (1 due)')).toBeVisible();
});

test('a backlog shows its true count and comes 20 at a time', async () => {
  await openAs(missesOf(drills(22)));
  await tap('Review (22 due)');
  for (let asked = 0; asked < 20; asked++) {
    await skip();
  }
  expect(screen.getByText('Slipped (20)')).toBeVisible();
  await tap('Review 2 more');

  expect(screen.getByText('Question 1 of 2')).toBeVisible();
});

test('a killed review keeps its answer, and ends with what moved and what retired', async () => {
  const records = missesOf([...drills(1), NUMBER]);
  Object.assign(records.reviewItem['physics.falling.number'], {
    reps: 4,
    intervalDays: 17,
    ease: 2,
  });
  const phone = await openAs(records);
  await tap('Review (2 due)');
  await pick('Down');
  await tap('Check');
  await restart(phone);
  await type('Your answer', '1.62');
  await tap('Check');
  expect(screen.getByText('Learned')).toBeVisible();
  await tap('Continue');

  expect(screen.getByText('Moved up (1)')).toBeVisible();
  expect(screen.getByText('Retired (1)')).toBeVisible();
  expect(screen.getByText('Next review in 3 days')).toBeVisible();
  expect(phone.attempts()).toHaveLength(2);
});

test.each([
  [2, false],
  [3, true],
])(
  'after %i lapses, the cards are offered first: %s',
  async (lapses, offered) => {
    await openAs(missesOf([NUMBER], {}, { lapses }));
    await tap('Review (1 due)');

    expect(screen.queryByText('Teaching cards') !== null).toBe(offered);
    expect(screen.queryByText('Check') === null).toBe(offered);
  },
);

test('the notebook filters misses and opens one with its last wrong answer', async () => {
  const ids = [
    NUMBER,
    'physics.sliding.number.1',
    'rockets.thrust.number.1',
    'physics.falling.withdrawn.1',
  ];
  await openAs(
    missesOf(ids, {}, { answer: { type: 'number', typed: '-9.81' } }),
  );
  await tap('Mistake notebook');
  const rows = () =>
    screen.getAllByLabelText(/^Title of.*4 right reviews to go/).length;
  expect(screen.getByLabelText('Due: 3')).toBeVisible();
  expect(rows()).toBe(3);
  await pick('Physics');
  expect(rows()).toBe(2);
  await pick('About falling');
  await tap(/^Title of/);

  expect(screen.getByLabelText('Your answer: −9.81 m/s²')).toBeVisible();
  expect(screen.getByLabelText(/wrong sign/)).toBeVisible();
  expect(screen.getByLabelText(/Third working/)).toBeVisible();
  expect(button('Try one like it')).toBeVisible();
});

test('the notebook mounts only its first rows', async () => {
  await openAs(missesOf(drills(30)));
  await tap('Mistake notebook');

  expect(screen.getAllByLabelText(/^Title of/).length).toBeLessThan(10);
});
