import { settle, startRuntime } from '../../test/mocks/nativeRuntime';
import type { Unsubscribe } from './types';

const listener = jest.fn();
const fetchSpy = jest
  .spyOn(globalThis, 'fetch')
  .mockRejectedValue(new Error('No requests are allowed'));
let unsubscribe: Unsubscribe;

async function changeTo(isConnected: boolean | null): Promise<void> {
  const { DeviceEventEmitter } = await import('react-native');
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { isConnected });
}

beforeEach(async () => {
  jest.clearAllMocks();
  startRuntime('ios', {
    RNCNetInfo: {
      getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
      configure: jest.fn(),
      addListener: jest.fn(),
      removeListeners: jest.fn(),
    },
  });
  unsubscribe = (await import('./network')).createNetwork().subscribe(listener);
  await settle();
});

it('reports the state now and at each change, until unsubscribed', async () => {
  expect(listener).toHaveBeenLastCalledWith(true);
  await changeTo(false);
  expect(listener).toHaveBeenLastCalledWith(false);
  unsubscribe();
  await changeTo(true);
  expect(listener).toHaveBeenLastCalledWith(false);
});

it('counts an unknown state as online', async () => {
  await changeTo(false);
  await changeTo(null);
  expect(listener).toHaveBeenLastCalledWith(true);
});

it('never makes a request to test the connection', async () => {
  await changeTo(false);
  await changeTo(true);
  expect(fetchSpy).not.toHaveBeenCalled();
});
