import { AppState, type AppStateStatus } from 'react-native';
import { deviceClock } from './clock';
import type { Unsubscribe } from './types';

const handlers = new Set<(state: AppStateStatus) => void>();
let heard: string[];
let unsubscribe: Unsubscribe;

function moveTo(state: AppStateStatus): void {
  handlers.forEach(handler => handler(state));
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-03-01T23:58:45Z') });
  jest.mocked(AppState.addEventListener).mockImplementation((_, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  heard = [];
  unsubscribe = deviceClock.subscribe(cause =>
    heard.push(`${cause} ${deviceClock.now().toISOString().slice(11, 19)}`),
  );
});

afterEach(() => unsubscribe());

it('ticks as each minute starts', () => {
  jest.advanceTimersByTime(80_000);
  expect(heard).toEqual(['minute 23:59:00', 'minute 00:00:00']);
});

it('reports a return to the foreground and finds the minute again', () => {
  moveTo('background');
  jest.setSystemTime(new Date('2027-03-02T08:00:20Z'));
  moveTo('active');
  jest.advanceTimersByTime(60_000);
  expect(heard).toEqual(['foreground 08:00:20', 'minute 08:01:00']);
});

it('falls silent once unsubscribed', () => {
  jest.advanceTimersByTime(15_000);
  unsubscribe();
  moveTo('active');
  jest.advanceTimersByTime(120_000);
  expect(heard).toEqual(['minute 23:59:00']);
});
