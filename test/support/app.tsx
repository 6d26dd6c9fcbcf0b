import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Root } from '../../src/components/shell/Root';
import { createPhone, LEARNER } from './phone';

require('react-native-reanimated').setUpTests();

/** react-native-sortables causes both. Under Jest a scroll view has no native tag. */
const KNOWN_WARNING =
  /Dependencies should only be used on the web|animatedRef is not initialized in useScrollOffset/i;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

afterEach(() => {
  const logged = [...console.error.mock.calls, ...console.warn.mock.calls];
  console.error.mockRestore();
  console.warn.mockRestore();
  expect(logged.filter(([message]) => !KNOWN_WARNING.test(message))).toEqual(
    [],
  );
});

/** Does something, then lets loads, writes and the double-tap pause run out. */
export async function settle(action = () => {}) {
  await act(async () => {
    action();
  });
  await act(() => jest.advanceTimersByTimeAsync(20));
  await act(() => jest.advanceTimersByTimeAsync(400));
}

export async function openApp(phone) {
  render(<Root services={phone.services} />);
  await settle();
  return phone;
}

export const openAs = records =>
  openApp(createPhone({ ...LEARNER, ...records }));

export async function restart(phone, whileClosed = () => {}) {
  screen.unmount();
  whileClosed();
  await openApp(phone);
}

export const button = name => screen.getByRole('button', { name });

export async function tap(...names) {
  for (const name of names) {
    expect(button(name)).toBeEnabled();
    await settle(() => fireEvent.press(button(name)));
  }
}

export const pick = name =>
  settle(() => fireEvent.press(screen.getByRole('radio', { name })));

export const type = (label, text) =>
  settle(() => fireEvent.changeText(screen.getByLabelText(label), text));

export const startLesson = (title = /first falling/) =>
  tap(title, 'Continue', 'Continue');

export const skip = () => tap("I don't know, show me", 'Continue');

export async function arrange(steps) {
  for (const [at, step] of steps.entries()) {
    while (!screen.queryByLabelText(`${at + 1} of ${steps.length}: ${step}`)) {
      await tap(`Move up: ${step}`);
    }
  }
}
