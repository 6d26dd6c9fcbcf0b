import { fireEvent, screen } from '@testing-library/react-native';
import * as shuffle from '../../src/rules/shuffle';
import {
  button,
  openApp,
  openAs,
  settle,
  startLesson,
  tap,
  type,
} from '../support/app';
import { createPhone, LEARNER } from '../support/phone';

const killWebView = () =>
  settle(() =>
    fireEvent(
      screen.getAllByTestId('web-view', { hidden: true })[0],
      'renderProcessGone',
    ),
  );

test('a WebView that dies is restarted, and in the end gives way to raw text', async () => {
  await openAs();
  await startLesson();
  await type('Your answer', '9.81');
  await killWebView();
  expect(screen.getByLabelText(/^Prompt of/)).toBeVisible();
  await killWebView();
  await killWebView();
  expect(screen.getByText('Prompt of physics.falling.number.1')).toBeVisible();

  await tap('Check');
  expect(screen.getByText('Correct')).toBeVisible();
});

test('a screen that throws comes back at the same question', async () => {
  await openAs();
  await startLesson();
  await tap("I don't know, show me");
  const broken = jest.spyOn(shuffle, 'dealOrder').mockImplementation(() => {
    throw new Error('broken');
  });
  await tap('Continue');
  expect(screen.getByText('Something went wrong')).toBeVisible();
  broken.mockRestore();
  console.error.mockClear();
  await tap('Retry');

  expect(screen.getByText('Question 2 of 4')).toBeVisible();
});

test('a damaged record is reported, and the rest opens', async () => {
  const phone = createPhone(LEARNER);
  phone.disk.stores.cometry.set('streak', '{"current":');
  await openApp(phone);

  expect(screen.getByText('1 saved record could not be read')).toBeVisible();
  expect(button('Physics, switch course')).toBeVisible();
});

test('data from a newer format is left untouched', async () => {
  const phone = createPhone(LEARNER);
  const before = new Map(phone.disk.stores.cometry.set('format', '2'));
  await openApp(phone);
  await settle(phone.services.purchase.buyUnlock);

  expect(screen.getByText(/saved by a newer version/)).toBeVisible();
  expect(phone.disk.stores.cometry).toEqual(before);
});

test('storage that cannot be read offers Retry instead of a first run', async () => {
  const phone = createPhone(LEARNER);
  phone.disk.before = jest.fn().mockImplementationOnce(() => {
    throw new Error('database is locked');
  });
  await openApp(phone);
  await tap('Retry');

  expect(button('Physics, switch course')).toBeVisible();
});
