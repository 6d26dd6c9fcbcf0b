import { screen } from '@testing-library/react-native';
import { webViews } from '../mocks/webView';
import { openAs, pick, skip, startLesson, tap, type } from '../support/app';

const shown = text => screen.queryByLabelText(text) !== null;

test('a wrong answer opens with what went wrong, then one step at a time', async () => {
  const phone = await openAs();
  await startLesson();
  await type('Your answer', '19.62');
  await tap('Check');

  expect(screen.getByLabelText('Your answer: 19.62 m/s²')).toBeVisible();
  expect(screen.getByLabelText('Right answer: 9.81 m/s²')).toBeVisible();
  expect(phone.services.haptic.mock.calls).toEqual([[false]]);
  const parts = [
    /That doubles it/,
    /First working/,
    /Second working/,
    /Third working/,
    /Things fall/,
  ];
  expect(parts.map(shown)).toEqual([true, true, false, false, false]);
  await tap('Next step');
  expect(parts.map(shown)).toEqual([true, true, true, false, false]);
  await tap('Show all');
  expect(parts.map(shown)).toEqual([true, true, true, true, true]);
});

test('the other options are explained, without repeating the chosen one', async () => {
  await openAs();
  await startLesson(/first sliding/);
  await pick('Up');
  await tap('Check', 'Show all');

  expect(screen.getAllByLabelText(/Nothing lifts it/)).toHaveLength(1);
  expect(shown(/other options fail.*blows left.*blows right/s)).toBe(true);
});

test('a hint costs nothing, and "I don\'t know" is a miss', async () => {
  const phone = await openAs();
  await startLesson();
  await tap('Hint');
  expect(shown('Hint. Look')).toBe(true);
  await type('Your answer', '9.81');
  await tap('Check', 'Continue');
  await skip();

  expect(phone.attempts().map(it => it.correct)).toEqual([true, false]);
  expect(phone.stored('wallet').xpTotal).toBe(12);
});

test('practice goes through other variants, then the skill, and records nothing', async () => {
  const phone = await openAs();
  await startLesson();
  await tap("I don't know, show me");
  const before = [new Map(phone.disk.stores.cometry), phone.attempts()];

  await tap('Try one like it');
  await type('Your answer', '1.62');
  await tap('Check');
  expect(screen.getByText('Correct')).toBeVisible();
  await tap('Try one like it', "I don't know, show me", 'Try one like it');
  expect(shown('Prompt of physics.falling.order.1')).toBe(true);
  await skip();

  expect(screen.getByText('Question 2 of 4')).toBeVisible();
  expect([phone.disk.stores.cometry, phone.attempts()]).toEqual(before);
});

test('a solution offers the teaching cards and a report with the id and versions', async () => {
  const phone = await openAs();
  await startLesson();
  await tap("I don't know, show me", 'Teaching cards');
  expect(shown(/The rule card/)).toBe(true);
  await tap('Close', 'Report a problem');

  expect(phone.services.share).toHaveBeenCalledWith(
    expect.stringMatching(
      /physics.falling.number.1\nApp version: \d.*\nContent version: test/,
    ),
  );
});

test('old text is hidden until the page has laid out the new', async () => {
  await openAs();
  await startLesson();
  await tap("I don't know, show me");
  webViews.answering = false;
  await tap('Continue');
  webViews.answering = true;

  expect(shown(/Prompt of|working/)).toBe(false);
  for (const view of screen.getAllByTestId('web-view', { hidden: true })) {
    expect(view.parent.parent.parent.parent.parent).toHaveStyle({ opacity: 0 });
  }
});
