import { act, screen } from '@testing-library/react-native';
import {
  button,
  openAs,
  pick,
  restart,
  settle,
  tap,
  type,
} from '../support/app';

const optionOrder = () =>
  screen.getAllByRole('radio').map(it => it.props.accessibilityLabel);

test('an exam hides solutions, warns of blanks, pays nothing and sends misses to review', async () => {
  const phone = await openAs();
  await tap('Mock exams', 'Start, Full exam 2');
  await pick('Up');
  expect(screen.queryByText(/Hint|Check|Not quite/)).toBeNull();
  await tap('Flag', 'Next');
  await type('Your answer', '1.62');
  await tap('All questions');
  expect(button('Question 1, answered, flagged')).toBeVisible();
  await tap('Question 4, blank');
  await type('Your answer', '1/');
  await tap('Submit');
  expect(
    screen.getByText('2 questions are blank and will count as wrong.'),
  ).toBeVisible();
  await tap('Submit exam');

  expect(screen.getByText('1 of 4 correct')).toBeVisible();
  expect(phone.stored('wallet')).toBeNull();
  expect(phone.attempts().map(it => [it.context, it.correct])).toEqual([
    ['exam', false],
    ['exam', true],
  ]);
  expect(
    [...phone.disk.stores.cometry.keys()].filter(key =>
      key.startsWith('reviewItem'),
    ),
  ).toEqual(['reviewItem:physics.falling.choice']);

  await tap('Back', /^Last report: 25%/, /^1\. /);
  expect(
    screen.getByLabelText(/What went wrong. Nothing lifts it/),
  ).toBeVisible();
});

test('a killed exam resumes with its answers, order and time, even if the clock goes back', async () => {
  const phone = await openAs();
  await tap('Mock exams', 'Start, Full exam 2');
  const order = optionOrder();
  phone.passMinutes(10);
  await pick('Left');
  await restart(phone, () => phone.passMinutes(-120));

  await tap('Mock exams');
  expect(button('Start, Full exam 1')).toBeDisabled();
  await tap('Back', 'Resume exam', 'Previous');
  expect(screen.getByLabelText('Time left: 50:00')).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Left' })).toBeChecked();
  expect(optionOrder()).toEqual(order);
});

test('an open exam submits itself at zero and takes no late answer', async () => {
  const phone = await openAs();
  await tap('Mock exams', 'Start, Full exam 1');
  phone.passMinutes(1);
  await pick('Down');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await settle();

  expect(screen.getByText('0 of 4 correct')).toBeVisible();
});
