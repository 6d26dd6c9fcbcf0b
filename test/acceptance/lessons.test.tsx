import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { createCatalogue } from '../../src/catalogue/catalogue';
import { webViews } from '../mocks/webView';
import {
  arrange,
  button,
  openApp,
  openAs,
  pick,
  restart,
  settle,
  skip,
  startLesson,
  tap,
  type,
} from '../support/app';
import { testContent } from '../support/content';
import { createPhone, LEARNER } from '../support/phone';

test('a whole lesson pays, counts the day and opens the next, with two WebViews', async () => {
  const phone = await openAs();
  expect(button(/second falling/)).toBeDisabled();
  webViews.mounts = 0;
  await startLesson();
  await type('Your answer', '9.81');
  await tap('Check', 'Continue');
  expect(button('Check')).toBeDisabled();
  await arrange(['Lift', 'Drop', 'Land']);
  await tap('Check', 'Continue');
  await pick('Up');
  await tap('Check', 'Continue', 'kg', 's');
  expect(button('Check')).toBeDisabled();
  await tap('N', 'Check', 'Continue');

  expect(webViews.mounts).toBe(2);
  for (const label of [
    'XP earned: +52',
    'Accuracy: 75%',
    'Gems: +15',
    '2 stars',
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
  expect(screen.getByText('Streak: 1 day')).toBeOnTheScreen();
  expect(screen.getByText('Unlocked: Liftoff')).toBeOnTheScreen();
  await tap('Continue');
  expect(button(/second falling/)).toBeEnabled();
  expect(phone.stored('session')).toBeNull();

  await tap('Progress');
  expect(screen.getByText('3 of 4')).toBeVisible();
  expect(screen.getByText('Not started')).toBeVisible();
  expect(
    screen.getByLabelText('XP in the last 30 days, Today: 52'),
  ).toBeVisible();

  await tap('Home');
  await startLesson();
  expect(
    screen.getByLabelText('Prompt of physics.falling.number.2'),
  ).toBeVisible();
});

test('launch reads no attempts and loads no questions', async () => {
  const phone = createPhone(LEARNER);
  const loadArea = jest.fn(testContent.loadCourse);
  phone.services.catalogue = createCatalogue({ ...testContent, loadArea });
  await openApp(phone);

  expect(button('Review (0 due)')).toBeVisible();
  expect(loadArea).not.toHaveBeenCalled();
  expect(Object.keys(phone.disk.stores)).toEqual(['cometry']);
});

test('unreadable input disables Check and says why, unless it is half typed', async () => {
  await openAs();
  await startLesson();
  await tap('1', 'Fraction bar');
  expect(button('Check')).toBeDisabled();
  expect(screen.queryByText(/fraction|Type one/)).toBeNull();
  await tap('0');
  expect(button('Check')).toBeDisabled();
  expect(
    screen.getByText('A fraction cannot have 0 below the bar.'),
  ).toBeVisible();

  await tap('Delete', 'Delete', 'Times ten to the power', 'Minus', '2');
  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('1×10^−2');
  await tap('Delete', 'Delete', 'Delete');
  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('1');

  await type('Your answer', '13,500');
  expect(screen.getByText('Read as 13500')).toBeVisible();
});

test('a double tap on Check scores once and leaves the solution showing', async () => {
  const phone = await openAs();
  await startLesson();
  await type('Your answer', '9.81');
  fireEvent.press(button('Check'));
  fireEvent.press(button('Continue'));
  await settle();

  expect(screen.getByText('Correct')).toBeVisible();
  expect(phone.attempts()).toHaveLength(1);
});

test("Quit and Android's Back ask first, and quitting keeps the XP but pays no bonus", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const phone = await openAs();
  await startLesson();
  await skip();
  await settle(listen.mock.lastCall[1]);
  await tap('Keep going', 'Quit', 'Quit lesson');

  expect(button(/first falling lesson, available/)).toBeOnTheScreen();
  expect(phone.stored('wallet')).toMatchObject({ xpTotal: 2, gems: 0 });
  expect(phone.stored('reviewItem:physics.falling.number')).not.toBeNull();
  expect(phone.stored('session')).toBeNull();
});

test('a killed lesson resumes at its next question, or at its results', async () => {
  const phone = await openAs();
  await startLesson(/first sliding/);
  await tap("I don't know, show me");
  await restart(phone);
  expect(screen.getByText('Question 2 of 2')).toBeVisible();

  await tap("I don't know, show me");
  await restart(phone);
  expect(screen.getByLabelText('XP earned: +24')).toBeOnTheScreen();
  expect(phone.stored('wallet').xpTotal).toBe(24);
});

test('a full disk is reported, and nothing is lost once there is room', async () => {
  const phone = await openAs();
  await startLesson();
  phone.fillStorage();
  await skip();
  expect(screen.getByText('Progress could not be saved')).toBeVisible();

  phone.fillStorage(false);
  await skip();
  expect(screen.queryByText('Progress could not be saved')).toBeNull();
  expect(phone.attempts()).toHaveLength(2);
  expect(phone.stored('reviewItem:physics.falling.number')).not.toBeNull();
});

test('the picker finds a course by an area, and switching keeps progress', async () => {
  const lessonId = 'physics.falling.first';
  await openAs({
    lessonProgress: {
      [lessonId]: { lessonId, completed: true, bestAccuracy: 1, plays: 1 },
    },
  });
  await tap(/switch course/);
  await type('Search courses and topics', 'zebra');
  expect(screen.getByText('No course matches that')).toBeVisible();
  await type('Search courses and topics', ' ORBIT ');
  await tap(
    /^Rockets, About orbits/,
    'Try the first unit free',
    'Rockets, switch course',
    /^Physics.*25% complete/,
  );

  expect(button('The first falling lesson, done, 3 stars')).toBeOnTheScreen();
});
