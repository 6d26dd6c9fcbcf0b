import { screen } from '@testing-library/react-native';
import {
  arrange,
  button,
  openApp,
  openAs,
  pick,
  restart,
  skip,
  startLesson,
  tap,
  type,
} from '../support/app';
import { createPhone, LEARNER, missesOf } from '../support/phone';

const FIVE_DAYS = {
  streak: { current: 5, longest: 5, lastActiveDate: '2027-03-08' },
};

test('1. New learner picks a course', async () => {
  const phone = await openApp(Object.assign(createPhone(), { online: false }));
  await pick(/^30 XP/);
  await tap('Continue', /^Physics/);

  expect(button('Physics, switch course')).toBeVisible();
  expect(screen.getByText('0 / 30 XP')).toBeVisible();
  expect(screen.getByLabelText('Streak: 0 days')).toBeVisible();
  expect(phone.stored('profile')).toMatchObject({
    name: 'Learner',
    dailyGoalXp: 30,
  });
});

test('2. Correct numeric answer', async () => {
  const phone = await openAs();
  await startLesson();
  await tap('9', 'Decimal point', '8', '1', '5', 'Check');

  expect(screen.getByText('Correct')).toBeVisible();
  expect(screen.getByText('+10 XP')).toBeVisible();
  expect(screen.getByLabelText(/Third working/)).toBeVisible();
  expect(phone.stored('wallet').xpTotal).toBe(10);
  expect(phone.services.haptic.mock.calls).toEqual([[true]]);
});

test('3. Order question marked wrong', async () => {
  const phone = await openAs();
  await startLesson();
  await skip();
  await arrange(['Lift', 'Drop', 'Land']);
  await tap('Move down: Drop', 'Check');

  expect(screen.getByText('Not quite')).toBeVisible();
  expect(screen.getByText('Back tomorrow')).toBeVisible();
  expect(phone.stored('reviewItem:physics.falling.order')).toEqual({
    questionId: 'physics.falling.order.1',
    intervalDays: 1,
    ease: 2.5,
    dueDate: '2027-03-11',
    reps: 0,
  });
});

test('4. Review interval grows', async () => {
  const phone = await openAs(missesOf(['physics.falling.choice.1']));
  await tap('Review (1 due)');
  await pick('Down');
  await tap('Check');

  expect(screen.getByText('Back in 3 days')).toBeVisible();
  expect(phone.stored('reviewItem:physics.falling.choice')).toMatchObject({
    intervalDays: 3,
    ease: 2.6,
    dueDate: '2027-03-13',
  });
});

test('5. Freeze saves the streak', async () => {
  const phone = await openAs({
    ...FIVE_DAYS,
    wallet: { xpTotal: 0, gems: 0, streakFreezes: 1 },
  });

  expect(screen.getByLabelText('Streak: 5 days')).toBeVisible();
  expect(phone.stored('wallet').streakFreezes).toBe(0);
});

test('6. Missed day without a freeze', async () => {
  await openAs(FIVE_DAYS);

  expect(screen.getByLabelText('Streak: 0 days')).toBeVisible();
  await tap('Profile');
  expect(screen.getByLabelText('Best streak: 5')).toBeVisible();
});

test('7. Buying a freeze', async () => {
  const wallet = { xpTotal: 0, gems: 150, streakFreezes: 0 };
  const phone = await openAs({ wallet });
  await tap('Profile', /^Buy streak freeze/);

  expect(screen.getByText('Not enough gems')).toBeVisible();
  expect(screen.getByLabelText('Gems: 150')).toBeVisible();
  expect(phone.stored('wallet')).toEqual(wallet);
});

test('8. Exam expires while closed', async () => {
  const phone = await openAs();
  await tap('Mock exams');
  expect(screen.getByText('4 questions · 1 min')).toBeVisible();
  await tap('Start, Full exam 1');
  await pick('Down');
  await restart(phone, () => phone.passMinutes(2));

  expect(screen.getByText('Exam report')).toBeVisible();
  expect(screen.getByText('1 of 4 correct')).toBeVisible();
  expect(screen.getByText('1 of 2')).toBeVisible();
  expect(screen.getByText('0 of 2')).toBeVisible();
});

test('9. Editing the profile', async () => {
  const phone = await openAs();
  await tap('Profile', 'Learner, edit profile');
  await type('Name', 'Ada');
  await pick(/^Avatar 3,/);
  await tap('Save');
  expect(button('Ada, edit profile')).toBeVisible();
  await restart(phone);

  await tap('Profile', 'Ada, edit profile');
  expect(screen.getByRole('radio', { name: /^Avatar 3,/ })).toBeChecked();
});

test('10. Locked course offline', async () => {
  await openApp(Object.assign(createPhone(LEARNER), { online: false }));
  await tap(/switch course/, /^Rockets.*Locked/);

  expect(
    screen.getByText(
      'Connect to the internet to buy; your study data stays on this phone.',
    ),
  ).toBeVisible();
  expect(button('Buy')).toBeDisabled();
});

test('11. Successful purchase', async () => {
  const phone = await openAs();
  await tap(/switch course/, /^Rockets.*Locked/, 'Buy');
  expect(screen.getByText('PREVIEW-1234-5678')).toBeVisible();
  expect(phone.stored('entitlement')).toEqual({
    unlocked: true,
    orderId: 'PREVIEW-1234-5678',
    unlockedAt: phone.now.toISOString(),
  });
  await restart(phone);

  await tap(/switch course/);
  expect(screen.queryByLabelText(/Locked/)).toBeNull();
  await tap(/^Rockets/);
  await startLesson(/first orbits/);
  expect(
    screen.getByLabelText('Prompt of rockets.orbits.choice.1'),
  ).toBeVisible();
});

test('12. Reset progress', async () => {
  const entitlement = {
    unlocked: true,
    orderId: 'A1',
    unlockedAt: '2027-03-01T00:00:00.000Z',
  };
  const phone = await openAs({ entitlement });
  await startLesson(/first sliding/);
  await skip();
  await skip();
  expect(phone.attempts()).toHaveLength(2);
  await tap('Continue', 'Profile', 'Reset progress', 'Reset');

  expect([...phone.disk.stores.cometry.keys()].sort()).toEqual([
    'entitlement',
    'format',
  ]);
  expect(phone.stored('entitlement')).toEqual(entitlement);
  expect(phone.attempts()).toEqual([]);
  await tap('Continue', /^Rockets/);
  expect(screen.getByText('0 / 20 XP')).toBeVisible();
  expect(screen.getByLabelText('Streak: 0 days')).toBeVisible();
});
